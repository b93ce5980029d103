import {PROPERTY_TYPES, type PropertyType} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {propertyIcons} from '../../theme/icons';
import {Chip} from '../ui/Chip';
import {ChipGrid} from '../ui/ChipGrid';

interface PropertyTypeChoiceProps {
  value: PropertyType | null;
  onChange(value: PropertyType): void;
}

export function PropertyTypeChoice({value, onChange}: PropertyTypeChoiceProps) {
  const {t} = useTranslation();
  return (
    <ChipGrid role="radiogroup" aria-label={t('terms.field.propertyType')}>
      {PROPERTY_TYPES.map(type => (
        <Chip
          key={type}
          role="radio"
          icon={propertyIcons[type]}
          label={t(`terms.propertyType.${type}`)}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGrid>
  );
}
