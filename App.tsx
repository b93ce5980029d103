import './src/theme/global.css';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, initialWindowMetrics} from 'react-native-safe-area-context';
import type {Backend} from './src/api/backend';
import {ErrorBoundary} from './src/components/ui/ErrorBoundary';
import {KeyboardAvoider} from './src/components/ui/KeyboardAvoider';
import {Toasts} from './src/components/ui/Toasts';
import type {Device} from './src/device';
import {RootNavigator} from './src/navigation/RootNavigator';
import {RuntimeProvider} from './src/runtime/RuntimeProvider';

export function App({backend, device}: {backend: Backend; device: Device}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <KeyboardAvoider className="bg-page">
          <ErrorBoundary onError={error => device.crashReports.record(error)}>
            <RuntimeProvider backend={backend} device={device}>
              <RootNavigator />
            </RuntimeProvider>
          </ErrorBoundary>
        </KeyboardAvoider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
