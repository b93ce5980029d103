import {View} from 'react-native';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly {value: Value; label: string}[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among wrapping chips. */
export function ChipChoice<Value>({options, value, onChange, ...field}: ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
