import {isAllowed, type ValuationFile} from '@heemfolio/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {FileAbsent} from '../../components/file/FileAbsent';
import {ThreadComposer} from '../../components/thread/ThreadComposer';
import {ThreadEntries, type ThreadEntry} from '../../components/thread/ThreadEntries';
import {UnsentTextGuard} from '../../components/thread/UnsentTextGuard';
import {EmptyState} from '../../components/ui/EmptyState';
import {Header} from '../../components/ui/Header';
import {Screen, StickyFooter} from '../../components/ui/Screen';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {Text} from '../../components/ui/Text';
import {useFile} from '../../hooks/useFile';
import {useMarkSeen} from '../../hooks/useMarkSeen';
import {useWriting} from '../../hooks/useWriting';
import type {ScreenProps} from '../../navigation/types';

const THREADS = {
  Thread: {
    texts: 'messages',
    icon: 'message-text-outline',
    call: 'sendMessage',
    action: 'writeMessage',
  },
  PrivateNotes: {texts: 'notes', icon: 'lock-outline', call: 'addPrivateNote', action: 'writeNote'},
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
  const {texts, icon, call, action} = THREADS[route.name];
  const {t} = useTranslation();
  const query = useFile(route.params.fileId);
  const writing = useWriting(route.params.fileId, call);
  const file = query.data;
  useMarkSeen(file);
  if (!file) {
    return <FileAbsent query={query} onBack={navigation.goBack} />;
  }

  const entries = texts === 'notes' ? notesOf(file, t) : messagesOf(file, t);
  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t(`file.${texts}.title`)}
        onBack={navigation.goBack}
      />
      <ThreadEntries entries={entries}>
        <StaleNotice query={query} />
        {entries.length === 0 && (
          <EmptyState
            icon={icon}
            tone="success"
            title={t(`file.${texts}.emptyTitle`)}
            message={t(`file.${texts}.emptyMessage`)}
          />
        )}
      </ThreadEntries>
      <StickyFooter>
        {isAllowed(action, file.audience, file.status) ? (
          <ThreadComposer
            writing={writing}
            label={t(`file.${texts}.write`)}
            sendLabel={t(`file.${texts}.send`)}
          />
        ) : (
          <Text className="flex-1 text-center">{t('file.readOnly')}</Text>
        )}
      </StickyFooter>
      <UnsentTextGuard hasText={writing.hasText} />
    </Screen>
  );
}
