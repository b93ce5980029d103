import {PROPERTY_TYPES, type PropertyType} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {propertyIcons} from '../../theme/icons';
import {Chip} from '../ui/Chip';

interface PropertyTypeChoiceProps {
  value: PropertyType | null;
  onChange(value: PropertyType): void;
}

/** A two-column grid. A label that is wider than its column gets a full row. */
export function PropertyTypeChoice({value, onChange}: PropertyTypeChoiceProps) {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('terms.field.propertyType')}
      className="-m-1 flex-row flex-wrap">
      {PROPERTY_TYPES.map(type => (
        <View key={type} className="min-w-[50%] max-w-full grow p-1">
          <Chip
            role="radio"
            icon={propertyIcons[type]}
            label={t(`terms.propertyType.${type}`)}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        </View>
      ))}
    </View>
  );
}
