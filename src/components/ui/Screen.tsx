import type {ReactNode, Ref} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../theme/tokens';
import {PullToRefresh} from './PullToRefresh';

/** The centred column that headers, content and footers share, so that tablets stay readable. */
export const COLUMN = 'w-full max-w-content self-center px-gutter';

/** The same column, as a list's `contentContainerStyle`. */
export const listColumn = {
  flexGrow: 1,
  width: '100%',
  maxWidth: layout.contentWidth,
  alignSelf: 'center',
  gap: 14,
  paddingHorizontal: layout.gutter,
  paddingTop: 6,
  paddingBottom: 32,
} as const;

/** A whole page. `underStatusBar` is for one that starts with a picture. */
export function Screen({
  underStatusBar = false,
  children,
}: {
  underStatusBar?: boolean;
  children: ReactNode;
}) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{paddingTop: underStatusBar ? 0 : top, paddingLeft: left, paddingRight: right}}>
      {children}
    </View>
  );
}

interface ScreenScrollProps {
  ref?: Ref<ScrollView>;
  refresh?: {refreshing: boolean; onRefresh(): void};
  children: ReactNode;
}

export function ScreenScroll({ref, refresh, children}: ScreenScrollProps) {
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      // The iOS number pads have no Return key.
      keyboardDismissMode={Platform.select({ios: 'interactive'})}
      refreshControl={refresh && <PullToRefresh {...refresh} />}
      contentContainerStyle={[listColumn, {paddingBottom: listColumn.paddingBottom + bottom}]}>
      {children}
    </ScrollView>
  );
}

export function StickyFooter({children}: {children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-white"
      style={{
        paddingTop: layout.footerPadding,
        paddingBottom: Math.max(bottom, layout.footerPadding),
      }}>
      <View className={`${COLUMN} flex-row gap-3`}>{children}</View>
    </View>
  );
}
