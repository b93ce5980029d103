import {useTranslation} from 'react-i18next';
import {useSendingTexts} from '../../hooks/useSending';
import type {Thread} from '../../types/queue.types';
import {Banner} from '../ui/Banner';

interface QueuedTextNoticeProps {
  fileId: string;
  thread: Thread;
  onOpen(): void;
}

/** Points from a file's screen to the texts of `thread` that are waiting or have failed. */
export function QueuedTextNotice({fileId, thread, onOpen}: QueuedTextNoticeProps) {
  const {t} = useTranslation();
  const delayed = useSendingTexts(fileId, thread).filter(({status}) => status !== 'sending');
  const hasFailure = delayed.some(({status}) => status === 'failed');
  return (
    delayed.length > 0 && (
      <Banner
        tone={hasFailure ? 'error' : 'warning'}
        message={t(`file.${thread}.queued`, {count: delayed.length})}
        action={{label: t(`file.${thread}.show`), onPress: onOpen}}
      />
    )
  );
}
