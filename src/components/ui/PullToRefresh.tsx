import {RefreshControl, type RefreshControlProps} from 'react-native';
import {colors} from '../../theme/tokens';

/** Forwards every prop, because ScrollView injects `children` and `style` on Android. */
export function PullToRefresh(props: RefreshControlProps) {
  return <RefreshControl tintColor={colors.navy} colors={[colors.navy]} {...props} />;
}
