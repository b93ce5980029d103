import {intercept} from '../../../src/api/backend';
import {createRuntime, type Runtime} from '../../../src/runtime/createRuntime';
import type {Clock} from '../../../src/utils/clock';
import {createFakeDevice, createPhoneState, type FakeDevice} from '../fakeDevice';
import {createFakeNetwork} from './fakeNetwork';
import {OWNER_EMAIL, createMemoryServer} from './memoryServer';
import {createVirtualClock} from './virtualClock';

const DISK_LATENCY_MS = 2;

/** Runs each method of `adapter` from a timer, so that a kill can fall between any two. */
function withDiskLatency<Adapter extends object>(adapter: Adapter, clock: Clock): Adapter {
  const methods = Object.entries(adapter).map(([name, method]) => [
    name,
    (...args: unknown[]) =>
      new Promise(resolve => clock.after(DISK_LATENCY_MS, () => resolve(method(...args)))),
  ]);
  return Object.fromEntries(methods);
}

/** The app's runtime on a fake phone, against the in-memory backend, in virtual time. */
export function createTestApp(random?: () => number) {
  const clock = createVirtualClock(random);
  const phone = createPhoneState();
  const server = createMemoryServer(createFakeDevice({}, phone).files);
  const network = createFakeNetwork(server.backend, clock);
  let currentProcess = {isAlive: false};

  const app = {
    clock,
    phone,
    server,
    network,
    device: undefined as unknown as FakeDevice,
    runtime: undefined as unknown as Runtime,
    waitFor: clock.advanceUntilSettled,

    get account() {
      return app.runtime.session.store.getState().account!;
    },

    /** Kills the running process: its timers, disk operations and responses never complete. */
    async launch(): Promise<void> {
      currentProcess.isAlive = false;
      const ownProcess = (currentProcess = {isAlive: true});
      const processClock: Clock = {
        ...clock,
        after: (delayMs, callback) =>
          clock.after(delayMs, () => void (ownProcess.isAlive && callback())),
      };
      const backend = intercept(network.backend, send =>
        send({}).finally(() => ownProcess.isAlive || new Promise(() => {})),
      );
      const device = createFakeDevice({}, phone);
      app.device = {
        ...device,
        files: withDiskLatency(device.files, processClock),
        secrets: withDiskLatency(device.secrets, processClock),
        storage: withDiskLatency(device.storage, processClock),
      };
      app.runtime = await app.waitFor(
        createRuntime({backend, device: app.device, clock: processClock}),
      );
    },

    async signIn(email = OWNER_EMAIL): Promise<void> {
      await app.waitFor(app.runtime.session.signIn(await server.createSession(email)));
    },

    signOut: () => app.waitFor(app.runtime.session.signOut()),

    setOnline(isOnline: boolean): void {
      network.isConnected = isOnline;
      app.device.setOnline(isOnline);
    },

    waitForEmptyQueue: () =>
      clock.advanceUntil(() => Object.keys(app.account.jobs.store.getState().jobs).length === 0),

    /** The storage keys and file paths that contain `text` in their name or stored value. */
    async findOnDisk(text: string): Promise<string[]> {
      await clock.advanceBy(1_000);
      const records = [...phone.storage].filter(entry => entry.join().includes(text));
      const paths = [...phone.files.keys()].filter(path => path.includes(text));
      return [...records.map(([key]) => key), ...paths];
    },
  };
  return app;
}

export type TestApp = ReturnType<typeof createTestApp>;

export async function startSignedInApp(email = OWNER_EMAIL): Promise<TestApp> {
  const app = createTestApp();
  await app.launch();
  await app.signIn(email);
  return app;
}
