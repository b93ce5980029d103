import {LIMITS, type Fault} from '@heemfolio/contract';
import type {TFunction} from 'i18next';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View, type ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AddressSearch} from '../../components/property/AddressSearch';
import {AreaFields} from '../../components/property/AreaFields';
import {BuildingFields} from '../../components/property/BuildingFields';
import {PropertyTypeChoice} from '../../components/property/PropertyTypeChoice';
import {TypedAddress} from '../../components/property/TypedAddress';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {usePropertyForm} from '../../hooks/usePropertyForm';
import type {PropertyForm} from '../../types/draft.types';
import {getFaultLabelKey} from '../../utils/propertyForm';

const MAX_NAMED_FIELDS = 3;

/** Names what is wrong, or else what is missing. */
function getBlocker(
  faults: Fault[],
  values: PropertyForm,
  maxNameCount: number,
  t: TFunction,
): string | undefined {
  const wrong = faults.filter(fault => fault.code !== 'required');
  const labelKeys = [
    ...new Set((wrong.length > 0 ? wrong : faults).map(fault => getFaultLabelKey(fault, values))),
  ];
  const names = labelKeys.slice(0, maxNameCount).map(key => t(key));
  const fields = names.join(', ') + (labelKeys.length > maxNameCount ? '…' : '');
  return (
    fields && t(wrong.length > 0 ? 'wizard.pleaseCheck' : 'wizard.stillNeeded', {what: fields})
  );
}

export function PropertyStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const form = usePropertyForm(draftId);
  const {values, faults, change, textField} = form;

  // Lifts the address field, so that the keyboard does not cover its suggestions.
  const scroll = useRef<ScrollView>(null);
  const addressTop = useRef(0);
  const animated = !useReducedMotion();
  const liftAddress = () =>
    Keyboard.isVisible() && scroll.current?.scrollTo({y: addressTop.current, animated});

  return (
    <WizardFrame
      frame={frame}
      title={t('property.title')}
      blocker={getBlocker(faults, values, isLargeText ? 1 : MAX_NAMED_FIELDS, t)}
      scrollRef={scroll}>
      <PropertyTypeChoice value={values.type} onChange={type => change({type})} />
      <View className="gap-3" onLayout={event => (addressTop.current = event.nativeEvent.layout.y)}>
        {values.isAddressTyped ? (
          <TypedAddress form={form} />
        ) : (
          <AddressSearch form={form} onTyping={liftAddress} />
        )}
        {values.type === 'land' && (values.isAddressTyped || !values.position) && (
          <Text variant="caption" className="px-1">
            {t('property.landAddressHint')}
          </Text>
        )}
      </View>
      <AreaFields form={form} />
      {values.type !== 'land' && <BuildingFields form={form} />}
      <TextField
        {...textField('cadastralReference')}
        label={t('common.optional', {label: t('terms.field.cadastralReference')})}
        hint={t('property.cadastralHint')}
        autoCorrect={false}
        maxLength={LIMITS.addressLength}
      />
    </WizardFrame>
  );
}
