import type {ReactNode} from 'react';
import {View} from 'react-native';
import {shadows} from '../../theme/tokens';
import {Text} from './Text';

interface CardProps {
  title?: string;
  /** Shown at the end of the title's line. */
  action?: ReactNode;
  /** For a list of rows, which bring their own spacing. */
  rows?: boolean;
  children: ReactNode;
}

export function Card({title, action, rows = false, children}: CardProps) {
  return (
    <View
      className={`rounded-card bg-white px-[18px] ${rows ? 'py-1.5' : 'gap-3 py-[18px]'}`}
      style={{boxShadow: shadows.card}}>
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-3 ${rows ? 'pt-0.5' : ''}`}>
          <Text role="heading" variant="heading" className={`shrink ${rows ? 'py-2.5' : ''}`}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
