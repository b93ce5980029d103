import type {Appointment, OwnerFile} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileAction} from '../../hooks/useFileAction';
import {newId} from '../../utils/newId';
import {showToast} from '../../utils/showToast';
import {openSlots} from '../../utils/slotCalendar';
import {excludeVisitSlot} from '../../utils/visitTimes';
import {SlotPicker} from '../availability/SlotPicker';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';

interface NewSlotsSheetProps {
  file: OwnerFile;
  /** The visit or proposal that the new times turn down, if any. */
  declinedVisit?: Appointment;
  onClose(): void;
}

export function NewSlotsSheet({file, declinedVisit, onClose}: NewSlotsSheetProps) {
  const {t} = useTranslation();
  const {run, isBusy} = useFileAction(file.id);
  // The id changes with the choice, so that sending the same one twice counts once.
  const [{id, slots}, setChoice] = useState(() => ({
    id: newId(),
    slots: openSlots(
      declinedVisit ? excludeVisitSlot(file.slots, declinedVisit) : file.slots,
      Date.now(),
    ),
  }));

  async function send(): Promise<void> {
    const params = {id: file.id};
    const appointmentId = declinedVisit?.id;
    const isSent = await run(api =>
      appointmentId
        ? api.call('answerVisit', {params, body: {id, appointmentId, answer: 'other_time', slots}})
        : api.call('changeSlots', {params, body: {slots}}),
    );
    if (isSent) {
      showToast('success', t('owner.slots.sent'));
      onClose();
    }
  }

  return (
    <Sheet title={t('owner.slots.question')} onClose={onClose}>
      <SlotPicker value={slots} onChange={chosen => setChoice({id: newId(), slots: chosen})} />
      <Button
        label={t('owner.slots.send')}
        busy={isBusy}
        disabled={slots.length === 0}
        onPress={send}
      />
    </Sheet>
  );
}
