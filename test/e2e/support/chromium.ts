import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {SetupProblem} from '../../../dev/server/setupProblem';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // These start a renderer for every context, which costs about a second of CPU time.
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries that affect the tests.
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function chromiumOptions() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PROGRAMS.flatMap(program => PATH.split(delimiter).map(folder => join(folder, program)));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new SetupProblem(
      `Chromium is not ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on the PATH'}. Install it, or set CHROMIUM_PATH to its program.`,
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
