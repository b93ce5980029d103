import type {Message} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';

/** The start of the expert's unanswered message. */
export function ExpertMessage({message, onOpen}: {message: Message; onOpen(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card
      title={t('owner.thread.fromExpert')}
      action={<Text variant="caption">{format.recent(message.at)}</Text>}>
      <Text numberOfLines={3}>{message.text}</Text>
      <Button
        size="small"
        variant="secondary"
        icon="reply-outline"
        label={t('owner.thread.open')}
        onPress={onOpen}
      />
    </Card>
  );
}
