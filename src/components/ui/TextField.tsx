import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** With `multiline`: starts one line high, grows to a maximum height, then scrolls. */
  compact?: boolean;
}

export function TextField({
  label,
  hideLabel,
  aside,
  hint,
  error,
  className,
  icon,
  leading,
  trailing,
  compact = false,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const multilineClasses = compact ? 'max-h-[180px] min-h-[50px] py-3' : 'min-h-[88px] py-3';
  const focusClasses = isFocused ? 'border-navy bg-white' : 'border-transparent bg-field';
  return (
    <Field {...{label, hideLabel, aside, hint, error, className}}>
      <View
        className={`flex-row items-center gap-2 border-2 ${input.multiline ? 'rounded-card' : 'rounded-[27px]'} ${leading ? 'pl-1' : 'pl-4'} ${trailing ? 'pr-1' : 'pr-4'} ${error ? 'border-error bg-error-wash' : focusClasses}`}>
        {icon && <Icon name={icon} color="muted" />}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          // iOS moves a focused multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={input.multiline ? compact : undefined}
          placeholderTextColor={colors.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 font-body text-[16px] text-ink ${input.multiline ? multilineClasses : 'min-h-[50px]'}`}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}
