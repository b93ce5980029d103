import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDebounced} from '../../hooks/useDebounced';
import {useFormat} from '../../hooks/useFormat';
import type {PropertyFormProps} from '../../hooks/usePropertyForm';
import {detailsOf, isLandAreaLikelyInAres, understoodValues} from '../../utils/propertyForm';
import {Banner} from '../ui/Banner';
import {Checkbox} from '../ui/Checkbox';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';
import {Touchable} from '../ui/Touchable';
import {FieldRow} from './FieldRow';

const AREA_LENGTH = 24;
/** The first digits of any area are a small number, so the unit question waits for a pause. */
const UNIT_QUESTION_DELAY_MS = 1200;

export function AreaFields({form: {values, change, textField}}: PropertyFormProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const details = detailsOf(values.type);
  const hasLivingArea = details.floorArea && values.type !== 'commercial';
  const understood = understoodValues(values);
  const otherUnit = values.landUnit === 'ares' ? 'squareMetres' : 'ares';
  const hasPausedTyping = useDebounced(values.landArea, UNIT_QUESTION_DELAY_MS) === values.landArea;

  function areaField(name: 'floorArea' | 'landArea') {
    const area = understood[name];
    const isObvious = Number.isInteger(area) && String(area) === values[name].trim();
    return {
      ...textField(name),
      inputMode: 'decimal',
      maxLength: AREA_LENGTH,
      hint: area === null || isObvious ? undefined : `= ${format.area(area)}`,
    } as const;
  }

  return (
    <View className="gap-1.5">
      <FieldRow firstFieldHint={hasLivingArea ? t('property.livingArea') : undefined}>
        {details.floorArea && (
          <TextField
            {...areaField('floorArea')}
            label={t('terms.field.floorArea')}
            trailing={<Text className="pr-3">m²</Text>}
          />
        )}
        <TextField
          {...areaField('landArea')}
          label={
            details.landArea === 'required'
              ? t('terms.field.landArea')
              : t('common.optional', {label: t('terms.propertyType.land')})
          }
          trailing={
            <Touchable
              aria-label={t(`property.switchTo.${otherUnit}`)}
              onPress={() => change({landUnit: otherUnit})}
              className="min-h-[44px] flex-row items-center gap-0.5 rounded-full bg-white px-2.5">
              <Text variant="label" color="navy">
                {values.landUnit === 'ares' ? t('property.ares') : 'm²'}
              </Text>
              <Icon name="swap-vertical" size={16} />
            </Touchable>
          }
        />
      </FieldRow>
      {hasPausedTyping && isLandAreaLikelyInAres(values) && (
        <Banner
          message={t('property.likelyAres')}
          action={{label: t('property.useAres'), onPress: () => change({landUnit: 'ares'})}}
        />
      )}

      <Checkbox
        label={t('property.areaApproximate')}
        checked={values.areaApproximate}
        onChange={areaApproximate => change({areaApproximate})}
        className="-my-1"
      />
    </View>
  );
}
