import {
  awaitsReport,
  isAllowed,
  isSlotOver,
  type Appointment,
  type ExpertFile,
} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ExpertActions} from '../../hooks/useExpertActions';
import {useFormat} from '../../hooks/useFormat';
import {visitHours} from '../../utils/visitTimes';
import {Badge} from '../ui/Badge';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {NavyPanel} from '../ui/NavyPanel';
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
  return (
    <NavyPanel>
      <Text variant="overline" color="gold-light">
        {t(`expert.visit.${kind}.title`)}
      </Text>
      <View>
        <Text variant="title" color="white">
          {format.dateTime(visit.startsAt)}
        </Text>
        <Text variant="caption" color="sky">
          {format.facts(visitHours(visit), visit.expertName)}
        </Text>
      </View>
      {isAllowed('cancelVisit', 'expert', file.status) && (
        <>
          <VisitAnswerBadge answer={visit.ownerAnswer} />
          <View className="mt-1.5 flex-row flex-wrap gap-2">
            {kind === 'confirmed' && (
              <Button
                size="small"
                variant={visit.ownerAnswer === 'other_time' ? 'accent' : 'onNavy'}
                label={t('expert.visit.move')}
                onPress={onBook}
                className="grow"
              />
            )}
            <Button
              size="small"
              variant="onNavy"
              label={t(`expert.visit.${kind}.cancel`)}
              onPress={() => setCancelling(true)}
              className="grow"
            />
          </View>
        </>
      )}
      {isCancelling && (
        <ConfirmSheet
          destructive
          title={format.dateTime(visit.startsAt)}
          message={t('expert.visit.cancelMessage')}
          confirmLabel={t(`expert.visit.${kind}.cancel`)}
          cancelLabel={t('expert.visit.keep')}
          busy={actions.isBusy}
          onConfirm={() => actions.cancelVisit(visit.id)}
          onClose={() => setCancelling(false)}
        />
      )}
    </NavyPanel>
  );
}

function Availability({file}: {file: ExpertFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const slots = file.slots.filter(slot => !isSlotOver(slot, Date.now()));
  return (
    <Card title={t('expert.visit.availability')}>
      {file.declinedProposalAt && (
        <Banner
          icon="calendar-alert"
          message={t('expert.visit.declined', {time: format.dateTime(file.declinedProposalAt)})}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {slots.length === 0 && <Text className="shrink">{t('expert.visit.noSlots')}</Text>}
        {slots.map(slot => (
          <Badge key={slot.id} tone="info" label={format.slot(slot)} />
        ))}
      </View>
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
