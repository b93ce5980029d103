import {HALVES, dayOffOn, type Slot} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {Chip} from '../ui/Chip';
import {Text} from '../ui/Text';

interface SlotDayProps {
  date: string;
  chosen: readonly Slot[];
  onToggle(slot: Slot): void;
}

export function SlotDay({date, chosen, onToggle}: SlotDayProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayOff = dayOffOn(date);
  const mark = dayOff && t(`availability.dayOff.${dayOff}`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="grow basis-[88px] flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong" color={dayOff ? 'secondary' : 'navy-deep'} className="min-w-[64px]">
          {format.day(date, 'weekdayOnly')}
        </Text>
        {mark && (
          <Text variant="badge" color="gold-dark">
            {mark}
          </Text>
        )}
      </View>
      <View className="max-w-full grow-[2] flex-row flex-wrap gap-2">
        {HALVES.map(half => (
          <Chip
            key={half}
            role="checkbox"
            label={t(`terms.half.${half}`)}
            spokenLabel={format.facts(format.day(date, 'weekday'), t(`terms.half.${half}`), mark)}
            selected={chosen.some(slot => slot.date === date && slot.half === half)}
            className="grow"
            onPress={() => onToggle({date, half})}
          />
        ))}
      </View>
    </View>
  );
}
