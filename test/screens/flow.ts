import type {CallName} from '@heemfolio/contract';
import type {Locator} from '@playwright/test';
import type {Fixtures, Phone} from '../e2e/support';

/** Reports that the app shows the state `name` once `landmark` is visible. */
export type VisitState = (name: string, landmark: Locator) => Promise<void>;

type FlowFixtures = Pick<Fixtures, 'newAccount' | 'newFile' | 'openPhone' | 'mail'>;

/** Walks through related screens in English, and calls `visitState` in each state. */
export type Flow = (fixtures: FlowFixtures, visitState: VisitState) => Promise<void>;

export const NEVER_ANSWERS = {delayMs: 3_600_000};

export function createOwnerAndExpert(newAccount: Fixtures['newAccount']) {
  return Promise.all([newAccount('owner'), newAccount('expert', {name: 'Sample Expert'})]);
}

function getSkeleton({page}: Phone): Locator {
  return page.getByRole('progressbar', {name: 'Loading'});
}

export async function closeDialog(phone: Phone, label = 'Close'): Promise<void> {
  const dialog = await phone.page.getByRole('dialog').last().elementHandle();
  await phone.button(label).last().click();
  await dialog!.waitForElementState('hidden');
}

/** Presses `control`, visits the dialog that it opens, and closes the dialog again. */
export function createDialogVisitor(phone: Phone, visitState: VisitState) {
  return async (name: string, control: Locator) => {
    await control.click();
    await visitState(name, phone.page.getByRole('dialog'));
    await closeDialog(phone);
  };
}

interface QueryStates {
  name: string;
  call: CallName;
  openScreen(): Promise<unknown>;
}

/** Visits the loading, offline and error states of a screen that has no cached data yet. */
export async function visitQueryStates(
  phone: Phone,
  visitState: VisitState,
  {name, call, openScreen}: QueryStates,
): Promise<void> {
  const {[call]: _fault, ...faults} = (await phone.state()).faults;
  await phone.set({faults: {...faults, [call]: NEVER_ANSWERS}});
  await openScreen();
  await visitState(`${name}-loading`, getSkeleton(phone));
  await phone.set({airplaneMode: true});
  await visitState(`${name}-offline`, phone.heading('No connection'));
  await phone.set({airplaneMode: false, faults: {...faults, [call]: {failure: 'internal'}}});
  await visitState(`${name}-error`, phone.heading('That did not work'));
  await phone.set({faults});
  await phone.button('Retry').click();
}
