import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFailureText} from '../../hooks/useFailureText';
import {useQueue} from '../../hooks/useQueue';
import {useReplacement} from '../../hooks/useReplacement';
import type {Sending} from '../../types/queue.types';
import {PdfIntakeSheets} from '../documents/PdfIntakeSheets';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {Divided} from '../ui/Divided';
import {TextButton} from '../ui/TextButton';
import {SendingRow} from './SendingRow';

const ROWS_AT_FIRST = 8;

/** Each item with its state, the failed ones first, and what can be done about them. */
export function SendingItems({sending}: {sending: Sending}) {
  const {t} = useTranslation();
  const {fileId, failure} = sending;
  const queue = useQueue();
  const failureText = useFailureText();
  const {intake, replace} = useReplacement(fileId);
  const [showsAll, setShowsAll] = useState(false);
  const [dropped, setDropped] = useState<{id: string; name: string} | null>(null);

  const failed = sending.items.filter(item => item.state === 'failed');
  const items = [...failed, ...sending.items.filter(item => item.state !== 'failed')];
  const shown = showsAll ? items : items.slice(0, ROWS_AT_FIRST);

  return (
    <View>
      {failure && (
        <View className="py-1.5">
          <Banner
            tone="error"
            message={failureText(failure)}
            action={{label: t('common.retry'), onPress: () => queue.retry(fileId)}}
          />
        </View>
      )}
      {failed.length > 1 && (
        <Button
          label={t('sending.retryAll')}
          icon="refresh"
          size="small"
          variant="outline"
          className="my-1.5"
          onPress={() => queue.retry(fileId)}
        />
      )}
      <Divided>
        {shown.map(item => (
          <SendingRow
            key={item.id}
            item={item}
            isOptional={!sending.isSubmission}
            onRetry={() => queue.retry(fileId, item.id)}
            onReplace={name => replace(item, name)}
            onDrop={name => setDropped({id: item.id, name})}
          />
        ))}
        {shown.length < items.length && (
          <TextButton
            label={t('sending.showAll', {total: items.length})}
            className="items-center"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Divided>
      <PdfIntakeSheets intake={intake} />
      {dropped && (
        <ConfirmSheet
          destructive
          title={t('sending.dropTitle')}
          message={t('sending.dropMessage', {name: dropped.name})}
          confirmLabel={t('sending.drop')}
          onClose={() => setDropped(null)}
          onConfirm={() => {
            setDropped(null);
            void queue.drop(fileId, dropped.id);
          }}
        />
      )}
    </View>
  );
}
