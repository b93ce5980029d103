import type {Page} from '@playwright/test';
import {expect, test} from '../e2e/support';
import type {Flow} from './flow';
import {accountFlow} from './flows/account';
import {authFlow} from './flows/auth';
import {expertFileFlow, expertListsFlow} from './flows/expert';
import {ownerFlow} from './flows/owner';
import {sendingFlow} from './flows/sending';
import {wizardFlow} from './flows/wizard';
import {applyVariant, DEFAULT_VARIANT, getViewport, waitForContent} from './variant';

/** Every screen, sheet and state of the app belongs to one of these flows. */
export const FLOWS: Record<string, Flow> = {
  auth: authFlow,
  account: accountFlow,
  owner: ownerFlow,
  wizard: wizardFlow,
  sending: sendingFlow,
  'expert-lists': expertListsFlow,
  'expert-file': expertFileFlow,
};

/** `stateName` is `flow/state`. The callback may leave the page in any variant. */
type InspectState = (page: Page, stateName: string) => Promise<void>;

/** Declares one Playwright test for each of `flowNames`. */
export function declareFlowTests(flowNames: string[], inspectState: InspectState): void {
  test.describe.configure({mode: 'parallel'});
  test.use({viewport: getViewport(DEFAULT_VARIANT.width)});

  for (const flowName of flowNames) {
    test(flowName, ({newAccount, newFile, openPhone, mail}) =>
      FLOWS[flowName]!({newAccount, newFile, openPhone, mail}, (name, landmark) =>
        test.step(name, async () => {
          const page = landmark.page();
          await expect(landmark.first()).toBeVisible();
          await page.evaluate(() => window.phone.hideToast());
          if (!name.endsWith('-loading')) {
            await waitForContent(page);
          }
          await inspectState(page, `${flowName}/${name}`);
          await applyVariant(page, DEFAULT_VARIANT);
        }),
      ),
    );
  }
}
