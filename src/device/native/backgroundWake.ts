import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundWake} from '../backgroundWake';

type Work = Parameters<BackgroundWake['onWake']>[0];

const INTERVAL_MINUTES = 15;
/** iOS grants about 30 seconds, and Android's headless task stops its timers after as many. */
const TIME_ALLOWED_MS = 25_000;

const running = new Map<string, () => void>();

async function run(taskId: string, work: Work): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(end, TIME_ALLOWED_MS);

  function end() {
    if (!controller.signal.aborted) {
      clearTimeout(timer);
      running.delete(taskId);
      controller.abort();
      BackgroundFetch.finish(taskId);
    }
  }

  running.set(taskId, end);
  try {
    await work(controller.signal);
  } finally {
    end();
  }
}

function expire(taskId: string): void {
  (running.get(taskId) ?? (() => BackgroundFetch.finish(taskId)))();
}

export const backgroundWake: BackgroundWake = {
  async onWake(work) {
    const schedule = {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    };
    // iOS rejects when Background App Refresh is off. The app then works only while it is open.
    await BackgroundFetch.configure(schedule, taskId => run(taskId, work), expire).catch(() => {});
  },
};

/** Runs `work` when the system launches the closed app, with no screen mounted. */
export function onWakeWhileClosed(work: Work): void {
  if (Platform.OS === 'ios') {
    void backgroundWake.onWake(work);
    return;
  }
  // Configuring here as well would reschedule, and so stop, the very job that launched the app.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? expire(taskId) : run(taskId, work),
  );
}
