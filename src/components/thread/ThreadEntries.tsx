import {memo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {SendingText} from '../../types/queue.types';
import {listColumn} from '../ui/Screen';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';
import {QueuedTextBubble} from './QueuedTextBubble';

const COLLAPSED_ENTRY_COUNT = 30;

export interface ThreadEntry {
  id: string;
  author: string;
  text: string;
  at: string;
  isOwnSide: boolean;
}

// Memoised, because every keystroke in the composer re-renders the screen.
const ThreadBubble = memo(function ThreadBubble({author, text, at, isOwnSide}: ThreadEntry) {
  const format = useFormat();
  return (
    <View
      accessible
      className={`max-w-[86%] gap-1 rounded-row px-4 py-3 ${isOwnSide ? 'self-end rounded-br-md bg-navy' : 'self-start rounded-bl-md bg-panel'}`}>
      <Text selectable color={isOwnSide ? 'white' : 'ink'}>
        {text}
      </Text>
      <Text variant="caption" color={isOwnSide ? 'sky' : 'muted'}>
        {format.facts(author, format.recent(at))}
      </Text>
    </View>
  );
});

interface ThreadEntriesProps {
  fileId: string;
  entries: ThreadEntry[];
  queuedTexts: SendingText[];
  children: ReactNode;
}

/** Renders `entries` oldest first, then `queuedTexts`, and scrolls to the end when one is added. */
export function ThreadEntries({fileId, entries, queuedTexts, children}: ThreadEntriesProps) {
  const {t} = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const scrolledContentKey = useRef('');
  const [isExpanded, setExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(-COLLAPSED_ENTRY_COUNT);

  function scrollToEnd() {
    scrollView.current?.scrollToEnd({animated: false});
  }

  function handleContentSizeChange() {
    // A queued text also grows when it starts to wait or fails.
    const contentKey = [entries.length, ...queuedTexts.map(({status}) => status)].join();
    if (scrolledContentKey.current !== contentKey) {
      scrolledContentKey.current = contentKey;
      scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={listColumn}
      onLayout={scrollToEnd}
      onContentSizeChange={handleContentSizeChange}>
      {visibleEntries.length < entries.length && (
        <TextButton
          label={t('file.showEarlier')}
          onPress={() => setExpanded(true)}
          className="self-center"
        />
      )}
      {visibleEntries.map(entry => (
        <ThreadBubble key={entry.id} {...entry} />
      ))}
      {queuedTexts.map(queued => (
        <QueuedTextBubble key={queued.id} fileId={fileId} queued={queued} />
      ))}
      {children}
    </ScrollView>
  );
}
