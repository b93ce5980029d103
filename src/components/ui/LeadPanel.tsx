import type {ReactNode} from 'react';
import {View} from 'react-native';
import {NavyPanel} from './NavyPanel';
import {Text} from './Text';

/** For a button among a panel's `actions`: they share a line where they fit. */
export const PANEL_ACTION = {size: 'small', className: 'max-w-full grow'} as const;

interface LeadPanelProps {
  overline: string;
  title: string;
  message: string;
  /** Shown between `message` and `actions`. */
  status?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The one thing that matters now in a file. */
export function LeadPanel({overline, title, message, status, actions, children}: LeadPanelProps) {
  return (
    <NavyPanel>
      <Text variant="overline" color="gold-light">
        {overline}
      </Text>
      <View className="gap-1">
        <Text role="heading" variant="title" color="white">
          {title}
        </Text>
        <Text color="sky">{message}</Text>
      </View>
      {status}
      {actions ? <View className="mt-1.5 flex-row flex-wrap gap-2">{actions}</View> : null}
      {children}
    </NavyPanel>
  );
}
