import {auditAccessibility, auditLayout} from '../screens/audit';
import {declareFlowTests, FLOWS} from '../screens/catalogue';
import {applyVariant} from '../screens/variant';
import {expect, test} from './support';

test.describe('every state is accessible and fits 320 points in German, also at 200% text', () => {
  test.slow();
  declareFlowTests(Object.keys(FLOWS), async (page, stateName) => {
    await applyVariant(page, {language: 'de', width: 320, textScale: 1});
    const defects = [...(await auditAccessibility(page)), ...(await auditLayout(page))];
    expect.soft(defects, stateName).toEqual([]);

    await applyVariant(page, {language: 'de', width: 320, textScale: 2});
    const largeTextDefects = await auditLayout(page, {allowsBrokenWords: true});
    expect.soft(largeTextDefects, `${stateName} at 200% text`).toEqual([]);
  });
});

test('the layout audit reports each kind of defect', async ({page}) => {
  await page.setContent(`
    <div role="button" style="width: 60px; height: 43px">Small</div>
    <p>owner.empty.title</p>
    <div style="width: 100px; overflow: hidden"><p style="width: 120px">Wide</p></div>
    <p style="width: 40px; overflow-wrap: break-word">Energieausweis</p>`);
  expect(await auditLayout(page)).toEqual([
    '"Small": target of 60×43',
    '"owner.empty.title": raw key or value',
    '"Wide": overflows by 20',
    '"Energieausweis": line break inside "Energieausweis"',
  ]);
});

test('the accessibility audit reports low contrast', async ({page}) => {
  await page.setContent('<p style="color: silver">Faint</p>');
  expect(await auditAccessibility(page)).toContainEqual(
    expect.stringContaining('"Faint": color-contrast'),
  );
});
