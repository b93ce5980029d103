import type {Language} from '@heemfolio/contract';
import {expect, type Page} from '@playwright/test';

const LAYOUT_TIMEOUT_MS = 20_000;

interface Variant {
  language: Language;
  width: number;
  textScale: number;
}

export const DEFAULT_VARIANT: Variant = {language: 'en', width: 320, textScale: 1};

/** A small phone, a current phone or a tablet. */
export function getViewport(width: number) {
  return {width, height: width < 360 ? 640 : width < 600 ? 844 : 1024};
}

/** Waits until no skeleton is shown and every visible PDF has drawn its first page. */
export async function waitForContent(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('.pdf-pages')].every(
      pdf => !pdf.checkVisibility() || pdf.querySelector('canvas[aria-busy="false"]'),
    ),
  );
}

/** Waits until fonts and images have loaded and no element has moved for several frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async timeoutMs => {
    // A sheet measures itself in several passes, and does not move between them.
    const requiredFrameCount = document.querySelector('[role="dialog"]') ? 8 : 3;
    const deadline = Date.now() + timeoutMs;
    let previousLayout = '';
    for (let stableFrameCount = 0; stableFrameCount < requiredFrameCount;) {
      if (Date.now() > deadline) {
        throw new Error(`The layout was still changing after ${timeoutMs} ms.`);
      }
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('div:not([role="progressbar"] *)')]
        .map(element => element.getBoundingClientRect())
        .map(({x, y, height}) => [x, y, height].map(Math.round))
        .join();
      const isLoaded =
        document.fonts.status === 'loaded' && [...document.images].every(image => image.complete);
      stableFrameCount = isLoaded && layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, LAYOUT_TIMEOUT_MS);
}

export async function applyVariant(page: Page, {language, width, textScale}: Variant) {
  await page.setViewportSize(getViewport(width));
  await page.evaluate(
    async variant => {
      window.phone.simulator.setState({textScale: variant.textScale});
      if (!document.querySelector(`main:lang(${variant.language})`)) {
        await window.phone.setLanguage(variant.language);
      }
    },
    {language, textScale},
  );
  await page.locator(`main:lang(${language})`).waitFor();
  await waitForStableLayout(page);
}
