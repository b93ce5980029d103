import {LIMITS, addDays, luxembourgDay} from '@heemfolio/contract';
import {openSampleDraft} from './storedDrafts';
import {expect, test} from './support';
import {getConsentCheckbox} from './wizardSteps';

const createSlot = (dayOffset: number) =>
  ({date: addDays(luxembourgDay(Date.now()), dayOffset), half: 'am'}) as const;

test('an eleventh half-day is rejected with an explanation', async ({owner}) => {
  const slots = Array.from({length: LIMITS.slots}, (_, index) => createSlot(index + 2));
  await openSampleDraft(owner, {step: 'availability', slots});
  const afternoon = owner.page.getByRole('checkbox', {name: /Afternoon/}).first();
  await afternoon.click();
  await expect(owner.text('Remove one to choose another.').first()).toBeVisible();
  await expect(afternoon).not.toBeChecked();
});

test('warnings do not block Submit', async ({owner}) => {
  await openSampleDraft(owner, {step: 'review'});
  await expect(owner.text('4 documents are missing.')).toBeVisible();
  await expect(owner.text('No direction was recorded.')).toBeVisible();
  await getConsentCheckbox(owner).click();
  await expect(owner.button('Submit')).toBeEnabled();
});

test('a warning names the sides that were skipped', async ({owner}) => {
  const capturedAt = new Date().toISOString();
  await openSampleDraft(owner, {
    step: 'review',
    orientations: {
      facade: {present: true, headingDeg: 190, accuracy: 'high', manual: false, capturedAt},
      balcony: {present: false},
    },
  });
  await expect(owner.text('No direction yet for: Terrace, Garden.')).toBeVisible();
});

test('expired half-days block Submit until new ones are chosen', async ({owner}) => {
  await openSampleDraft(owner, {step: 'review', slots: [createSlot(-1)]});
  await getConsentCheckbox(owner).click();
  await expect(owner.page.getByRole('alert')).toContainText('have passed');
  await expect(owner.button('Submit')).toBeDisabled();

  await owner.button('Open: Availability').click();
  await owner.page
    .getByRole('checkbox', {name: /Morning/})
    .first()
    .click();
  await owner.button('To the summary').click();
  await getConsentCheckbox(owner).click();
  await expect(owner.button('Submit')).toBeEnabled();
});

test('consent is unticked again after a step is edited', async ({owner}) => {
  await openSampleDraft(owner, {step: 'review'});
  await getConsentCheckbox(owner).click();
  await owner.button(/^Inheritance/).click();
  await owner.button('To the summary').click();
  await expect(getConsentCheckbox(owner)).not.toBeChecked();
  await expect(owner.button('Submit')).toBeDisabled();
});

test('the footer message scrolls to the consent box', async ({owner}) => {
  await owner.page.setViewportSize({width: 320, height: 568});
  await openSampleDraft(owner, {step: 'review'});
  await expect(owner.button('Submit')).toBeVisible();
  await expect(getConsentCheckbox(owner)).not.toBeInViewport();
  await owner.button(/Tick the box/).click();
  await expect(getConsentCheckbox(owner)).toBeInViewport({ratio: 1});
});

test('each summary row opens its step', async ({owner}) => {
  await openSampleDraft(owner, {step: 'review'});
  const rows = [
    /^Inheritance/,
    /^12A, Om Bongert/,
    /^Orientation/,
    /^0 documents/,
    /^1 photo/,
    /^1 half-day/,
  ];
  for (const [index, row] of rows.entries()) {
    await owner.button(row).click();
    await expect(owner.page.getByRole('progressbar')).toHaveAccessibleName(
      `Step ${index + 1} of 7`,
    );
    await owner.button('Back').click();
  }
});
