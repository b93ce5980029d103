import type {ExpertFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {FactList, type Fact} from '../file/FactList';
import {Card} from '../ui/Card';

export function ExpertFileHistory({file}: {file: ExpertFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card rows title={t('expert.history.title')}>
      <FactList
        facts={[
          [t('expert.history.sentBy'), file.owner?.email],
          ...file.statusEvents.map(({status, at}): Fact => [
            t(`terms.status.${status}`),
            format.date(at, 'withYear'),
          ]),
          [
            t('expert.visit.confirmed.title'),
            file.appointment && format.dateTime(file.appointment.startsAt),
          ],
          [t('expert.history.erasedBy'), file.eraseAt && format.date(file.eraseAt, 'withYear')],
        ]}
      />
    </Card>
  );
}
