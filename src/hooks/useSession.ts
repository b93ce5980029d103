import {useStore} from 'zustand';
import {useRuntime} from './useRuntime';

export function useSession() {
  const {store, signIn, signOut, setUser, deleteAccount} = useRuntime().session;
  const {user, hasExpired} = useStore(store);
  return {user, hasExpired, signIn, signOut, setUser, deleteAccount};
}
