import type {Message} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';

/** The first lines of the other side's last `message`. */
export function UnansweredMessage({message, onOpen}: {message: Message; onOpen(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card
      title={t(`file.messages.from.${message.authorRole}`)}
      action={<Text variant="caption">{format.recent(message.at)}</Text>}>
      <Text numberOfLines={3}>{message.text}</Text>
      <Button
        size="small"
        variant="secondary"
        icon="reply-outline"
        label={t('file.messages.open')}
        onPress={onOpen}
      />
    </Card>
  );
}
