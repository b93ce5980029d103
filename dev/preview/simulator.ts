import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import {INITIAL_CONDITIONS, type Conditions} from './conditions';

/** `?phone=2` is another phone, with storage of its own, in the same browser. */
export const phoneName = `heemfolio-${new URLSearchParams(location.search).get('phone') ?? 1}`;

/** The panel and the tests write it, the stand-ins obey it, and it outlives a reload. */
export const simulator = createStore<Conditions>()(
  persist(() => INITIAL_CONDITIONS, {name: phoneName}),
);
