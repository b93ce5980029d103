import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';

/** In a narrower window, or with larger text, "Appartement" does not fit in half of the width. */
const MIN_FULL_GRID_WIDTH = 270;

interface ChipGridProps {
  /** Halved when the text is large for the window. */
  columnCount: 2 | 4;
  children: ReactElement[];
}

/** Equal columns of `dense` chips. */
export function ChipGrid({columnCount, children}: ChipGridProps) {
  const {width, fontScale} = useWindowDimensions();
  const cellsPerRow = width / fontScale < MIN_FULL_GRID_WIDTH ? columnCount / 2 : columnCount;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {children.map(chip => (
        <View key={chip.key} className="flex-row p-1" style={{width: `${100 / cellsPerRow}%`}}>
          {chip}
        </View>
      ))}
    </View>
  );
}
