import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSending} from '../../hooks/useSending';
import {Card} from '../ui/Card';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';
import {SendingItems} from './SendingItems';

/** A file's late documents or report, for as long as they are on their way. */
export function SendingCard({fileId}: {fileId: string}) {
  const {t} = useTranslation();
  const sending = useSending(fileId);
  const title = sending && t(`sending.status.${sending.status}`);
  useAnnouncement(title);

  if (!sending || !title) {
    return null;
  }
  return (
    <Card rows title={title}>
      {sending.status !== 'failed' && (
        <View className="gap-2 pb-1">
          <ProgressBar fraction={sending.fraction} label={title} />
          <Text variant="caption">{t(`sending.hint.${sending.status}`)}</Text>
        </View>
      )}
      <SendingItems sending={sending} />
    </Card>
  );
}
