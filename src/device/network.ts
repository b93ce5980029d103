import type {Unsubscribe} from './subscription';

export interface Network {
  /** Reports the present state soon after subscribing, then every change. */
  watch(onChange: (isOnline: boolean) => void): Unsubscribe;
}
