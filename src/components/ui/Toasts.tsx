import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {shadows} from '../../theme/tokens';
import {Icon} from './Icon';
import {COLUMN} from './Screen';
import {Text} from './Text';

const ICONS = {success: 'check-circle', error: 'alert-circle', info: 'information'} as const;

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  return (
    isVisible && (
      <View className={`${COLUMN} pointer-events-none`}>
        <View
          role="alert"
          className="flex-row items-center gap-3 rounded-row border-2 border-white bg-navy-deep px-4 py-3.5"
          style={{boxShadow: shadows.raised}}>
          <Icon
            name={ICONS[type as keyof typeof ICONS]}
            color={type === 'error' ? 'gold-light' : 'sky'}
          />
          <Text variant="strong" color="white" className="flex-1">
            {text1}
          </Text>
        </View>
      </View>
    )
  );
}

const CONFIG: ToastConfig = {success: renderToast, error: renderToast, info: renderToast};

// The library animates with `Animated`, which ignores the system's reduced-motion setting.
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function Toasts() {
  const {top} = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={CONFIG} topOffset={top + 76} animationConfig={animationConfig} />;
}
