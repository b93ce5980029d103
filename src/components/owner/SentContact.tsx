import type {Contact, Slot} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {slotKey} from '../../utils/slotCalendar';
import {FactList} from '../file/FactList';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';

export function SentContact({contact, slots}: {contact: Contact; slots: Slot[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {keyHolder} = contact;
  return (
    <>
      <Card title={t('owner.slots.title')}>
        <View className="flex-row flex-wrap gap-2">
          {slots.map(slot => (
            <Badge
              key={slotKey(slot)}
              tone="success"
              label={format.facts(format.day(slot.date, 'short'), t(`terms.half.${slot.half}`))}
            />
          ))}
        </View>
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
