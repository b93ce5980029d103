import {expect, test, type Client, type Phone} from './support';
import * as wizard from './wizardSteps';

/** Completes the wizard from the Orientation step, and returns the orientations the server stored. */
async function submitOrientations(owner: Phone & {api: Client}) {
  await wizard.next(owner);
  await wizard.fillDocuments(owner);
  await wizard.fillPhotos(owner);
  await wizard.fillAvailability(owner);
  await wizard.consentAndSubmit(owner);
  return (await wizard.receivedFile(owner, owner.api)).orientations;
}

function getReadout(phone: Phone, reading: string) {
  return phone.page.getByRole('img', {name: `Compass: ${reading}`, exact: true});
}

test('Acceptance 5: compass capture', async ({owner}) => {
  await owner.set({heading: 40});
  await wizard.reachStep(owner, 'orientation');
  await expect(getReadout(owner, 'North-east, 40°')).toBeVisible();

  await owner.set({heading: 190});
  await expect(getReadout(owner, 'South, 190°')).toBeVisible();
  await owner.button('Capture').click();

  await expect(owner.text('Façade · South · 190°')).toBeVisible();
  await expect(owner.page.getByRole('img', {name: /^Sun: .*, 8 h in December$/})).toBeVisible();
  expect(await submitOrientations(owner)).toMatchObject([
    {element: 'facade', present: true, headingDeg: 190, cardinal: 'S', accuracy: 'high'},
  ]);
});

test('no sensor: directions are chosen by hand', async ({owner}) => {
  await owner.set({compass: 'missing'});
  await wizard.reachStep(owner, 'orientation');
  await expect(owner.text('This device has no compass')).toBeVisible();
  await owner.button('South-west').click();
  await owner.button('Now the balcony').click();
  await owner.button('Not present').click();

  expect(await submitOrientations(owner)).toMatchObject([
    {element: 'facade', headingDeg: 225, cardinal: 'SW', manual: true},
    {element: 'balcony', present: false, headingDeg: null},
  ]);
});

test('low calibration: the figure-eight prompt is shown and low accuracy is saved', async ({
  owner,
}) => {
  await owner.set({compass: 'low'});
  await wizard.reachStep(owner, 'orientation');
  await expect(owner.text('Move the phone in a figure eight.')).toBeInViewport();
  await owner.button('Capture').click();

  await expect(owner.text('Low accuracy')).toBeVisible();
  expect(await submitOrientations(owner)).toMatchObject([{accuracy: 'low', manual: false}]);
});

test('a captured direction can be changed', async ({owner}) => {
  await wizard.reachStep(owner, 'orientation');
  await owner.button('Capture').click();
  await owner.button('Change, Façade').click();
  await owner.button('Choose a direction').click();
  await owner.button('East').click();
  await expect(owner.text('Façade · East')).toBeVisible();
});

test('on a small phone, Capture is visible without scrolling', async ({owner}) => {
  await owner.page.setViewportSize({width: 320, height: 568});
  await wizard.reachStep(owner, 'orientation');
  await expect(owner.button('Capture')).toBeInViewport({ratio: 1});
});
