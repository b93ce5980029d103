import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {Chip} from './Chip';
import {ChipGrid} from './ChipGrid';
import {Field, type FieldProps} from './Field';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly {value: Value; label: string}[];
  value: Value | null;
  onChange(value: Value): void;
}

interface ChipChoiceProps<Value> extends ChoiceProps<Value> {
  options: readonly {value: Value; label: string; icon?: IconName; disabled?: boolean}[];
  /** Without it, the chips wrap and each row is stretched to the full width. */
  columnCount?: 2 | 4;
}

export function ChipChoice<Value>({
  options,
  value,
  onChange,
  columnCount,
  ...field
}: ChipChoiceProps<Value>) {
  const chips = options.map(({value: optionValue, ...chip}) => (
    <Chip
      key={chip.label}
      {...chip}
      role="radio"
      selected={optionValue === value}
      dense={columnCount !== undefined}
      className="grow"
      onPress={() => onChange(optionValue)}
    />
  ));
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        {columnCount ? (
          <ChipGrid columnCount={columnCount}>{chips}</ChipGrid>
        ) : (
          <View className="flex-row flex-wrap gap-2">{chips}</View>
        )}
      </View>
    </Field>
  );
}
