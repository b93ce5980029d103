import type {Contact, Slot} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {FactList} from '../file/FactList';
import {SlotList} from '../file/SlotList';
import {Card} from '../ui/Card';

export function SentContact({contact, slots}: {contact: Contact; slots: Slot[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {keyHolder} = contact;
  return (
    <>
      <Card rows title={t('owner.slots.title')}>
        <SlotList slots={slots} />
      </Card>
      <Card rows title={t('availability.contact')}>
        <FactList
          facts={[
            [t('terms.field.name'), contact.name],
            [t('terms.field.phone'), format.phone(contact.phone)],
            [t('availability.channel'), t(`terms.channel.${contact.channel}`)],
            [
              t('owner.sent.keyHolder'),
              keyHolder && format.facts(keyHolder.name, format.phone(keyHolder.phone)),
            ],
          ]}
        />
      </Card>
    </>
  );
}
