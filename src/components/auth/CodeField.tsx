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
  const restingClasses = error ? 'border-error bg-error-wash' : 'border-transparent bg-field';
  return (
    <Field label={t('auth.code.label')} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: LIMITS.codeDigits}, (_, index) => (
            <View
              key={index}
              className={`min-h-[62px] flex-1 items-center justify-center rounded-thumb border-2 ${isFocused && index === value.length ? 'border-navy bg-white' : restingClasses}`}>
              <Text variant="display">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('auth.code.label')}
          accessibilityHint={error}
          className="absolute inset-0 text-transparent opacity-[0.02]"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={text => onChange(parseCodeInput(value, text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
}

/** A whole pasted code, or any input after a full one, replaces `previousCode`. */
function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const startsNewCode = appendedDigits !== '' && digits.length > LIMITS.codeDigits;
  return (startsNewCode ? appendedDigits : digits).slice(0, LIMITS.codeDigits);
}
