import {useWindowDimensions, type PressableProps} from 'react-native';
import type {IconName} from '../../theme/icons';
import {shadows} from '../../theme/tokens';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const MIN_TILE_WIDTH = 130;

interface TileProps extends Pick<PressableProps, 'role' | 'aria-label' | 'onPress'> {
  icon: IconName;
  label: string;
  selected?: boolean;
}

/** Takes half of a wrapping row, or all of it at large text sizes so that no word is broken. */
export function Tile({icon, label, selected, ...pressable}: TileProps) {
  const minWidth = MIN_TILE_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <Touchable
      {...pressable}
      aria-checked={selected}
      className={`grow basis-[40%] gap-2 rounded-row border-2 bg-white p-3 ${selected ? 'border-navy' : 'border-white'}`}
      style={{minWidth, boxShadow: shadows.card}}>
      <IconDisc icon={icon} tone={selected ? 'navy' : 'success'} />
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}
