import {ENERGY_CLASSES, type EnergyClass} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {colors, energyColors} from '../../theme/tokens';
import {Field} from '../ui/Field';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface EnergyClassChoiceProps {
  value: EnergyClass | null;
  onChange(value: EnergyClass): void;
}

export function EnergyClassChoice({value, onChange}: EnergyClassChoiceProps) {
  const {t} = useTranslation();
  const label = t('terms.field.energyClass');
  return (
    <Field label={label} hint={t('property.energyHint')}>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {ENERGY_CLASSES.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`rounded-full border-[3px] p-px ${option === value ? 'border-navy' : 'border-transparent'}`}>
            <View
              className={`min-h-[44px] min-w-[44px] items-center justify-center rounded-full ${option === 'unknown' ? 'px-4' : 'px-2'}`}
              style={{backgroundColor: option === 'unknown' ? colors.panel : energyColors[option]}}>
              <Text variant={option === 'unknown' ? 'label' : 'lead'}>
                {option === 'unknown' ? t('terms.unknown') : option}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
