import {RETENTION, type OwnerFile} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFileAction} from '../../hooks/useFileAction';
import {useFormat} from '../../hooks/useFormat';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

/** When the file will be erased, and the way to have it erased sooner. */
export function Erasure({file}: {file: OwnerFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, isBusy} = useFileAction(file.id);
  const [isAsking, setAsking] = useState(false);

  return (
    <View className="items-center pt-1">
      {file.eraseAt && (
        <Text variant="caption" className="max-w-full text-center">
          {t('owner.erasure', {date: format.date(file.eraseAt, 'withYear')})}
        </Text>
      )}
      <TextButton
        color="error"
        label={t('owner.deletion.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('owner.deletion.title')}
          message={t('owner.deletion.message', {days: RETENTION.deletionGraceDays})}
          confirmLabel={t('owner.deletion.action')}
          cancelLabel={t('owner.deletion.keep')}
          busy={isBusy}
          onClose={() => setAsking(false)}
          onConfirm={() => run(api => api.call('requestDeletion', {params: {id: file.id}}))}
        />
      )}
    </View>
  );
}
