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
import {TextField} from '../../components/ui/TextField';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {usePropertyForm} from '../../hooks/usePropertyForm';
import {questionOf} from '../../utils/propertyForm';

const MOST_NAMED = 3;

/** Names what is wrong, or else what is missing. */
function blockerOf(faults: Fault[], t: TFunction): string | undefined {
  const wrong = faults.filter(fault => fault.code !== 'required');
  const questions = [...new Set((wrong.length > 0 ? wrong : faults).map(questionOf))];
  const names = questions.slice(0, MOST_NAMED).map(question => t(`terms.field.${question}`));
  const fields = names.join(', ') + (questions.length > MOST_NAMED ? '…' : '');
  return fields && t(wrong.length > 0 ? 'property.toCheck' : 'property.stillNeeded', {fields});
}

export function PropertyStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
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
      blocker={blockerOf(faults, t)}
      scrollRef={scroll}>
      <PropertyTypeChoice value={values.type} onChange={type => change({type})} />
      <View className="gap-3" onLayout={event => (addressTop.current = event.nativeEvent.layout.y)}>
        {values.isAddressTyped ? (
          <TypedAddress form={form} />
        ) : (
          <AddressSearch form={form} onTyping={liftAddress} />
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
