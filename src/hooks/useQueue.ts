import type {FileContentInput} from '@heemfolio/contract';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalPdf} from '../types/media.types';
import type {DocumentTarget, Thread} from '../types/queue.types';
import {showToast} from '../utils/showToast';
import {useAccount} from './useRuntime';

export function useQueue() {
  const {t} = useTranslation();
  const {queue, askForNotifications} = useAccount();

  return useMemo(() => {
    async function warnUnlessStored(stored: Promise<boolean>): Promise<void> {
      if (!(await stored)) {
        showToast('error', t('sending.notStored'));
      }
    }
    const {folderOf, retry, replace, takeBack, dropText} = queue;
    return {
      folderOf,
      retry,
      replace,
      takeBack,
      dropText,
      drop: (fileId: string, itemId: string) => replace(fileId, itemId, null),
      async submit(draftId: string, content: FileContentInput): Promise<void> {
        await warnUnlessStored(queue.submit(draftId, content));
        askForNotifications();
      },
      sendDocument: (fileId: string, target: DocumentTarget, pdf: LocalPdf) =>
        warnUnlessStored(queue.sendDocument(fileId, target, pdf)),
      sendReport: (fileId: string, pdf: LocalPdf, expectedVersion: number) =>
        warnUnlessStored(queue.sendReport(fileId, pdf, expectedVersion)),
      sendText: (fileId: string, thread: Thread, text: string) =>
        warnUnlessStored(queue.sendText(fileId, thread, text)),
    };
  }, [queue, askForNotifications, t]);
}
