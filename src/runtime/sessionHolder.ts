import {Refusal, type Session, type User} from '@heemfolio/contract';
import {createStore} from 'zustand/vanilla';
import {authorize} from '../api/authorize';
import type {Backend} from '../api/backend';
import type {Device} from '../device';
import type {Records} from '../services/records';
import {createShelf} from '../services/shelf';
import {readSession, storeSession} from '../services/storedSession';
import type {Clock} from '../utils/clock';
import {takeTurns} from '../utils/takeTurns';
import {openAccount, type Account} from './openAccount';

interface SessionParts {
  backend: Backend;
  device: Device;
  clock: Clock;
  records: Records;
  deviceToken: string;
  onSaveFailed(): void;
}

interface SessionState {
  user: User | null;
  account: Account | null;
  /** The server ended the last sign-in; the user did not. */
  hasExpired: boolean;
}

/** Holds the one sign-in, in memory and in the keychain, and opens and closes its account. */
export function createSessionHolder({records, ...parts}: SessionParts) {
  const {backend, device, clock} = parts;
  const onError = (error: unknown) => device.crashReports.record(error);
  const ownShelves = createShelf(records, device.files, 'accounts');
  const caches = createShelf(records, device.files, 'cache');
  const store = createStore<SessionState>(() => ({user: null, account: null, hasExpired: false}));
  const inTurn = takeTurns();
  const inKeychain = takeTurns();
  let current: {session: Session; close(): Promise<void>} | undefined;

  const saveSecret = () =>
    inKeychain(() =>
      current ? storeSession(device.secrets, current.session) : device.secrets.clear(),
    ).catch(onError);

  async function change(changes: Partial<Session>): Promise<void> {
    if (current && changes.user?.id === current.session.user.id) {
      const hasNewRole = changes.user.role !== current.session.user.role;
      current.session = {...current.session, ...changes};
      if (hasNewRole) {
        // What was cached for the old role must go.
        void signIn(current.session);
      } else {
        store.setState({user: changes.user});
      }
      await saveSecret();
    }
  }

  async function open(session: Session): Promise<void> {
    const {user} = session;
    const {api, revoke} = authorize({
      backend,
      clock,
      session,
      onRenewed: change,
      onEnded: () => void inTurn(() => expireSession(api)),
    });
    const account = await openAccount({
      ...parts,
      api,
      own: ownShelves.within(user.id),
      cache: caches.within(user.id),
      user: () => current?.session.user ?? user,
    });
    current = {
      session,
      close() {
        revoke();
        return account.close();
      },
    };
    store.setState({user, account, hasExpired: false});
  }

  async function leave({hasExpired}: {hasExpired: boolean}): Promise<void> {
    const closed = current?.close();
    current = undefined;
    store.setState({user: null, account: null, hasExpired});
    await Promise.all([closed, saveSecret()]);
    await Promise.all([caches.clear(), device.notifier.dismissAll()]).catch(onError);
  }

  /** Does nothing if another sign-in replaced `api`'s while this call was queued. */
  async function expireSession(api: Backend): Promise<void> {
    if (store.getState().account?.api === api) {
      await leave({hasExpired: true});
    }
  }

  const signIn = (session: Session): Promise<void> =>
    inTurn(async () => {
      if (current) {
        await leave({hasExpired: false});
      }
      await open(session);
      await saveSecret();
      if (session.user.role === 'expert') {
        store.getState().account?.askForNotifications();
      }
    });

  return {
    store,
    signIn,
    setUser: (user: User) => change({user}),

    restore: () =>
      inTurn(async () => {
        const session = await readSession(device.secrets);
        // Without a sign-in, this finishes a sign-out that was cut short.
        await (session ? open(session) : caches.clear());
      }).catch(onError),

    /** Works offline, except that signing out everywhere rejects when the server cannot be told. */
    async signOut({everywhere = false} = {}): Promise<void> {
      if (current) {
        const told = backend.call('signOut', {
          body: {refreshToken: current.session.refreshToken, everywhere},
        });
        await (everywhere ? told : void told.catch(() => undefined));
        await inTurn(() => leave({hasExpired: false}));
      }
    },

    /**
     * Deletes the account on the server, then its drafts, queue and calendar events. Other requests
     * get a 401 before this response arrives; holding the turn keeps that expiry from running first.
     */
    deleteAccount: () =>
      inTurn(async () => {
        const {account} = store.getState();
        if (!account) {
          throw new Refusal('session_ended');
        }
        await account.api.call('deleteAccount', {});
        await leave({hasExpired: false});
        await account.calendar.removeAll().catch(onError);
        await account.own.clear();
      }),

    /** Ends all work and stays signed in. */
    suspend: () => inTurn(async () => current?.close()),
  };
}
