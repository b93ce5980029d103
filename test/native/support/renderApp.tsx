import type {Role} from '@heemfolio/contract';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen, waitFor, within} from '@testing-library/react-native';
import {App} from '../../../App';
import type {WizardStep} from '../../../src/types/draft.types';
import {createFakeDevice} from '../../app/fakeDevice';
import {backend, seedDevice} from './appFixtures';
import {flushPromises} from './nativeModules';

/** The elements to which React Navigation passes `route` and `navigation`. */
function findRouteElements() {
  return screen.UNSAFE_root.findAll(({props}) => props.route && props.navigation?.getState);
}

/** The routes of every mounted navigator. */
export function getDeclaredRouteNames(): Set<string> {
  return new Set(findRouteElements().flatMap(({props}) => props.navigation.getState().routeNames));
}

/** Strings rendered outside a `<Text>`, which browsers display and React Native rejects. */
export function findUnwrappedStrings(tree: any = screen.toJSON()): string[] {
  if (typeof tree === 'string') {
    return [tree];
  }
  if (Array.isArray(tree)) {
    return tree.flatMap(child => findUnwrappedStrings(child));
  }
  return tree.type === 'Text' ? [] : findUnwrappedStrings(tree.children ?? []);
}

async function waitForQueries(): Promise<void> {
  const {client} = screen.UNSAFE_getByType(QueryClientProvider).props;
  // Rendering one query's result can start the next, as a file does for its photos.
  do {
    await act(() => new Promise(resolve => setTimeout(resolve)));
    await act(flushPromises);
  } while (client.isFetching() > 0);
}

/** Mounts `<App>` with a fake device, signed in as `role` when one is given. */
export async function renderApp(role?: Role, step: WizardStep = 'reason') {
  const device = createFakeDevice();
  const draftId = role && (await seedDevice(device, role, step));
  render(<App backend={backend} device={device} />);
  await waitFor(() => expect(findRouteElements().length + device.state.crashes.length).not.toBe(0));
  expect(device.state.crashes).toEqual([]);
  await waitForQueries();
  return {device, draftId};
}

/** Navigates to `routeName`, waits for its data and returns queries scoped to that screen. */
export async function openRoute(routeName: string, params?: object) {
  const navigation = findRouteElements()
    .map(({props}) => props.navigation)
    .find(candidate => candidate.getState().routeNames.includes(routeName));
  await act(async () => navigation.navigate(routeName, params));
  await waitForQueries();
  return within(findRouteElements().findLast(({props}) => props.route.name === routeName)!);
}
