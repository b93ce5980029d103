import type {Page} from '@playwright/test';
import {declareFlowTests, FLOWS} from './catalogue';
import {OUTPUT_DIRECTORY, type Options} from './options';
import {applyVariant, waitForStableLayout} from './variant';

const MAX_HEIGHT = 6_000;
const MAX_RESIZE_COUNT = 3;

const options: Options = JSON.parse(process.env.SCREENS_OPTIONS!);

/** Runs in the page: how much taller the topmost layer's content is than its scroll view. */
function measureHiddenHeight(): number {
  const modal = document.querySelector('body > div:not(#root) [aria-modal]');
  const scrollViews = [...(modal ?? document).querySelectorAll('div')].filter(
    element =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"], .pdf-pages'),
  );
  return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
}

/** The app scrolls inside its window, so `fullPage` would capture only the first screenful. */
async function growViewportToContent(page: Page): Promise<void> {
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount++) {
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight <= 1) {
      return;
    }
    const {width, height} = page.viewportSize()!;
    await page.setViewportSize({width, height: Math.min(height + hiddenHeight, MAX_HEIGHT)});
    await waitForStableLayout(page);
  }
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
        await growViewportToContent(page);
        const path = `${OUTPUT_DIRECTORY}/${language}-${width}-${textSize}/${stateName}.png`;
        await page.screenshot({path, style: '.status-bar button {display: none}'});
      }
    }
  }
});
