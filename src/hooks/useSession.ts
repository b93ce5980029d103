import {useStore} from 'zustand';
import {useRuntime} from './useRuntime';

export function useSession() {
  const {store, signIn, signOut, setUser, forgetAccount} = useRuntime().session;
  const {user, hasExpired} = useStore(store);
  return {user, hasExpired, signIn, signOut, setUser, forgetAccount};
}
