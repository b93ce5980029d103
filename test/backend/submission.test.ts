import {createHash, randomUUID} from 'node:crypto';
import {DAY_MS, MB, addDays, luxembourgDay, type FileContentInput} from '@heemfolio/contract';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  CONTACT,
  HOUSE,
  fileContent,
  fileIn,
  jpeg,
  pdf,
  roomWith,
  saveDraft,
} from '../server/fileFixtures';
import {describeBackends, type UserClient} from './backends';

function createSlot(daysAhead: number) {
  return {date: addDays(luxembourgDay(Date.now()), daysAhead), half: 'am'} as const;
}

describeBackends(signIn => {
  let owner: UserClient;
  beforeEach(async () => {
    owner = await signIn('owner');
  });

  const createFile = () => owner.call('createFile', {body: {id: randomUUID()}});
  const getFile = (id: string) => owner.call('getFile', {params: {id}});
  const saveFile = (id: string, changes: Partial<FileContentInput>) =>
    owner.call('saveFile', {params: {id}, body: fileContent(changes)});
  const submitFile = (id: string) =>
    owner.call('submitFile', {params: {id}, body: {consent: true}});
  const uploadMedia = (id: string, fields: object, file: Buffer) =>
    owner.call('uploadMedia', {params: {id}, body: {id: randomUUID(), ...fields}, file});
  const downloadMedia = (id: string, mediaRef: string | null) =>
    owner.call('downloadMedia', {params: {id, mediaRef: mediaRef!}, query: {}});

  describe('drafts', () => {
    it('returns every saved value', async () => {
      const values = {
        situationNote: 'Küch; "1"\n<b>../x</b> 🏠',
        valuationDate: '2026-02-28',
        deadline: '2031-03-01',
        isLet: true,
        property: {...HOUSE, floor: -1, cadastralReference: '123/4567', yearApproximate: true},
        contact: {...CONTACT, keyHolder: {name: 'Sample Neighbour', phone: '+352621123457'}},
        rooms: [{...roomWith(0), name: 'NULL', photos: [{id: randomUUID(), caption: '{"a",\\}'}]}],
      };
      const facade = {
        element: 'facade',
        present: true,
        headingDeg: 190,
        capturedAt: '2026-05-01T10:00:00.000Z',
      } as const;
      expect(await saveDraft(owner, {...values, orientations: [facade]})).toMatchObject({
        ...values,
        status: 'draft',
        fileNumber: null,
        orientations: [{...facade, cardinal: 'S'}],
        documents: [{state: 'local'}, {state: 'pending_later'}],
      });
    });

    it('sorts rooms by order and slots by date', async () => {
      const rooms = [roomWith(3, 5), roomWith(1, 2)];
      const slots = [createSlot(30), createSlot(-2)];
      expect(await saveDraft(owner, {rooms, slots})).toMatchObject({
        rooms: rooms.toReversed(),
        slots: slots.toReversed(),
      });
    });

    it.each<[string, Partial<FileContentInput>]>([
      ['floor_area_range', {property: {...HOUSE, floorArea: 3}}],
      ['outside_luxembourg', {property: {...HOUSE, lat: 49.6833, lon: 5.8167}}],
      // Still too far if midnight passes before the test runs.
      ['slot_too_far', {slots: [createSlot(32)]}],
      ['date_format', {deadline: '2027-02-30'}],
      ['control_character', {situationNote: 'a\0b'}],
      ['too_long', {situationNote: 'a'.repeat(501)}],
      ['too_many', {rooms: [roomWith(21)]}],
    ])('rejects content with %s and keeps the previous content', async (code, changes) => {
      const draft = await saveDraft(owner);
      await expect(saveFile(draft.id, changes)).rejects.toMatchObject({
        status: 422,
        details: {fields: [{code}]},
      });
      expect(await getFile(draft.id)).toEqual(draft);
    });

    it('keeps the media of a photo that moves to another room', async () => {
      const {id, rooms} = await fileIn('draft', {owner});
      const otherRoom = {...roomWith(0), photos: rooms[0].photos};
      expect((await saveFile(id, {rooms: [otherRoom]})).rooms[0].photos).toEqual([
        {...rooms[0].photos[0], roomId: otherRoom.id},
      ]);
    });

    it('deletes unlisted media and frees their quota', async () => {
      const {id, rooms} = await fileIn('draft', {owner}, {rooms: [roomWith(2)]});
      const [listed, unlisted] = rooms[0].photos;
      const {sizeBytes} = await saveFile(id, {rooms: [{...rooms[0], photos: [listed]}]});
      expect(sizeBytes).toBe((await downloadMedia(id, listed.mediaRef)).length);
      await expect(downloadMedia(id, unlisted.mediaRef)).rejects.toThrow('not_found');
    });

    it('deletes the media of a document that becomes pending_later', async () => {
      const {id, documents} = await fileIn('draft', {owner});
      await saveFile(id, {documents: [{...documents[0], state: 'pending_later'}]});
      await expect(downloadMedia(id, documents[0].mediaRef)).rejects.toThrow('not_found');
    });

    it('allows 20 drafts per account', async () => {
      await Promise.all(Array.from({length: 20}, createFile));
      await expect(createFile()).rejects.toThrow('too_many_drafts');
    });
  });

  describe('uploads', () => {
    it('returns the size and SHA-256 of the content', async () => {
      const {id} = await saveDraft(owner);
      const file = pdf(900);
      const sha256 = createHash('sha256').update(file).digest('hex');
      expect(await uploadMedia(id, {docType: 'other'}, file)).toMatchObject({
        sizeBytes: 900,
        sha256,
      });
    });

    it('is idempotent, also after submission', async () => {
      const {id} = await fileIn('draft', {owner});
      const fields = {id: randomUUID(), docType: 'other'};
      const file = pdf();
      const receipt = await uploadMedia(id, fields, file);
      const submitted = await submitFile(id);
      expect(await uploadMedia(id, fields, file)).toEqual(receipt);
      expect(await getFile(id)).toEqual(submitted);
    });

    it('is idempotent for a photo that has moved to another room', async () => {
      const {id, rooms} = await fileIn('draft', {owner});
      const [photo] = rooms[0].photos;
      const otherRoom = {...roomWith(0), photos: [photo]};
      await saveFile(id, {rooms: [otherRoom]});
      const file = await downloadMedia(id, photo.mediaRef);
      const receipt = await uploadMedia(id, {id: photo.id, roomId: otherRoom.id}, file);
      expect(receipt.mediaRef).toBe(photo.mediaRef);
    });

    it('rejects different content under a used id', async () => {
      const {id, documents} = await fileIn('draft', {owner});
      await expect(uploadMedia(id, {id: documents[0].id, docType: 'plans'}, pdf())).rejects.toThrow(
        'media_conflict',
      );
    });

    it('replaces a document and frees the quota of the previous content', async () => {
      const {id, documents, sizeBytes} = await fileIn('received', {owner});
      const [plans, certificate] = documents;
      const {mediaRef} = await uploadMedia(
        id,
        {docType: 'plans', documentId: plans.id, pages: 3},
        pdf(500),
      );
      expect(await getFile(id)).toMatchObject({
        sizeBytes: sizeBytes - plans.sizeBytes + 500,
        documents: [{state: 'uploaded', mediaRef, pages: 3, sizeBytes: 500}, certificate],
      });
    });

    it('ignores a delayed retry of replaced content', async () => {
      const {id, documents} = await fileIn('received', {owner});
      const target = {docType: 'energy_certificate', documentId: documents[1].id};
      const firstFields = {...target, id: randomUUID()};
      const firstScan = pdf();
      await uploadMedia(id, firstFields, firstScan);
      const replacement = await uploadMedia(id, target, pdf());
      await uploadMedia(id, firstFields, firstScan);
      expect((await getFile(id)).documents[1].mediaRef).toBe(replacement.mediaRef);
    });

    it.each([
      ['unsupported_media', {}, jpeg],
      ['media_empty', {}, () => Buffer.alloc(0)],
      ['checksum_mismatch', {sha256: '0'.repeat(64)}, pdf],
      ['media_too_large', {}, () => pdf(20 * MB + 1)],
    ])(
      'rejects a document with %s and leaves the draft unchanged',
      async (code, fields, createContent) => {
        const draft = await saveDraft(owner);
        await expect(
          uploadMedia(draft.id, {docType: 'plans', ...fields}, await createContent()),
        ).rejects.toThrow(code);
        expect(await getFile(draft.id)).toEqual(draft);
      },
    );

    it('rejects a PDF sent as a photo', async () => {
      const {id, rooms} = await saveDraft(owner);
      await expect(uploadMedia(id, {roomId: rooms[0].id}, pdf())).rejects.toThrow(
        'unsupported_media',
      );
    });

    it('rejects a 21st photo in a room', async () => {
      const {id, rooms} = await saveDraft(owner, {rooms: [roomWith(20)]});
      await expect(uploadMedia(id, {roomId: rooms[0].id}, await jpeg())).rejects.toThrow(
        'too_many_items',
      );
    });

    it('accepts the 60th document and rejects a 61st', async () => {
      const documents = Array.from(
        {length: 60},
        () => ({id: randomUUID(), docType: 'other', state: 'local'}) as const,
      );
      const {id} = await saveDraft(owner, {documents});
      await uploadMedia(id, {docType: 'other', documentId: documents[59].id}, pdf());
      await expect(uploadMedia(id, {docType: 'other'}, pdf())).rejects.toThrow('too_many_items');
    });
  });

  describe("another file's ids", () => {
    it('rejects its room id', async () => {
      const otherFile = await saveDraft(owner);
      const {id} = await saveDraft(owner);
      await expect(uploadMedia(id, {roomId: otherFile.rooms[0].id}, await jpeg())).rejects.toThrow(
        'validation_failed',
      );
    });

    it('does not overwrite its document', async () => {
      const otherFile = await fileIn('draft', {owner});
      const {id} = await saveDraft(owner);
      await uploadMedia(id, {id: otherFile.documents[0].id, docType: 'plans'}, pdf());
      expect(await getFile(otherFile.id)).toEqual(otherFile);
    });

    it('does not serve its media', async () => {
      const otherFile = await fileIn('draft', {owner});
      const {id} = await saveDraft(owner);
      await expect(downloadMedia(id, otherFile.documents[0].mediaRef)).rejects.toThrow('not_found');
    });
  });

  describe('submission', () => {
    it('lists the ids of items that are not uploaded', async () => {
      const {id, rooms, documents} = await saveDraft(owner);
      await expect(submitFile(id)).rejects.toMatchObject({
        status: 409,
        details: {missingIds: [rooms[0].photos[0].id, documents[0].id]},
      });
    });

    it('assigns a file number although a document is pending_later', async () => {
      const file = await fileIn('received', {owner});
      expect(file).toMatchObject({
        fileNumber: expect.stringMatching(/^VAL-20\d\d-\d{5}$/),
        consentAt: file.submittedAt,
        statusEvents: [{status: 'received'}],
        documents: [{state: 'uploaded'}, {state: 'pending_later'}],
      });
    });

    it('schedules erasure 24 months after submission', async () => {
      const {submittedAt, purgeAt, eraseAt} = await fileIn('received', {owner});
      expect((Date.parse(purgeAt!) - Date.parse(submittedAt!)) / DAY_MS).toBeOneOf([730, 731]);
      expect(eraseAt).toBe(purgeAt);
    });

    it('is idempotent', async () => {
      const file = await fileIn('received', {owner});
      expect(await submitFile(file.id)).toEqual(file);
    });

    it('rejects a draft without content', async () => {
      const {id} = await createFile();
      await expect(submitFile(id)).rejects.toMatchObject({
        details: {fields: [{code: 'photo_required'}, {code: 'slot_required'}]},
      });
    });

    it('rejects a room without a photo', async () => {
      const {id} = await saveDraft(owner, {rooms: [roomWith(0)]});
      await expect(submitFile(id)).rejects.toMatchObject({
        details: {fields: [{code: 'photo_required'}]},
      });
    });

    it('requires consent', async () => {
      const {id} = await fileIn('draft', {owner});
      const submission = owner.call('submitFile', {params: {id}, body: {consent: false as true}});
      await expect(submission).rejects.toMatchObject({
        details: {fields: [{code: 'consent_required'}]},
      });
    });
  });
});
