import {useStore} from 'zustand';
import type {Backend} from '../api/backend';
import {useRuntime} from './useRuntime';

/** The backend, with the account's token once signed in. */
export function useApi(): Backend {
  const {session, backend} = useRuntime();
  return useStore(session.store, ({account}) => account?.api ?? backend);
}
