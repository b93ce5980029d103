import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../ui/Chip';
import {Field} from '../ui/Field';

interface VisitTimePickerProps {
  times: string[];
  value: string | null;
  isFree(time: string): boolean;
  onChange(time: string): void;
}

export function VisitTimePicker({times, value, isFree, onChange}: VisitTimePickerProps) {
  const {t} = useTranslation();
  return (
    <Field label={t('expert.booking.start')} aside={t('terms.luxembourgTime')}>
      <View
        role="radiogroup"
        aria-label={t('expert.booking.start')}
        className="-m-1 flex-row flex-wrap">
        {times.map(time => (
          <View key={time} className="min-w-[25%] p-1">
            <Chip
              role="radio"
              label={time}
              selected={time === value}
              disabled={!isFree(time)}
              onPress={() => onChange(time)}
              className="w-full"
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
