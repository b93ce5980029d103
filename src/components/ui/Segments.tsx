import {View} from 'react-native';
import {shadows} from '../../theme/tokens';
import type {ChoiceProps} from './ChipChoice';
import {Field} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One choice among two or three, on a track. */
export function Segments<Value>({options, value, onChange, ...field}: ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap rounded-[26px] bg-panel p-1">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-[44px] grow items-center justify-center rounded-full px-3 ${isSelected ? 'bg-white' : ''}`}
              style={isSelected ? {boxShadow: shadows.card} : undefined}>
              <Text variant="label" color={isSelected ? 'navy-deep' : 'secondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
