import {Children, isValidElement, type ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {layout} from '../../theme/tokens';
import {Text} from '../ui/Text';

const MIN_ROW_WIDTH = 324;

interface FieldRowProps {
  /** A hint for the first field, too long for half of the width. */
  firstFieldHint?: string;
  children: ReactNode;
}

/** Fields side by side; one under the other on a small screen or with large text. */
export function FieldRow({firstFieldHint, children}: FieldRowProps) {
  const rowWidth = Math.min(useSafeAreaFrame().width, layout.contentWidth) - 2 * layout.gutter;
  const isStacked = rowWidth < MIN_ROW_WIDTH * useWindowDimensions().fontScale;
  const fields = Children.toArray(children).filter(isValidElement);
  const hint = firstFieldHint ? (
    <Text variant="caption" className="px-1 pt-1.5">
      {firstFieldHint}
    </Text>
  ) : null;

  return (
    <View>
      <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
        {fields.map((field, index) => (
          <View key={field.key} className={isStacked ? '' : 'flex-1'}>
            {field}
            {isStacked && index === 0 && hint}
          </View>
        ))}
      </View>
      {!isStacked && hint}
    </View>
  );
}
