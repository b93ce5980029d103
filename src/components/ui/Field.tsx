import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Shown at the end of the label's line, such as a character count. */
  aside?: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel = false,
  aside,
  hint,
  error,
  className = '',
  children,
}: FieldProps & {children: ReactNode}) {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <View className="flex-row justify-between gap-3 px-1">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {aside ? (
            <Text variant="label" color="muted">
              {aside}
            </Text>
          ) : null}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="error" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
