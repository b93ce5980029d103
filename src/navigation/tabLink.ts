import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ExpertTabRoutes, OwnerTabRoutes} from './types';

export function tabLink(
  {state, navigation}: BottomTabBarProps,
  name: keyof OwnerTabRoutes | keyof ExpertTabRoutes,
) {
  return {
    isActive: state.routes[state.index]?.name === name,
    onPress: () => navigation.navigate(name),
  };
}
