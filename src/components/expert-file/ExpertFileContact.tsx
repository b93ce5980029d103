import type {Channel, Contact, ExpertFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {LANGUAGE_NAMES} from '../../i18n';
import {getForeignCountryName} from '../../utils/callingCountries';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {IconButton} from '../ui/IconButton';
import {ListRow} from '../ui/ListRow';

const CHANNEL_ICONS = {
  phone: 'phone-outline',
  sms: 'cellphone-message',
  email: 'email-outline',
} as const;

interface ExpertFileContactProps {
  file: ExpertFile;
  contact: Contact;
  onReach(channel: Channel, address: string): void;
  onOpenThread(): void;
}

export function ExpertFileContact({file, contact, onReach, onOpenThread}: ExpertFileContactProps) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const {owner} = file;
  const {keyHolder} = contact;
  const lastMessage = file.messages.at(-1);

  function reachButton(channel: Channel, name: string, address: string) {
    return (
      <IconButton
        tone="success"
        icon={CHANNEL_ICONS[channel]}
        label={t(`expert.contact.reach.${channel}`, {name})}
        onPress={() => onReach(channel, address)}
      />
    );
  }

  return (
    <Card rows>
      <Divided>
        <ListRow
          icon="account-outline"
          title={contact.name}
          subtitle={[
            format.facts(
              t(`expert.contact.prefers.${contact.channel}`),
              owner && LANGUAGE_NAMES[owner.language],
            ),
            format.facts(
              format.phone(contact.phone),
              getForeignCountryName(contact.phone, i18n.language),
            ),
          ].join('\n')}
          actions={
            <>
              {reachButton('phone', contact.name, contact.phone)}
              {owner && contact.channel !== 'sms'
                ? reachButton('email', contact.name, owner.email)
                : reachButton('sms', contact.name, contact.phone)}
            </>
          }
        />
        {keyHolder && (
          <ListRow
            icon="key-outline"
            title={keyHolder.name}
            subtitle={[t('expert.contact.opensDoor'), format.phone(keyHolder.phone)].join('\n')}
            actions={reachButton('phone', keyHolder.name, keyHolder.phone)}
          />
        )}
        <ListRow
          icon="message-text-outline"
          tone={lastMessage?.authorRole === 'owner' ? 'gold' : 'neutral'}
          title={t('file.messages.title')}
          subtitle={
            lastMessage
              ? format.facts(
                  t(`expert.contact.lastWrote.${lastMessage.authorRole}`),
                  format.recent(lastMessage.at),
                )
              : t('file.messages.emptyTitle')
          }
          onPress={onOpenThread}
        />
      </Divided>
    </Card>
  );
}
