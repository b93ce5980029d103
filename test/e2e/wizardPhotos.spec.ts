import {LIMITS, MB} from '@heemfolio/contract';
import {createSampleRoom} from '../app/sampleDraft';
import {openSampleDraft, readStoredSection} from './storedDrafts';
import {drawnJpeg, expect, test, type Phone} from './support';
import {addRoom} from './wizardSteps';

const createPicture = () => drawnJpeg('kitchen', {width: 400});

async function readRooms(phone: Phone) {
  return (await readStoredSection(phone, 'rooms')) ?? [];
}

async function selectRoomOption(phone: Phone, roomName: string, option: string) {
  await phone.button(`Options: ${roomName}`).click();
  await phone.dialog(roomName).getByRole('button', {name: option}).click();
}

test('a renamed room keeps its photos', async ({owner}) => {
  const room = createSampleRoom('Hall');
  await openSampleDraft(owner, {step: 'photos', rooms: [room]});
  await selectRoomOption(owner, 'Hall', 'Rename');
  await owner.radio('Bedroom').click();
  await owner.field('Name').fill('Guest room');
  await owner.button('Save').click();
  await expect
    .poll(() => readRooms(owner))
    .toEqual([{...room, name: 'Guest room', roomType: 'bedroom'}]);
});

test('a room moves down by one position', async ({owner}) => {
  const rooms = ['Hall', 'Study', 'Loft'].map(name => createSampleRoom(name));
  await openSampleDraft(owner, {step: 'photos', rooms});
  await selectRoomOption(owner, 'Hall', 'Move down');
  await expect.poll(() => readRooms(owner)).toEqual([rooms[1], rooms[0], rooms[2]]);
});

test('removing a room deletes its photos after confirmation', async ({owner}) => {
  await openSampleDraft(owner, {step: 'photos', rooms: []});
  await addRoom(owner, 'Kitchen', await createPicture());
  await expect(owner.text('1 of 20 photos')).toBeVisible();
  await selectRoomOption(owner, 'Kitchen', 'Remove');
  await owner.dialog('Remove “Kitchen”?').getByRole('button', {name: 'Remove'}).click();
  await expect.poll(() => readRooms(owner)).toEqual([]);
  await expect.poll(() => owner.listStoredFiles()).toEqual([]);
});

test('an empty room blocks Next until it is removed', async ({owner}) => {
  await openSampleDraft(owner, {step: 'photos'});
  await owner.button('Add: Attic').click();
  await expect(owner.button('Next')).toBeDisabled();
  await owner.button('Remove, Attic').click();
  await expect(owner.button('Next')).toBeEnabled();
});

test('a caption is stored while its field still has the focus', async ({owner}) => {
  await openSampleDraft(owner, {step: 'photos', rooms: []});
  await addRoom(owner, 'Kitchen', [await createPicture(), await createPicture()]);
  await owner.button('Kitchen, photo 2').click();
  await owner.field('Caption (optional)').fill('New in 2021');
  await expect
    .poll(() => readRooms(owner))
    .toMatchObject([{photos: [{caption: ''}, {caption: 'New in 2021'}]}]);
});

test('the shutter is disabled at 20 photos', async ({owner}) => {
  await openSampleDraft(owner, {
    step: 'photos',
    rooms: [createSampleRoom('Hall', LIMITS.photosPerRoom - 1)],
  });
  await owner.button('Camera, Hall').click();
  await owner.button('Take a photo').click();
  await expect(owner.text('You have all 20 photos here.')).toBeVisible();
  await expect(owner.button('Take a photo')).toBeDisabled();
});

test('a photo beyond the 400 MB total is rejected when it is picked', async ({owner}) => {
  await openSampleDraft(owner, {step: 'photos', rooms: [createSampleRoom('Hall', 20, 20 * MB)]});
  await addRoom(owner, 'Kitchen', await createPicture());
  await expect(owner.page.getByRole('alert')).toContainText('400 MB in all');
  await expect(owner.text('Add at least one photo')).toBeVisible();
});

test('an unavailable camera offers the gallery', async ({owner}) => {
  await owner.set({hasCamera: false});
  await openSampleDraft(owner, {step: 'photos'});
  await owner.button('Camera, Kitchen').click();
  await owner.pick(owner.button('Choose from the gallery'), await createPicture());
  await expect.poll(async () => (await readRooms(owner))[0]?.photos).toHaveLength(2);
});
