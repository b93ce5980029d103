import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../theme/tokens';

/** Shrinks `children` to the space above the keyboard, which covers their bottom safe-area padding. */
export function KeyboardAvoider({className, children}: {className: string; children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.min(layout.footerPadding - bottom, 0)}
      className={`flex-1 ${className}`}>
      {children}
    </KeyboardAvoidingView>
  );
}
