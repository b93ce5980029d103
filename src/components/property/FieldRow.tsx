import {Children, isValidElement, type ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';

const MIN_FIELD_WIDTH = 156;

/** Fields side by side; one under the other on a small screen or with large text. */
export function FieldRow({children}: {children: ReactNode}) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View key={field.key} className="shrink grow" style={{flexBasis}}>
            {field}
          </View>
        ))}
    </View>
  );
}
