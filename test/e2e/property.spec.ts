import {expect, test, type Phone} from './support';
import * as wizard from './wizardSteps';

async function fillBuildingDetails(phone: Phone) {
  await phone.radio('House').click();
  await phone.field('Floor area').fill('164');
  await phone.field('Year built').fill('1987');
  await phone.field('Rooms').fill('6');
  await phone.radio('Good').click();
  await phone.radio('E').click();
}

async function selectAddress(phone: Phone) {
  await phone.field('Address').fill('om bongert 12a dalheim');
  await phone.button(/^12A, Om Bongert/).click();
}

async function typeAddress(phone: Phone, postcode: string, locality: string) {
  await phone.button('Type it by hand').click();
  await phone.field('Number and street').fill('3, Duerfstrooss');
  await phone.field('Postcode').fill(postcode);
  await phone.field('Town or village').fill(locality);
}

test.beforeEach(({owner}) => wizard.reachStep(owner, 'property'));

test('Acceptance 2: draft persistence', async ({owner}) => {
  const choices = ['Apartment', 'To refresh', 'A+'];
  const values = {
    'Floor area': '120,5',
    'Land (optional)': '6,25',
    Rooms: '4',
    'Floor (optional)': '2',
    'Cadastral reference (optional)': 'Dalheim, B, 123/4567',
    'Year built': '19',
  };
  const approximateArea = owner.page.getByRole('checkbox', {name: 'Approximate area'});
  for (const name of choices) {
    await owner.radio(name).click();
  }
  await selectAddress(owner);
  await owner.button(/Switch to ares$/).click();
  await approximateArea.click();
  for (const [name, value] of Object.entries(values)) {
    await owner.field(name).fill(value);
  }
  await expect(owner.text('Saved on this phone')).toBeVisible();

  await owner.launch();
  await owner.text('12A, Om Bongert').click();

  await expect(owner.field('Address')).toHaveValue('12A, Om Bongert');
  await expect(owner.text('L-5682 Dalheim')).toBeVisible();
  for (const [name, value] of Object.entries(values)) {
    await expect(owner.field(name)).toHaveValue(value);
  }
  for (const name of choices) {
    await expect(owner.radio(name)).toBeChecked();
  }
  await expect(approximateArea).toBeChecked();
  await expect(owner.text('= 625 m²')).toBeVisible();
});

test('Acceptance 3: area validation', async ({owner}) => {
  await selectAddress(owner);
  await fillBuildingDetails(owner);
  await expect(owner.button('Next')).toBeEnabled();

  await owner.field('Floor area').fill('3');
  await expect(owner.text('Enter 10 to 5,000 m²')).toBeVisible();
  await expect(owner.button('Next')).toBeDisabled();

  await owner.field('Floor area').fill('1.250');
  await expect(owner.text('= 1,250 m²')).toBeVisible();
  await expect(owner.button('Next')).toBeEnabled();
});

test('Acceptance 4: address outside the country', async ({owner}) => {
  await fillBuildingDetails(owner);
  for (const [input, suggestion] of [
    ['6700 Arlon', 'Arlon Belgium'],
    ['54290 Trier', 'Trier Germany'],
    ['57100 Thionville', 'Thionville France'],
  ]) {
    await owner.field('Address').fill(input);
    await owner.button(suggestion).click();
    await expect(owner.text('Luxembourg only')).toBeVisible();
    await expect(owner.button('Next')).toBeDisabled();
  }

  await owner.field('Address').fill("3 route d'Arlon");
  await owner.button(/^3, Route d'Arlon/).click();
  await expect(owner.button('Next')).toBeEnabled();
});

test('a foreign town typed by hand is rejected', async ({owner}) => {
  await fillBuildingDetails(owner);
  await typeAddress(owner, '6700', 'Arlon');
  await owner.field('Town or village').blur();
  await expect(owner.text('Luxembourg only')).toBeVisible();
  await expect(owner.button('Next')).toBeDisabled();
});

test('location granted: nearby addresses are offered', async ({owner}) => {
  await owner.set({position: {lat: 49.61011, lon: 6.13177}});
  await owner.button('Use my location').click();
  await owner
    .button(/L-\d{4} Luxembourg$/)
    .first()
    .click();
  await expect(owner.field('Address')).toHaveValue("2, Route d'Arlon");
  await expect(owner.text('L-1140 Luxembourg')).toBeVisible();
});

test('location refused: the address is typed by hand', async ({owner}) => {
  await owner.set({location: 'denied'});
  await owner.button('Use my location').click();
  await expect(owner.text('Your location was not shared.')).toBeVisible();
  await wizard.fillProperty(owner);
  await expect(owner.heading('Which way does it face?')).toBeVisible();
});

test('offline: an unlisted village is located by its nearest town', async ({owner}) => {
  await owner.set({airplaneMode: true});
  await fillBuildingDetails(owner);
  await owner.field('Address').fill('3, Duerfstrooss');
  await expect(owner.text('Suggestions cannot be loaded now.')).toBeVisible();
  await typeAddress(owner, '9999', 'Wemperhardt');
  await expect(owner.button('Next')).toBeDisabled();

  await owner.field('Nearest larger town').fill('klie');
  await owner.button('Clervaux').click();
  await expect(owner.field('Town or village')).toHaveValue('Wemperhardt');
  await expect(owner.button('Next')).toBeEnabled();
});
