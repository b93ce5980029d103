import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {listColumn} from '../ui/Screen';
import {Text} from '../ui/Text';

export interface ThreadEntry {
  id: string;
  author: string;
  text: string;
  at: string;
  isOwnSide: boolean;
}

/** Oldest first, kept scrolled to the newest. */
export function ThreadEntries({entries, children}: {entries: ThreadEntry[]; children: ReactNode}) {
  const format = useFormat();
  const scroll = useRef<ScrollView>(null);
  const showNewest = () => scroll.current?.scrollToEnd({animated: false});
  return (
    <ScrollView
      ref={scroll}
      contentContainerStyle={listColumn}
      onLayout={showNewest}
      onContentSizeChange={showNewest}>
      {entries.map(({id, author, text, at, isOwnSide}) => (
        <View
          key={id}
          accessible
          className={`max-w-[86%] gap-1 rounded-row px-4 py-3 ${isOwnSide ? 'self-end rounded-br-md bg-navy' : 'self-start rounded-bl-md bg-panel'}`}>
          <Text selectable color={isOwnSide ? 'white' : 'ink'}>
            {text}
          </Text>
          <Text variant="caption" color={isOwnSide ? 'sky' : 'muted'}>
            {format.facts(author, format.recent(at))}
          </Text>
        </View>
      ))}
      {children}
    </ScrollView>
  );
}
