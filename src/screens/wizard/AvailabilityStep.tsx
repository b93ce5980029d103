import {CHANNELS} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhoneField} from '../../components/availability/PhoneField';
import {SlotPicker} from '../../components/availability/SlotPicker';
import {Card} from '../../components/ui/Card';
import {Checkbox} from '../../components/ui/Checkbox';
import {Segments} from '../../components/ui/Segments';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useDraftSection} from '../../hooks/useDraftSection';
import {useScrollTarget} from '../../hooks/useScrollTarget';
import {useSectionForm} from '../../hooks/useSectionForm';
import {contactFaults} from '../../utils/contactForm';
import {openSlots} from '../../utils/slotCalendar';

export function AvailabilityStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const [slots, setSlots] = useDraftSection(draftId, 'slots');
  const {form, values, field, textField, blockerAmong} = useSectionForm(
    draftId,
    'contact',
    contactFaults,
  );
  const labels = {
    name: t('availability.name'),
    phone: t('availability.phone'),
    keyHolderName: t('availability.keyHolder.name'),
    keyHolderPhone: t('availability.keyHolder.phone'),
  };
  const {scrollRef, targetRef, scrollToTarget} = useScrollTarget();
  const hasSlot = openSlots(slots, Date.now()).length > 0;

  return (
    <WizardFrame
      frame={frame}
      title={t('availability.title')}
      intro={t('availability.intro')}
      scrollRef={scrollRef}
      blocker={hasSlot ? blockerAmong(labels) : t('errors.fault.slot_required')}
      onBlockerPress={hasSlot ? scrollToTarget : undefined}>
      <Card>
        <SlotPicker value={slots} onChange={setSlots} />
      </Card>
      <View ref={targetRef} collapsable={false} className="pt-2">
        <Text role="heading" variant="heading">
          {t('availability.contact')}
        </Text>
      </View>
      <TextField
        {...textField('name')}
        label={labels.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField {...field('phone')} label={labels.phone} />
      <Segments
        label={t('availability.channel')}
        options={CHANNELS.map(value => ({value, label: t(`terms.channel.${value}`)}))}
        value={values.channel}
        onChange={channel => form.setValue('channel', channel)}
      />
      <Checkbox
        label={t('availability.keyHolder.toggle')}
        checked={values.hasKeyHolder}
        onChange={checked => form.setValue('hasKeyHolder', checked)}
      />
      {values.hasKeyHolder && (
        <>
          <TextField
            {...textField('keyHolderName')}
            label={labels.keyHolderName}
            autoCapitalize="words"
          />
          <PhoneField
            {...field('keyHolderPhone')}
            label={labels.keyHolderPhone}
            autoComplete="off"
          />
        </>
      )}
    </WizardFrame>
  );
}
