import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {IconName} from '../../theme/icons';
import {shadows} from '../../theme/tokens';
import {Icon} from '../ui/Icon';
import {IconDisc} from '../ui/IconDisc';
import {FIXED_TEXT_MAX_SCALE, Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const ITEM = 'flex-1 items-center gap-0.5 px-1';
// iOS maps the `tab` role to no trait, so VoiceOver would read a tab as static text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Hidden while the keyboard is open, because it would take the space of the search results. */
export function TabBar({children}: {children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      className="rounded-t-[20px] bg-white pt-2"
      style={{paddingBottom: Math.max(bottom, 12), boxShadow: shadows.bar}}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {children}
      </View>
    </View>
  );
}

function TabLabel({label, isActive}: {label: string; isActive: boolean}) {
  return (
    <Text
      variant="badge"
      color={isActive ? 'navy' : 'muted'}
      maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      className="text-center">
      {label}
    </Text>
  );
}

interface TabProps {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  onPress(): void;
}

export function Tab({label, icon, activeIcon, isActive, onPress}: TabProps) {
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className={ITEM}>
      <View className="h-11 justify-center">
        {isActive ? <IconDisc icon={activeIcon} tone="navy" /> : <Icon name={icon} size={24} />}
      </View>
      <TabLabel label={label} isActive={isActive} />
    </Touchable>
  );
}

export function RaisedTab({label, onPress}: Pick<TabProps, 'label' | 'onPress'>) {
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={false}
      onPress={onPress}
      className={`${ITEM} -mt-[22px]`}>
      <View
        className="mb-2.5 h-14 w-14 items-center justify-center rounded-full border-4 border-gold bg-white"
        style={{boxShadow: shadows.raised}}>
        <Icon name="plus" size={28} />
      </View>
      <TabLabel label={label} isActive={false} />
    </Touchable>
  );
}
