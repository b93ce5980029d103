import {isAllowed, type ValuationFile} from '@heemfolio/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {FileAbsent} from '../../components/file/FileAbsent';
import {ThreadComposer} from '../../components/thread/ThreadComposer';
import {ThreadEntries, type ThreadEntry} from '../../components/thread/ThreadEntries';
import {EmptyState} from '../../components/ui/EmptyState';
import {Header} from '../../components/ui/Header';
import {Screen, StickyFooter} from '../../components/ui/Screen';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {Text} from '../../components/ui/Text';
import {useFile} from '../../hooks/useFile';
import {useMarkSeen} from '../../hooks/useMarkSeen';
import {useSendingTexts} from '../../hooks/useSending';
import {useWriting} from '../../hooks/useWriting';
import type {ScreenProps} from '../../navigation/types';

const THREADS = {
  Thread: {thread: 'messages', icon: 'message-text-outline', action: 'writeMessage'},
  PrivateNotes: {thread: 'notes', icon: 'lock-outline', action: 'writeNote'},
} as const;

function messagesOf(file: ValuationFile, t: TFunction): ThreadEntry[] {
  return file.messages.map(message => ({
    ...message,
    author: message.authorName ?? t(`terms.role.${message.authorRole}`),
    isOwnSide: message.authorRole === file.audience,
  }));
}

function notesOf(file: ValuationFile, t: TFunction): ThreadEntry[] {
  const notes = file.audience === 'expert' ? file.privateNotes : [];
  return notes.map(note => ({
    ...note,
    author: note.authorName ?? t('terms.role.expert'),
    isOwnSide: false,
  }));
}

/** The messages between owner and expert, or the experts' own notes. */
export function ThreadScreen({navigation, route}: ScreenProps<keyof typeof THREADS>) {
  const {thread, icon, action} = THREADS[route.name];
  const {fileId} = route.params;
  const {t} = useTranslation();
  const query = useFile(fileId);
  const writing = useWriting(fileId, thread);
  const sendingTexts = useSendingTexts(fileId, thread);
  const file = query.data;
  useMarkSeen(file);
  if (!file) {
    return <FileAbsent query={query} onBack={navigation.goBack} />;
  }

  const entries = thread === 'notes' ? notesOf(file, t) : messagesOf(file, t);
  // After a lost response, a text is in the file before it leaves the queue.
  const queuedTexts = sendingTexts.filter(({id}) => !entries.some(entry => entry.id === id));
  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t(`file.${thread}.title`)}
        onBack={navigation.goBack}
      />
      <ThreadEntries fileId={fileId} entries={entries} queuedTexts={queuedTexts}>
        {queuedTexts.some(({status}) => status === 'waiting') ? (
          <Text variant="caption" className="text-right">
            {t('sending.hint.waiting')}
          </Text>
        ) : (
          <StaleNotice query={query} />
        )}
        {entries.length + queuedTexts.length === 0 && (
          <EmptyState
            icon={icon}
            tone="success"
            title={t(`file.${thread}.emptyTitle`)}
            message={t(`file.${thread}.emptyMessage`)}
          />
        )}
      </ThreadEntries>
      <StickyFooter>
        {isAllowed(action, file.audience, file.status) ? (
          <ThreadComposer
            writing={writing}
            label={t(`file.${thread}.write`)}
            sendLabel={t(`file.${thread}.send`)}
          />
        ) : (
          <Text className="flex-1 text-center">{t('file.readOnly')}</Text>
        )}
      </StickyFooter>
    </Screen>
  );
}
