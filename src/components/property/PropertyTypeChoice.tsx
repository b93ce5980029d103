import {PROPERTY_TYPES, type PropertyType} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {propertyIcons} from '../../theme/icons';
import {ChipChoice} from '../ui/ChipChoice';

interface PropertyTypeChoiceProps {
  value: PropertyType | null;
  onChange(value: PropertyType): void;
}

export function PropertyTypeChoice({value, onChange}: PropertyTypeChoiceProps) {
  const {t} = useTranslation();
  return (
    <ChipChoice
      hideLabel
      label={t('terms.field.propertyType')}
      columnCount={2}
      options={PROPERTY_TYPES.map(type => ({
        value: type,
        label: t(`terms.propertyType.${type}`),
        icon: propertyIcons[type],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
