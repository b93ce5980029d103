import type {Language} from '@heemfolio/contract';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {abortWhenStalled} from '../api/abortWhenStalled';
import type {Backend} from '../api/backend';
import type {Device} from '../device';
import {showLanguage} from '../i18n';
import {createQueryClient} from '../services/queryClient';
import {createRecords, type Records} from '../services/records';
import {openLanguageStore} from '../stores/language.store';
import {systemClock, type Clock} from '../utils/clock';
import {newId} from '../utils/newId';
import {onAbort} from '../utils/onAbort';
import {createSessionHolder} from './sessionHolder';

const DEVICE_TOKEN_KEY = 'deviceToken';

export interface RuntimeParts {
  backend: Backend;
  device: Device;
  clock?: Clock;
}

async function deviceTokenOf(records: Records, onError: (error: unknown) => void): Promise<string> {
  const stored = await records.read(DEVICE_TOKEN_KEY, z.string());
  if (stored) {
    return stored;
  }
  const token = newId();
  await records.write(DEVICE_TOKEN_KEY, token).catch(onError);
  return token;
}

/** The app without its screens: everything is built here, from the parts handed in. */
export async function createRuntime({device, clock = systemClock, ...parts}: RuntimeParts) {
  const onError = (error: unknown) => device.crashReports.record(error);
  const backend = abortWhenStalled(parts.backend, clock);
  const records = createRecords(device.storage);
  const [languages, deviceToken] = await Promise.all([
    openLanguageStore(records, device.locale),
    deviceTokenOf(records, onError),
  ]);
  const status = createStore(() => ({
    isOnline: true,
    language: languages.shownFor(undefined),
    failedSaves: 0,
  }));
  const publicQueries = createQueryClient();
  const session = createSessionHolder({
    backend,
    device,
    clock,
    records,
    deviceToken,
    onSaveFailed: () => status.setState(({failedSaves}) => ({failedSaves: failedSaves + 1})),
  });

  function applyLanguage(): void {
    const language = languages.shownFor(session.store.getState().user?.language);
    if (language !== status.getState().language) {
      status.setState({language});
      showLanguage(language);
    }
  }

  /** A choice that cannot be sent now is sent when the app next resumes. */
  async function sendLanguage(): Promise<void> {
    const language = languages.unsent();
    const api = session.store.getState().account?.api;
    const user =
      language && (await api?.call('changeAccount', {body: {language}}).catch(() => undefined));
    if (user && language === languages.unsent()) {
      await Promise.all([session.setUser(user), languages.settle()]).catch(onError);
    }
  }

  function resume(): void {
    applyLanguage();
    session.store.getState().account?.resume(status.getState().isOnline);
    void sendLanguage();
  }

  function setOnline(isOnline: boolean): void {
    status.setState({isOnline});
    resume();
  }

  /** iOS reports no network change to a suspended app, so an offline state may be out of date. */
  async function resumeFromBackground(): Promise<void> {
    resume();
    if (!status.getState().isOnline) {
      await backend.call('getHealth', {}).then(
        () => setOnline(true),
        () => undefined,
      );
    }
  }

  showLanguage(status.getState().language);
  languages.store.subscribe(applyLanguage);
  session.store.subscribe(({account}, before) => {
    applyLanguage();
    if (account && account !== before.account) {
      resume();
    } else if (!account && before.account && languages.unsent()) {
      // The next person on this phone keeps their own language.
      languages.settle().catch(onError);
    }
  });
  const stopWatching = device.network.watch(setOnline);
  await session.restore();

  return {
    backend,
    device,
    status,
    session,
    publicQueries,
    resume: resumeFromBackground,

    async setLanguage(language: Language): Promise<void> {
      await languages.pick(language).catch(onError);
      await sendLanguage();
    },

    /** Sends and collects what it can, until done or until the signal says that time is up. */
    async wake(signal: AbortSignal): Promise<void> {
      const timeout = new Promise<void>(resolve => onAbort(signal, resolve));
      const completion = resumeFromBackground().then(() =>
        session.store.getState().account?.catchUp(signal),
      );
      await Promise.race([completion, timeout]);
    },

    async stop(): Promise<void> {
      stopWatching();
      publicQueries.clear();
      await session.suspend();
      await records.settled();
    },
  };
}

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;
