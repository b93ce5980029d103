import {use, useState} from 'react';
import {useStore} from 'zustand';
import type {Runtime} from '../runtime/createRuntime';
import type {Account} from '../runtime/openAccount';
import {RuntimeContext} from '../runtime/RuntimeContext';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('This hook needs a RuntimeProvider above it.');
  }
  return runtime;
}

/** A screen or sheet that is still sliding away after a sign-out keeps its closed account. */
export function useAccount(): Account {
  const current = useStore(useRuntime().session.store, state => state.account);
  const [first] = useState(current);
  const account = current ?? first;
  if (!account) {
    throw new Error('This hook needs a signed-in account.');
  }
  return account;
}
