import type {Appointment, OwnerFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useVisitCalendar} from '../../hooks/useVisitCalendar';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {PANEL_ACTION} from '../ui/LeadPanel';
import {AppointmentPanel} from './AppointmentPanel';

export function VisitPanel({file, visit}: {file: OwnerFile; visit: Appointment}) {
  const {t} = useTranslation();
  const {links} = useDevice();
  const calendar = useVisitCalendar(file, visit);
  const keyHolder = file.contact?.keyHolder;
  return (
    <>
      <AppointmentPanel
        file={file}
        appointment={visit}
        overline={t('owner.visit.overline')}
        acceptLabel={
          keyHolder
            ? t('owner.visit.keyHolderAttends', {name: keyHolder.name})
            : t('owner.visit.attend')
        }
        secondAction={
          <Button
            {...PANEL_ACTION}
            variant={visit.ownerAnswer === 'accepted' ? 'accent' : 'onNavy'}
            icon="calendar-plus"
            label={t('owner.calendar.add')}
            onPress={calendar.add}
          />
        }
      />
      {calendar.isBlocked && (
        <Banner
          message={t('owner.calendar.blocked')}
          action={{label: t('common.openSettings'), onPress: () => void links.openSettings()}}
        />
      )}
    </>
  );
}
