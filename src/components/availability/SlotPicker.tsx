import {HALF_DAY_HOURS, HALVES, LIMITS, dayOffOn, type Slot} from '@heemfolio/contract';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {showToast} from '../../utils/showToast';
import {openSlots, slotKey, slotWeeks} from '../../utils/slotCalendar';
import {Chip} from '../ui/Chip';
import {Divider} from '../ui/Divided';
import {Text} from '../ui/Text';
import {WeekPager} from '../ui/WeekPager';
import {SlotDay} from './SlotDay';

interface SlotPickerProps {
  value: readonly Slot[];
  onChange(slots: Slot[]): void;
}

/** Has no background: put it in a card or a sheet. Memoized, as it shares a page with text fields. */
export const SlotPicker = memo(function SlotPicker({value, onChange}: SlotPickerProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const weeks = slotWeeks(now);
  const chosen = openSlots(value, now);
  const [shownDay, setShownDay] = useState(
    () => chosen[0]?.date ?? weeks.flat().find(day => !dayOffOn(day)),
  );
  const weekIndex = Math.max(
    0,
    weeks.findIndex(days => days.some(day => day === shownDay)),
  );
  const week = weeks[weekIndex] ?? [];

  function toggle(slot: Slot) {
    const others = chosen.filter(each => slotKey(each) !== slotKey(slot));
    if (others.length < chosen.length) {
      onChange(others);
    } else if (chosen.length < LIMITS.slots) {
      onChange(openSlots([...chosen, slot], now));
    } else {
      showToast('info', t('availability.full', {most: LIMITS.slots}));
    }
  }

  return (
    <View className="gap-2">
      <WeekPager
        weeks={weeks}
        index={weekIndex}
        caption={t('availability.chosen', {chosen: chosen.length, most: LIMITS.slots})}
        onIndexChange={index => setShownDay(weeks[index]?.[0])}
      />
      {week.map(date => (
        <SlotDay key={date} date={date} chosen={chosen} onToggle={toggle} />
      ))}
      <Text variant="caption" className="py-1 text-center">
        {format.facts(
          ...HALVES.map(
            half =>
              `${t(`terms.half.${half}`)}\u00a0${HALF_DAY_HOURS[half].from}\u2060–\u2060${HALF_DAY_HOURS[half].until}`,
          ),
        )}
        {`\n${t('terms.luxembourgTime')}`}
      </Text>
      {chosen.length > 0 && (
        <>
          <Divider />
          <View className="mt-1 flex-row flex-wrap gap-2">
            {chosen.map(slot => {
              const label = format.facts(
                format.day(slot.date, 'short'),
                t(`terms.half.${slot.half}`),
              );
              return (
                <Chip
                  key={slotKey(slot)}
                  tone="success"
                  icon="close"
                  label={label}
                  spokenLabel={t('wizard.removeNamed', {name: label})}
                  onPress={() => toggle(slot)}
                />
              );
            })}
          </View>
        </>
      )}
    </View>
  );
});
