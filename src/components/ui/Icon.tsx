import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {IconName} from '../../theme/icons';
import {colors, type ColorName} from '../../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, size = 22, color = 'navy'}: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
