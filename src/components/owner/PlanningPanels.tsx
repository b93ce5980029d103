import type {OwnerFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {isVisitOver, nextStepOf} from '../../utils/nextStepOf';
import {openSlots} from '../../utils/slotCalendar';
import {Button} from '../ui/Button';
import {LeadPanel, PANEL_ACTION} from '../ui/LeadPanel';
import {AppointmentPanel} from './AppointmentPanel';
import {VisitPanel} from './VisitPanel';

interface PlanningPanelsProps {
  file: OwnerFile;
  now: number;
  onChooseSlots(): void;
}

/** Where the visit stands, from the file's arrival until the report. */
export function PlanningPanels({file, now, onChooseSlots}: PlanningPanelsProps) {
  const {t} = useTranslation();
  const {status, appointment} = file;
  const next = nextStepOf(file, now);
  const proposal = next === 'answer' ? file.proposal : null;
  const visit = appointment && !isVisitOver(appointment, now) ? appointment : null;

  if (proposal || visit) {
    return (
      <>
        {proposal && (
          <AppointmentPanel
            file={file}
            appointment={proposal}
            overline={t('owner.visit.proposed')}
            acceptLabel={t('owner.visit.accept')}
          />
        )}
        {visit && <VisitPanel file={file} visit={visit} />}
      </>
    );
  }

  const wasCancelled = status === 'appointment_confirmed' && !appointment;
  const lacksSlots = next !== 'report' && openSlots(file.slots, now).length === 0;
  if (wasCancelled || lacksSlots) {
    return (
      <LeadPanel
        overline={t('owner.visit.overline')}
        title={t(wasCancelled ? 'terms.newTimeNeeded' : 'owner.slots.question')}
        message={t(lacksSlots ? 'owner.slots.passed' : 'owner.slots.cancelled')}
        actions={
          <Button
            {...PANEL_ACTION}
            variant={lacksSlots ? 'accent' : 'onNavy'}
            label={t('owner.slots.choose')}
            onPress={onChooseSlots}
          />
        }
      />
    );
  }

  if (appointment ? appointment.ownerAnswer === 'other_time' : file.declinedProposalAt !== null) {
    return (
      <LeadPanel
        overline={t('owner.visit.overline')}
        title={t('terms.newTimeNeeded')}
        message={t('owner.visit.otherTimeAsked')}
      />
    );
  }

  const stageBeforeVisit = status === 'received' ? 'thanks' : 'reviewing';
  const stage = next === 'report' ? 'writing' : stageBeforeVisit;
  return (
    <LeadPanel
      overline={t(`owner.${stage}.overline`)}
      title={t(`owner.${stage}.title`)}
      message={t(`owner.${stage}.message`)}
    />
  );
}
