import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFailureText} from '../../hooks/useFailureText';
import {useQueue} from '../../hooks/useQueue';
import type {SendingText} from '../../types/queue.types';
import {SendingBadge} from '../sending/SendingBadge';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

/** A message or note that the server has not acknowledged yet. */
export function QueuedTextBubble({fileId, queued}: {fileId: string; queued: SendingText}) {
  const {t} = useTranslation();
  const queue = useQueue();
  const failureText = useFailureText();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const {id, text, status, failure, isRefused} = queued;
  useAnnouncement(t(`sending.status.${status}`));

  return (
    <View className="max-w-[86%] items-start gap-2 self-end rounded-row rounded-br-md border border-dashed border-navy bg-white px-4 py-3">
      <Text selectable className="max-w-full">
        {text}
      </Text>
      <SendingBadge status={status} />
      {failure && (
        <View className="max-w-full">
          <Text variant="caption" color="error">
            {failureText(failure)}
          </Text>
          <View className="flex-row flex-wrap gap-x-6">
            {!isRefused && (
              <TextButton label={t('common.retry')} onPress={() => queue.retry(fileId, id)} />
            )}
            <TextButton
              color="error"
              label={t('file.unsent.discard')}
              onPress={() => setConfirmingDiscard(true)}
            />
          </View>
        </View>
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          destructive
          title={t('file.unsent.title')}
          message={t('file.unsent.message')}
          confirmLabel={t('file.unsent.discard')}
          onConfirm={() => queue.dropText(fileId, id)}
          onClose={() => setConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}
