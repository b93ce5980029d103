import type {Page} from '@playwright/test';
import {declareFlowTests, FLOWS} from './catalogue';
import {OUTPUT_DIRECTORY, type Options} from './options';
import {applyVariant, waitForStableLayout} from './variant';

const MAX_RESIZE_COUNT = 3;

const options: Options = JSON.parse(process.env.SCREENS_OPTIONS!);

/** Runs in the page. Makes the phone taller by what its scroll view hides, and returns that height. */
function growPhone(phone: HTMLElement): number {
  const isCoveredByModal = document.querySelector('body > div:not(#root) [aria-modal]') !== null;
  const hiddenHeights = [...phone.querySelectorAll('div')]
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter(view => !isCoveredByModal && !view.closest('[aria-hidden="true"], .pdf-pages'))
    .map(view => view.scrollHeight - view.clientHeight);
  const addedHeight = Math.max(0, ...hiddenHeights);
  phone.style.cssText = `position: absolute; height: ${phone.offsetHeight + addedHeight}px`;
  return addedHeight;
}

/** The window keeps its height, so that layouts which depend on it stay as on the phone. */
async function captureWholeScreen(page: Page, path: string): Promise<void> {
  const phone = page.locator('.preview');
  for (let count = 0; count < MAX_RESIZE_COUNT && (await phone.evaluate(growPhone)) > 1; count++) {
    await waitForStableLayout(page);
  }
  await page.screenshot({path, fullPage: true, style: '.status-bar button {display: none}'});
  await phone.evaluate(element => element.removeAttribute('style'));
}

const flowNames = Object.keys(FLOWS).filter(flowName =>
  options.name.some(prefix => flowName.startsWith(prefix) || prefix.startsWith(`${flowName}/`)),
);
if (flowNames.length === 0) {
  throw new Error(`--name must start with one of: ${Object.keys(FLOWS).join(', ')}.`);
}

declareFlowTests(flowNames, async (page, stateName) => {
  if (!options.name.some(prefix => stateName.startsWith(prefix))) {
    return;
  }
  for (const language of options.language) {
    for (const width of options.width) {
      for (const textSize of options['text-size']) {
        await applyVariant(page, {language, width, textScale: textSize / 100});
        const path = `${OUTPUT_DIRECTORY}/${language}-${width}-${textSize}/${stateName}.png`;
        await captureWholeScreen(page, path);
      }
    }
  }
});
