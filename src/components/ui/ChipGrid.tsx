import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

interface ChipGridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactElement[];
}

/** Two equal columns. A chip that is wider than its column gets a full row. */
export function ChipGrid({children, ...accessibilityProps}: ChipGridProps) {
  return (
    <View {...accessibilityProps} className="-m-1 flex-row flex-wrap">
      {children.map(chip => (
        <View key={chip.key} className="min-w-[50%] max-w-full grow p-1">
          {chip}
        </View>
      ))}
    </View>
  );
}
