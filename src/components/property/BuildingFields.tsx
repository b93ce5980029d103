import {CONDITIONS, LIMITS} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PropertyFormProps} from '../../hooks/usePropertyForm';
import {detailsOf} from '../../utils/propertyForm';
import {Checkbox} from '../ui/Checkbox';
import {ChipChoice} from '../ui/ChipChoice';
import {TextField} from '../ui/TextField';
import {EnergyClassChoice} from './EnergyClassChoice';
import {FieldRow} from './FieldRow';
import {StepperField} from './StepperField';

const YEAR_LENGTH = 5;

export function BuildingFields({form: {values, change, textField}}: PropertyFormProps) {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow>
        <View>
          <TextField
            {...textField('yearBuilt')}
            label={t('terms.field.yearBuilt')}
            inputMode="numeric"
            maxLength={YEAR_LENGTH}
          />
          <Checkbox
            label={t('property.yearApproximate')}
            checked={values.yearApproximate}
            onChange={yearApproximate => change({yearApproximate})}
            className="-mb-1"
          />
        </View>
        <StepperField
          {...textField('rooms')}
          label={t('terms.field.rooms')}
          hint={t('property.roomsHint')}
          range={LIMITS.roomCount}
        />
      </FieldRow>
      <ChipChoice
        label={t('terms.field.condition')}
        options={CONDITIONS.map(value => ({value, label: t(`terms.condition.${value}`)}))}
        value={values.condition}
        onChange={condition => change({condition})}
      />
      <EnergyClassChoice
        value={values.energyClass}
        onChange={energyClass => change({energyClass})}
      />
      {detailsOf(values.type).floor && (
        <StepperField
          {...textField('floor')}
          label={t('common.optional', {label: t('terms.field.floor')})}
          hint={t('property.floorHint')}
          range={LIMITS.floor}
        />
      )}
    </>
  );
}
