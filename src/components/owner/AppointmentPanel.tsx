import type {Appointment, OwnerFile} from '@heemfolio/contract';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFileAction} from '../../hooks/useFileAction';
import {useFormat} from '../../hooks/useFormat';
import {newId} from '../../utils/newId';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {LeadPanel, PANEL_ACTION} from '../ui/LeadPanel';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';
import {NewSlotsSheet} from './NewSlotsSheet';

const ANSWERS = {
  accepted: {icon: 'check-circle', text: 'owner.visit.attending'},
  other_time: {icon: 'clock-outline', text: 'owner.visit.otherTimeAsked'},
} as const;

interface AppointmentPanelProps {
  file: OwnerFile;
  appointment: Appointment;
  overline: string;
  acceptLabel: string;
  secondAction?: ReactNode;
}

/** A proposed or confirmed time, with the owner's two answers. */
export function AppointmentPanel({
  file,
  appointment,
  overline,
  acceptLabel,
  secondAction,
}: AppointmentPanelProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, isBusy} = useFileAction(file.id);
  const [isChoosing, setChoosing] = useState(false);
  const {id: appointmentId, startsAt, durationMin, expertName, ownerAnswer} = appointment;
  const timing = format.facts(
    t('owner.visit.duration', {duration: format.duration(durationMin)}),
    t('terms.luxembourgTime'),
  );
  useAnnouncement(ownerAnswer ? t(ANSWERS[ownerAnswer].text) : undefined);

  const accept = () =>
    run(api =>
      api.call('answerVisit', {
        params: {id: file.id},
        body: {id: newId(), appointmentId, answer: 'accepted'},
      }),
    );

  return (
    <LeadPanel
      overline={overline}
      title={format.dateTime(startsAt)}
      message={expertName ? `${timing}\n${t('owner.visit.with', {name: expertName})}` : timing}
      status={
        ownerAnswer && (
          <View role="status" className="flex-row gap-2">
            <Icon name={ANSWERS[ownerAnswer].icon} color="gold-light" />
            <Text color="white" className="flex-1">
              {t(ANSWERS[ownerAnswer].text)}
            </Text>
          </View>
        )
      }
      actions={
        <>
          {ownerAnswer !== 'accepted' && (
            <Button
              {...PANEL_ACTION}
              variant={ownerAnswer ? 'onNavy' : 'accent'}
              label={acceptLabel}
              busy={isBusy}
              onPress={accept}
            />
          )}
          {secondAction}
        </>
      }>
      {ownerAnswer !== 'other_time' && (
        <TextButton
          color="sky"
          label={t('owner.visit.otherTime')}
          className="-mb-2.5 -mt-1 self-start"
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <NewSlotsSheet file={file} declinedVisit={appointment} onClose={() => setChoosing(false)} />
      )}
    </LeadPanel>
  );
}
