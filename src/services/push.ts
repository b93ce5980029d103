import {NOTIFICATIONS_PER_ANSWER, type PushNotification} from '@heemfolio/contract';
import type {TFunction} from 'i18next';
import {z} from 'zod';
import type {Backend} from '../api/backend';
import type {Notifier} from '../device/notifier';
import type {Clock} from '../utils/clock';
import {newId} from '../utils/newId';
import {onAbort} from '../utils/onAbort';
import {getRetryAfterMs} from './queue/retry';
import type {Records} from './records';

/** Under the minute after which proxies drop a silent request. */
const WAIT_SECONDS = 45;
const SHORTEST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 60_000;

const SHOWN_KEY = 'shown';
const ASKED_KEY = 'asked';

interface PushParts {
  api: Backend;
  notifier: Notifier;
  records: Records;
  clock: Clock;
  t: TFunction;
  deviceToken: string;
  onNews(fileIds: string[]): void;
  onError(error: unknown): void;
}

/** Collects this device's notifications from our own server, and shows each once. */
export async function openPush({
  api,
  notifier,
  records,
  clock,
  t,
  deviceToken,
  onNews,
  onError,
}: PushParts) {
  let shownIds = (await records.read(SHOWN_KEY, z.array(z.string()))) ?? [];
  const notifiedFailureIds = new Set<string>();
  let isRegistered = false;
  let permissionRequest: Promise<void> | undefined;
  let listening: AbortController | undefined;

  // The server repeats a notification whose acknowledgement was lost.
  async function showNew(notifications: PushNotification[]): Promise<void> {
    const unseen = notifications.filter(({id}) => !shownIds.includes(id));
    shownIds = [...shownIds, ...unseen.map(({id}) => id)].slice(-2 * NOTIFICATIONS_PER_ANSWER);
    await Promise.all([
      ...unseen.map(notification => notifier.show(notification, t('sending.channelName'))),
      records.write(SHOWN_KEY, shownIds),
    ]).catch(onError);
  }

  /** Tells whether there was anything to collect. */
  async function collect(signal: AbortSignal, wait = 0): Promise<boolean> {
    if (!isRegistered) {
      await api.call('registerDevice', {body: {token: deviceToken}}, {signal});
      isRegistered = true;
    }
    const {items} = await api.call('listNotifications', {query: {wait}}, {signal});
    if (items.length > 0) {
      onNews([...new Set(items.flatMap(({fileId}) => fileId ?? []))]);
      await showNew(items);
      await api.call('acknowledgeNotifications', {body: {ids: items.map(({id}) => id)}}, {signal});
    }
    return items.length > 0;
  }

  async function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
    const cleanUps: (() => void)[] = [];
    await new Promise<void>(resolve =>
      cleanUps.push(clock.after(milliseconds, resolve), onAbort(signal, resolve)),
    );
    cleanUps.forEach(cleanUp => cleanUp());
  }

  async function keepCollecting(signal: AbortSignal): Promise<void> {
    let backoff = SHORTEST_PAUSE_MS;
    while (!signal.aborted) {
      const askedAt = clock.now();
      try {
        // A server that is shutting down answers at once, with nothing.
        if (!(await collect(signal, WAIT_SECONDS)) && clock.now() - askedAt < SHORTEST_PAUSE_MS) {
          await pause(SHORTEST_PAUSE_MS, signal);
        }
        backoff = SHORTEST_PAUSE_MS;
      } catch (error) {
        await pause(Math.max(clock.jitter(backoff), getRetryAfterMs(error)), signal);
        backoff = Math.min(2 * backoff, LONGEST_PAUSE_MS);
      }
    }
  }

  async function requestPermissionUnlessAsked(): Promise<void> {
    if (!(await records.read(ASKED_KEY, z.boolean()))) {
      await notifier.requestPermission();
      await records.write(ASKED_KEY, true);
    }
  }

  return {
    collect,
    stop: () => listening?.abort(),

    /** Keeps a request open, in place of any earlier one, whose connection may have died unnoticed. */
    listen(): void {
      listening?.abort();
      listening = new AbortController();
      void keepCollecting(listening.signal);
    },

    /** A local notification, once per file: the queue may fail while the app is in the background. */
    async notifySendFailure(fileId: string): Promise<void> {
      if (notifiedFailureIds.has(fileId)) {
        return;
      }
      notifiedFailureIds.add(fileId);
      const notification = {
        id: newId(),
        kind: 'send_failed',
        fileId,
        title: t('sending.status.failed'),
        body: t('sending.hint.failed'),
        at: new Date(clock.now()).toISOString(),
      };
      await notifier.show(notification, t('sending.channelName')).catch(onError);
    },

    askPermissionOnce: () => (permissionRequest ??= requestPermissionUnlessAsked()),
  };
}
