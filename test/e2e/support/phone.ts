import type {Browser, BrowserContextOptions, FileChooser, Locator} from '@playwright/test';
import type {Conditions} from '../../../dev/preview/conditions';
import type {Client} from '../../../dev/samples/client';

export interface PhoneOptions extends BrowserContextOptions {
  /** In force from the first launch. */
  conditions?: Partial<Conditions>;
}

export async function createPhone(
  browser: Browser,
  account: Client | null,
  {conditions = {}, ...options}: PhoneOptions,
) {
  const saved = {name: 'heemfolio-1', value: JSON.stringify({state: conditions, version: 0})};
  const context = await browser.newContext({
    reducedMotion: 'reduce',
    // Vite's preview server would otherwise gzip 7 MB for every context.
    extraHTTPHeaders: {'Accept-Encoding': 'identity'},
    storageState: {cookies: [], origins: [{origin: options.baseURL!, localStorage: [saved]}]},
    ...options,
  });
  const page = await context.newPage();
  const unusedSessions = account ? [account.session] : [];
  await page.exposeFunction('takeSession', () => unusedSessions.pop());

  const errors: string[] = [];
  const allowed: RegExp[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  /** A test can kill the app within milliseconds of its last input, which no user does. */
  const waitForWrites = () => page.waitForFunction(() => !window.phone?.hasPendingWrites());

  return {
    page,
    button: (name: string | RegExp) => page.getByRole('button', {name, exact: true}),
    field: (name: string | RegExp) => page.getByRole('textbox', {name, exact: true}),
    heading: (name: string | RegExp) => page.getByRole('heading', {name, exact: true}),
    tab: (name: string) => page.getByRole('tab', {name, exact: true}),
    radio: (name: string | RegExp) => page.getByRole('radio', {name, exact: true}),
    dialog: (name: string | RegExp) => page.getByRole('dialog', {name, exact: true}),
    text: (words: string | RegExp) => page.getByText(words).filter({visible: true}),

    async kill() {
      await waitForWrites();
      await page.goto('about:blank');
    },
    /** Opens the app; if it is running, kills it first. */
    async launch() {
      await waitForWrites();
      await page.goto('/preview/');
      await page.waitForFunction(() => window.phone);
    },
    set: (changes: Partial<Conditions>) =>
      page.evaluate(next => void window.phone.simulator.setState(next), changes),
    state: (): Promise<Conditions> => page.evaluate(() => window.phone.simulator.getState()),
    /** The paths of all files on the simulated disk. */
    listStoredFiles: () => page.evaluate(() => window.phone.listStoredFiles()),
    wake: () => page.evaluate(() => window.phone.wakeApp()),
    tapLatestNotification: () =>
      page.evaluate(() => {
        const {simulator, tapNotification} = window.phone;
        tapNotification(simulator.getState().shownNotifications.at(-1)!);
      }),

    /** Presses a control that opens the file picker or the gallery, and chooses the files. */
    async pick(control: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(files);
    },

    /** Chromium logs every 4xx and 5xx answer as an error, so a test that causes one names it. */
    allowError: (pattern: RegExp) => void allowed.push(pattern),
    unexpectedErrors: () => errors.filter(error => !allowed.some(pattern => pattern.test(error))),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
