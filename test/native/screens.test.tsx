import './support/screenLibraries';
import {execFileSync} from 'node:child_process';
import type {Role} from '@heemfolio/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Image, Platform, StyleSheet} from 'react-native';
import {getWarnings, registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {ErrorState} from '../../src/components/ui/ErrorState';
import {Sheet} from '../../src/components/ui/Sheet';
import {Skeleton} from '../../src/components/ui/Skeleton';
import {WizardHeader} from '../../src/components/wizard/WizardHeader';
import {fonts} from '../../src/theme/tokens';
import {WIZARD_STEPS} from '../../src/types/draft.types';
import {document, fileId, localPdf, room, seedBackend} from './support/appFixtures';
import {isIos} from './support/nativeModules';
import {
  findUnwrappedStrings,
  getDeclaredRouteNames,
  openRoute,
  renderApp,
} from './support/renderApp';

const SIGNED_IN_ROUTES = {
  Account: {},
  Details: {},
  Passkeys: {},
  Privacy: {},
  Pdf: {title: 'Deed', source: {kind: 'local', path: localPdf.path}, saveAs: 'Deed.pdf'},
  Thread: {fileId},
};

/** Route parameters by route name. Every route also receives the seeded draft's `draftId`. */
const NAVIGATORS: {role?: Role; routes: Record<string, object>}[] = [
  {
    role: undefined,
    routes: {SignIn: {}, SignInCode: {email: 'owner@example.com', isFallback: true}, Privacy: {}},
  },
  {
    role: 'owner',
    routes: {
      ...SIGNED_IN_ROUTES,
      OwnerTabs: {},
      MyFiles: {},
      AccountTab: {},
      FileDetail: {fileId},
      SentFile: {fileId},
      Wizard: {},
      RoomCamera: {roomId: room.id},
    },
  },
  {
    role: 'expert',
    routes: {
      ...SIGNED_IN_ROUTES,
      ExpertTabs: {},
      Inbox: {},
      Calendar: {},
      ExpertFile: {fileId},
      DocumentReview: {fileId, documentId: document.id},
      BookVisit: {fileId},
      ReportPreview: {fileId, pdf: localPdf},
      PrivateNotes: {fileId},
    },
  },
];

/** The stylesheet that NativeWind's Metro plugin would generate for this platform. */
const stylesheet = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css', '--no-autoprefixer'],
  {env: {...process.env, NATIVEWIND_OS: Platform.OS}, encoding: 'utf8', stdio: 'pipe'},
);
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

/** Omits `act` warnings, which the timers of FlatList and the tab navigator cause at random. */
function getLoggedErrors() {
  return consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
}

function expectLoadedScreen(route: Awaited<ReturnType<typeof openRoute>>) {
  expect(route.queryAllByRole('heading').length).toBeGreaterThan(0);
  expect(route.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
  expect(route.UNSAFE_queryAllByType(ErrorState).map(({props}) => props.error)).toEqual([]);
  expect(findUnwrappedStrings()).toEqual([]);
  // NativeWind records here each rendered class that has no native equivalent.
  expect(Object.fromEntries(getWarnings())).toEqual({});
}

beforeAll(async () => {
  setupAllComponents();
  await seedBackend();
});
beforeEach(() => registerCSS(stylesheet, {inlineRem: 16}));
afterEach(() => expect(getLoggedErrors()).toEqual([]));

describe.each(NAVIGATORS)('with role $role', ({role, routes}) => {
  it('declares exactly the routes that are tested', async () => {
    await renderApp(role);
    expect(getDeclaredRouteNames()).toEqual(new Set(Object.keys(routes)));
  });

  it.each(Object.keys(routes))('mounts %s', async routeName => {
    const {device, draftId} = await renderApp(role);
    expectLoadedScreen(await openRoute(routeName, {...routes[routeName], draftId}));
    expect(device.state.crashes).toEqual([]);
  });
});

it.each(WIZARD_STEPS)('mounts the %s step of the wizard', async step => {
  const {device, draftId} = await renderApp('owner', step);
  const wizard = await openRoute('Wizard', {draftId});

  expect(wizard.UNSAFE_getByType(WizardHeader).props.step).toBe(step);
  expectLoadedScreen(wizard);
  expect(device.state.crashes).toEqual([]);
});

it('sets heading weights by font family, because Android ignores fontWeight for font assets', async () => {
  await renderApp();
  const style = StyleSheet.flatten(screen.getAllByRole('heading')[0].props.style);

  expect(style.fontFamily).toBe(fonts.heading);
  expect(style).not.toHaveProperty('fontWeight');
});

it.each([
  ['owner', 'SentFile'],
  ['expert', 'ExpertFile'],
] as const)(
  'shows the %s server photos from local files, because Image bypasses pinning',
  async (role, routeName) => {
    await renderApp(role);
    const route = await openRoute(routeName, {fileId});
    const protocols = route
      .UNSAFE_getAllByType(Image)
      .map(({props}) => new URL(props.source.uri).protocol);

    expect(new Set(protocols)).toEqual(new Set(['file:']));
  },
);

if (!isIos) {
  describe('the hardware back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    const getWizardHeader = () => screen.UNSAFE_getByType(WizardHeader);

    beforeEach(async () => {
      const {draftId} = await renderApp('owner', 'property');
      await openRoute('Wizard', {draftId});
    });

    it('returns to the previous wizard step', async () => {
      await pressBack();
      expect(getWizardHeader().props.step).toBe('reason');
    });

    it('closes an open sheet and keeps the wizard step', async () => {
      fireEvent(getWizardHeader(), 'delete');
      expect(screen.UNSAFE_queryAllByType(Sheet).length).toBe(1);

      await pressBack();
      expect(screen.UNSAFE_queryAllByType(Sheet).length).toBe(0);
      expect(getWizardHeader().props.step).toBe('property');
    });
  });
}
