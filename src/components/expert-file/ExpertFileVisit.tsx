import {awaitsReport, isAllowed, type Appointment, type ExpertFile} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExpertActions} from '../../hooks/useExpertActions';
import {useFormat} from '../../hooks/useFormat';
import {openSlots} from '../../utils/slotCalendar';
import {visitHours} from '../../utils/visitTimes';
import {SlotList} from '../file/SlotList';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {LeadPanel, PANEL_ACTION} from '../ui/LeadPanel';
import {Text} from '../ui/Text';
import {VisitAnswerBadge} from '../visits/VisitAnswerBadge';

interface ExpertFileVisitProps {
  file: ExpertFile;
  actions: ExpertActions;
  onBook(): void;
}

function VisitPanel({
  file,
  actions,
  onBook,
  kind,
  visit,
}: ExpertFileVisitProps & {kind: 'confirmed' | 'proposed'; visit: Appointment}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [isCancelling, setCancelling] = useState(false);
  const canChange = isAllowed('cancelVisit', 'expert', file.status);
  const startTime = format.dateTime(visit.startsAt);
  return (
    <LeadPanel
      overline={t(`expert.visit.${kind}.title`)}
      title={startTime}
      message={format.facts(visitHours(visit), visit.expertName)}
      status={canChange && <VisitAnswerBadge answer={visit.ownerAnswer} />}
      actions={
        canChange && (
          <>
            {kind === 'confirmed' && (
              <Button
                {...PANEL_ACTION}
                variant={visit.ownerAnswer === 'other_time' ? 'accent' : 'onNavy'}
                label={t('expert.visit.move')}
                onPress={onBook}
              />
            )}
            <Button
              {...PANEL_ACTION}
              variant="onNavy"
              label={t(`expert.visit.${kind}.cancel`)}
              onPress={() => setCancelling(true)}
            />
          </>
        )
      }>
      {isCancelling && (
        <ConfirmSheet
          destructive
          title={t(`expert.visit.${kind}.cancelTitle`)}
          message={`${startTime}\n${t('expert.visit.cancelMessage')}`}
          confirmLabel={t(`expert.visit.${kind}.cancel`)}
          cancelLabel={t('expert.visit.keep')}
          busy={actions.isBusy}
          onConfirm={() => actions.cancelVisit(visit.id)}
          onClose={() => setCancelling(false)}
        />
      )}
    </LeadPanel>
  );
}

function Availability({file}: {file: ExpertFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const slots = openSlots(file.slots, Date.now());
  return (
    <Card rows title={t('expert.visit.availability')}>
      {file.declinedProposalAt && (
        <Banner
          icon="calendar-alert"
          message={t('expert.visit.declined', {time: format.dateTime(file.declinedProposalAt)})}
        />
      )}
      {slots.length === 0 && <Text className="py-2.5">{t('expert.visit.noSlots')}</Text>}
      <SlotList slots={slots} />
    </Card>
  );
}

export function ExpertFileVisit(props: ExpertFileVisitProps) {
  const {appointment, proposal, declinedProposalAt, status} = props.file;
  const needsTime =
    awaitsReport(status) &&
    (!appointment || appointment.ownerAnswer === 'other_time' || declinedProposalAt !== null);
  return (
    <>
      {appointment && (
        <VisitPanel key={appointment.id} {...props} kind="confirmed" visit={appointment} />
      )}
      {proposal && <VisitPanel key={proposal.id} {...props} kind="proposed" visit={proposal} />}
      {needsTime && <Availability file={props.file} />}
    </>
  );
}
