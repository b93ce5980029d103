import {LIMITS} from '@heemfolio/contract';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Field} from '../ui/Field';
import {Text} from '../ui/Text';

interface CodeFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange(digits: string): void;
  onSubmit(): void;
}

/** One nearly invisible input lies over the boxes, so that paste, autofill and screen readers work. */
export function CodeField({ref, value, error, onChange, onSubmit}: CodeFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const restingLook = error ? 'border-error bg-error-wash' : 'border-transparent bg-field';
  return (
    <Field label={t('auth.code.label')} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: LIMITS.codeDigits}, (_, place) => (
            <View
              key={place}
              className={`min-h-[62px] flex-1 items-center justify-center rounded-thumb border-2 ${isFocused && place === value.length ? 'border-navy bg-white' : restingLook}`}>
              <Text variant="display">{value[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('auth.code.label')}
          className="absolute inset-0 text-transparent opacity-[0.02]"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={text => onChange(digitsAfterTyping(value, text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
}

/** Typing or pasting after a full code starts a new one. */
function digitsAfterTyping(before: string, text: string): string {
  const isAppended = before.length === LIMITS.codeDigits && text.startsWith(before);
  const typed = isAppended ? text.slice(before.length) : text;
  return typed.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
}
