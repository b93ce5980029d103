import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createDraft, launchWithFailingReads} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';
import type {DraftRoom} from '../types/draft.types';
import {troubleOf} from './draft.store';

let app: TestApp;

beforeEach(async () => {
  app = await startSignedInApp();
});

const setNote = (id: string, note: string) =>
  app.account.drafts.change(id, 'situation', situation => ({...situation, note}));
const readNote = (id: string) => app.account.drafts.read(id)?.situation.note;
const getTrouble = (id: string) => troubleOf(app.account.drafts.store.getState(), id);

test('a change survives a kill', async () => {
  const id = app.account.drafts.create();
  await app.waitFor(setNote(id, 'Two heirs'));
  await app.launch();
  expect(readNote(id)).toBe('Two heirs');
});

test('a new draft is not stored until its first change', async () => {
  expect(await app.findOnDisk(app.account.drafts.create())).toEqual([]);
});

test('a change writes only its own section', async () => {
  const {id} = await createDraft(app);
  const set = vi.spyOn(app.device.storage, 'set');
  await app.waitFor(setNote(id, 'Two heirs'));
  expect(set.mock.calls.map(([key]) => key.split('/').at(-1))).toEqual(['situation']);
});

test('a burst of keystrokes is coalesced into one write of the last value', async () => {
  const id = app.account.drafts.create();
  const set = vi.spyOn(app.device.storage, 'set');
  await app.waitFor(Promise.all(['T', 'Tw', 'Two'].map(note => setNote(id, note))));
  expect(set).toHaveBeenCalledExactlyOnceWith(expect.any(String), expect.stringContaining('"Two"'));
});

test('removing a draft deletes its records and media, including a pending write', async () => {
  const {id} = await createDraft(app);
  void setNote(id, 'Two heirs');
  await app.waitFor(app.account.drafts.remove(id));
  expect(await app.findOnDisk(id)).toEqual([]);
});

test('media left by an interrupted removal is deleted at the next launch', async () => {
  const {id} = await createDraft(app);
  void app.account.drafts.remove(id);
  await app.clock.advanceUntil(() => ![...app.phone.storage.keys()].join().includes(id));
  await app.launch();
  expect(await app.findOnDisk(id)).toEqual([]);
});

describe('on a full disk', () => {
  let id: string;

  beforeEach(async () => {
    id = app.account.drafts.create();
    app.phone.isDiskFull = true;
    await app.waitFor(setNote(id, 'Two'));
    await app.waitFor(setNote(id, 'Two heirs'));
  });

  test('the failure is reported once', () => {
    expect(getTrouble(id)).toBe('unsaved');
    expect(app.runtime.status.getState().failedSaves).toBe(1);
  });

  test('the change is saved on foregrounding once there is space', async () => {
    app.phone.isDiskFull = false;
    void app.runtime.resume();
    await app.clock.advanceUntil(() => getTrouble(id) === undefined);
    await app.launch();
    expect(readNote(id)).toBe('Two heirs');
  });
});

describe('after a transient read failure at launch', () => {
  let id: string;

  const countRooms = () => app.account.drafts.read(id)?.rooms.length;

  beforeEach(async () => {
    id = (await createDraft(app)).id;
    await launchWithFailingReads(app);
  });

  test('the draft keeps its media', () => {
    expect(getTrouble(id)).toBe('damaged');
    expect(app.phone.files.size).toBe(3);
  });

  test('foregrounding restores the draft', async () => {
    void app.runtime.resume();
    await app.clock.advanceBy(1_000);
    expect(getTrouble(id)).toBeUndefined();
    expect(countRooms()).toBe(1);
  });

  test('a change applies to the stored section instead of overwriting it', async () => {
    const attic: DraftRoom = {id: 'attic', name: 'Attic', roomType: 'attic', photos: []};
    await app.waitFor(app.account.drafts.change(id, 'rooms', rooms => [...rooms, attic]));
    await app.launch();
    expect(countRooms()).toBe(2);
  });
});

describe.for<[string, (record: string) => string]>([
  ['is truncated', record => record.slice(0, 30)],
  ['has an invalid value', record => record.replace('"Two heirs"', '7')],
  ['has an unknown version', record => record.replace('"version":1', '"version":99')],
])('when a stored section %s', ([, corrupt]) => {
  let damagedId: string;
  let intactId: string;

  beforeEach(async () => {
    damagedId = (await createDraft(app)).id;
    intactId = (await createDraft(app)).id;
    await app.waitFor(Promise.all([setNote(damagedId, 'Two heirs'), setNote(intactId, 'A sale')]));
    const [key] = await app.findOnDisk(`${damagedId}/situation`);
    app.phone.storage.set(key!, corrupt(app.phone.storage.get(key!)!));
    await app.launch();
  });

  test('the draft is reported as damaged and keeps its other sections', () => {
    expect(getTrouble(damagedId)).toBe('damaged');
    expect(app.account.drafts.read(damagedId)?.rooms).toHaveLength(1);
  });

  test('other drafts are unaffected', () => {
    expect(getTrouble(intactId)).toBeUndefined();
    expect(readNote(intactId)).toBe('A sale');
  });
});
