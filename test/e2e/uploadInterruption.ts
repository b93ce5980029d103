import type {Phone} from './support';

interface InterceptionOptions {
  /** At `Response` the server has stored the upload, and only its acknowledgement is withheld. */
  requestStage: 'Request' | 'Response';
  /** The number of uploads that complete before the others are paused. */
  completedCount?: number;
}

/** Pauses uploads in Chromium's network stack. `reload` waits for one, then kills the app. */
export async function interceptUploads(
  phone: Phone,
  {requestStage, completedCount = 0}: InterceptionOptions,
) {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  let uploadCount = 0;
  const firstPause = new Promise<void>(resolve =>
    devTools.on('Fetch.requestPaused', ({requestId}) =>
      ++uploadCount > completedCount
        ? resolve()
        : void devTools.send('Fetch.continueRequest', {requestId}),
    ),
  );
  await devTools.send('Fetch.enable', {patterns: [{urlPattern: '*/media', requestStage}]});

  return {
    async reload() {
      await firstPause;
      await phone.kill();
      await devTools.detach();
      await phone.launch();
    },
  };
}
