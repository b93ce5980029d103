import type {Page} from '@playwright/test';
import type axe from 'axe-core';
import {en} from '../../src/i18n/locales/en';
import {findLayoutDefects} from './layoutAudit';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

export function auditLayout(page: Page, {allowsBrokenWords = false} = {}): Promise<string[]> {
  return page.evaluate(findLayoutDefects, {keyGroups: Object.keys(en), allowsBrokenWords});
}

/** Lists axe's serious and critical violations. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  return page.evaluate(async () => {
    const {violations} = await window.axe!.run(
      {exclude: '.status-bar'},
      {resultTypes: ['violations'], elementRef: true, selectors: false, preload: false},
    );
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(({element, any, all, none}) => {
          const label = (element!.ariaLabel ?? element!.textContent!).slice(0, 60);
          return `"${label}": ${id}: ${[...any, ...all, ...none][0]?.message}`;
        }),
      );
  });
}
