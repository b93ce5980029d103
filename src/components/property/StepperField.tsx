import {parseWholeNumber} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../ui/IconButton';
import {TextField, type TextFieldProps} from '../ui/TextField';

const NUMBER_LENGTH = 4;

interface StepperFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
  range: {min: number; max: number};
}

/** A whole number, typed or stepped. Stepping also reaches the minus sign that keypads lack. */
export function StepperField({range, ...field}: StepperFieldProps) {
  const {t} = useTranslation();
  const count = parseWholeNumber(field.value);

  function stepButton(icon: 'minus' | 'plus', step: number) {
    const stepped = Math.min(range.max, Math.max(range.min, (count ?? 0) + step));
    return (
      <IconButton
        icon={icon}
        tone="bare"
        label={t(`property.step.${icon}`, {label: field.label})}
        disabled={stepped === count}
        onPress={() => field.onChangeText(String(stepped))}
      />
    );
  }

  return (
    <TextField
      {...field}
      inputMode="numeric"
      maxLength={NUMBER_LENGTH}
      style={{textAlign: 'center'}}
      leading={stepButton('minus', -1)}
      trailing={stepButton('plus', 1)}
    />
  );
}
