import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../network';

export function createNetwork(): Network {
  // By default iOS asks a Google address every minute. Configuring drops listeners, so it comes first.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // An unknown state counts as online: trying a request costs less than holding the queue.
    watch: onChange => NetInfo.addEventListener(({isConnected}) => onChange(isConnected !== false)),
  };
}
