import {randomUUID} from 'node:crypto';
import {DAY_MS, type ExpertFile} from '@heemfolio/contract';
import {beforeEach, describe, expect, it} from 'vitest';
import {HOUSE, fileIn, freeHour, pdf} from '../server/fileFixtures';
import {describeBackends, startMemoryBackend, type UserClient} from './backends';
import {getSummary} from './getSummary';

function listNonEmptyFields(response: object): string[] {
  return Object.entries(response)
    .filter(([, value]) => (Array.isArray(value) ? value.length : value))
    .map(([name]) => name)
    .sort();
}

describeBackends(signIn => {
  let owner: UserClient;
  let expert: UserClient;
  beforeEach(async () => {
    owner = await signIn('owner');
    expert = await signIn('expert');
  });

  const getExpertFile = (id: string) =>
    expert.call('getFile', {params: {id}}) as Promise<ExpertFile>;

  async function declineVisit(id: string, appointmentId: string) {
    const {slots} = await getExpertFile(id);
    const body = {id: randomUUID(), appointmentId, answer: 'other_time', slots} as const;
    await owner.call('answerVisit', {params: {id}, body});
  }

  describe('assignment', () => {
    it('assigns a file to the expert who starts it', async () => {
      const {id} = await fileIn('received', {owner});
      expect(
        await expert.call('changeStatus', {
          params: {id},
          body: {status: 'in_progress', note: 'On it'},
        }),
      ).toMatchObject({
        assignee: {id: expert.user.id},
        owner: {email: owner.user.email},
        statusEvents: [{status: 'received'}, {status: 'in_progress', note: 'On it'}],
      });
    });

    it('ignores a retried status change although its expectedVersion is now stale', async () => {
      const {id, version} = await fileIn('received', {owner});
      const input = {
        params: {id},
        body: {id: randomUUID(), status: 'in_progress', expectedVersion: version},
      } as const;
      const started = await expert.call('changeStatus', input);
      expect(await expert.call('changeStatus', input)).toEqual(started);
    });

    it('lets a colleague take a file over, idempotently', async () => {
      const {id, version} = await fileIn('in_progress', {owner, expert: await signIn('expert')});
      const input = {params: {id}, body: {expectedVersion: version}};
      const reassigned = await expert.call('takeOverFile', input);
      expect(reassigned.assignee).toEqual({id: expert.user.id, name: expert.user.email});
      expect(await expert.call('takeOverFile', input)).toEqual(reassigned);
    });

    it('rejects a stale expectedVersion', async () => {
      const {id, version} = await fileIn('in_progress', {owner, expert: await signIn('expert')});
      await expect(
        expert.call('takeOverFile', {params: {id}, body: {expectedVersion: version - 1}}),
      ).rejects.toThrow('stale_version');
    });
  });

  describe('a proposed visit', () => {
    let id: string;
    let booking: ReturnType<typeof freeHour>;
    beforeEach(async () => {
      ({id} = await fileIn('in_progress', {owner, expert}));
      booking = freeHour();
      await expert.call('bookVisit', {params: {id}, body: {...booking, proposal: true}});
    });

    it('blocks an overlapping booking', async () => {
      const otherFile = await fileIn('in_progress', {owner, expert});
      await expect(
        expert.call('bookVisit', {params: {id: otherFile.id}, body: booking}),
      ).rejects.toThrow('appointment_overlap');
    });

    it("is flagged in the owner's list", async () => {
      expect(await getSummary(owner, id)).toMatchObject({hasProposal: true, visitAt: null});
    });

    it("is flagged in the expert's inbox", async () => {
      expect(await getSummary(expert, id)).toMatchObject({
        hasProposal: true,
        needsOtherTime: false,
      });
    });

    it('leaves its start time in the file when declined', async () => {
      await declineVisit(id, booking.id);
      expect(await getExpertFile(id)).toMatchObject({declinedProposalAt: booking.startsAt});
      expect(await getSummary(expert, id)).toMatchObject({needsOtherTime: true});
    });

    it('is no longer reported as declined after the next booking', async () => {
      await declineVisit(id, booking.id);
      const file = await expert.call('bookVisit', {params: {id}, body: freeHour()});
      expect(file.declinedProposalAt).toBeNull();
    });

    it('is listed only under state=proposed', async () => {
      expect((await expert.call('listVisits', {query: {state: 'proposed'}})).items).toMatchObject([
        booking,
      ]);
      expect((await expert.call('listVisits', {query: {}})).items).toEqual([]);
    });

    it("is confirmed in the expert's name when the owner accepts", async () => {
      const body = {id: randomUUID(), appointmentId: booking.id, answer: 'accepted'} as const;
      const visit = {...booking, confirmedBy: expert.user.id, ownerAnswer: 'accepted'};
      expect(await owner.call('answerVisit', {params: {id}, body})).toMatchObject({
        appointment: visit,
        proposal: null,
      });
      expect(await getSummary(expert, id)).toMatchObject({visitAt: booking.startsAt});
      expect((await expert.call('listVisits', {query: {}})).items).toMatchObject([visit]);
    });
  });

  it("flags a declined confirmed visit in the expert's inbox", async () => {
    const {id, appointment} = await fileIn('appointment_confirmed', {owner, expert});
    await declineVisit(id, appointment!.id);
    expect(await getSummary(expert, id)).toMatchObject({needsOtherTime: true});
  });

  it('changes slots idempotently', async () => {
    const {id, slots} = await fileIn('received', {owner});
    const input = {params: {id}, body: {slots: [{date: slots[0].date, half: 'pm' as const}]}};
    const changed = await owner.call('changeSlots', input);
    expect(changed).toMatchObject(input.body);
    expect(await owner.call('changeSlots', input)).toEqual(changed);
  });

  describe('report', () => {
    it("does not count against the owner's quota", async () => {
      const {id, sizeBytes} = await fileIn('appointment_confirmed', {owner, expert});
      await expert.call('uploadReport', {params: {id}, body: {id: randomUUID()}, file: pdf(800)});
      expect(await getExpertFile(id)).toMatchObject({sizeBytes, report: {sizeBytes: 800}});
    });

    it('serves only the replacement after being replaced', async () => {
      const {id, report} = await fileIn('report_ready', {owner, expert});
      const file = pdf();
      await expert.call('uploadReport', {params: {id}, body: {id: randomUUID()}, file});
      expect(await owner.call('downloadReport', {params: {id}})).toEqual(file);
      const params = {id, mediaRef: report!.mediaRef};
      await expect(owner.call('downloadMedia', {params, query: {}})).rejects.toThrow('not_found');
    });

    it('is uploaded idempotently', async () => {
      const {id, version} = await fileIn('appointment_confirmed', {owner, expert});
      const input = {params: {id}, body: {id: randomUUID(), expectedVersion: version}, file: pdf()};
      const receipt = await expert.call('uploadReport', input);
      expect(await expert.call('uploadReport', input)).toEqual(receipt);
    });

    it('is rejected with a stale expectedVersion', async () => {
      const {id, version} = await fileIn('appointment_confirmed', {owner, expert});
      const body = {id: randomUUID(), expectedVersion: version - 1};
      await expect(expert.call('uploadReport', {params: {id}, body, file: pdf()})).rejects.toThrow(
        'stale_version',
      );
    });
  });

  describe('a report published before the visit', () => {
    let id: string;
    let booking: ReturnType<typeof freeHour>;

    beforeEach(async () => {
      ({id} = await fileIn('in_progress', {owner, expert}));
      booking = freeHour();
      await expert.call('bookVisit', {params: {id}, body: booking});
      await owner.call('registerDevice', {body: {token: randomUUID()}});
      await expert.call('uploadReport', {params: {id}, body: {id: randomUUID()}, file: pdf()});
    });

    it("removes the visit from the file and from the expert's calendar", async () => {
      expect((await getExpertFile(id)).appointment).toBeNull();
      expect((await expert.call('listVisits', {query: {}})).items).toEqual([]);
    });

    it('releases the hour for another file', async () => {
      const otherFile = await fileIn('in_progress', {owner, expert});

      expect(
        await expert.call('bookVisit', {params: {id: otherFile.id}, body: booking}),
      ).toMatchObject({appointment: booking});
    });

    it('notifies the owner of the cancellation', async () => {
      expect((await owner.call('listNotifications', {query: {}})).items).toMatchObject([
        {kind: 'visit_cancelled'},
        {kind: 'report_ready'},
      ]);
    });
  });

  describe('a deletion request', () => {
    const requestDeletion = (id: string) => owner.call('requestDeletion', {params: {id}});

    it('schedules erasure in three days', async () => {
      const {eraseAt, updatedAt} = await fileIn('deletion_requested', {owner});
      expect((Date.parse(eraseAt!) - Date.parse(updatedAt)) / DAY_MS).toBeCloseTo(3, 2);
    });

    it('is idempotent', async () => {
      const file = await fileIn('deletion_requested', {owner});
      expect(await requestDeletion(file.id)).toEqual(file);
    });

    it('cancels the visit', async () => {
      const {id} = await fileIn('appointment_confirmed', {owner, expert});
      expect((await requestDeletion(id)).appointment).toBeNull();
      expect((await expert.call('listVisits', {query: {}})).items).toEqual([]);
    });

    it('redacts everything but the number and status for experts', async () => {
      const {id} = await fileIn('report_ready', {owner, expert});
      await requestDeletion(id);
      const expectedFields = ['audience', 'fileNumber', 'id', 'status', 'updatedAt'];
      expect(listNonEmptyFields(await getExpertFile(id))).toEqual([...expectedFields, 'version']);
      expect(listNonEmptyFields(await getSummary(expert, id))).toEqual(expectedFields);
    });

    it('leaves the file searchable by number only', async () => {
      const {id, fileNumber} = await fileIn(
        'deletion_requested',
        {owner},
        {property: {...HOUSE, locality: 'Filsdorf'}},
      );
      expect((await expert.call('listFiles', {query: {q: 'filsdorf'}})).items).toEqual([]);
      expect((await expert.call('listFiles', {query: {q: fileNumber!}})).items).toMatchObject([
        {id},
      ]);
    });

    it('does not make a draft visible to experts', async () => {
      const {id} = await fileIn('draft', {owner});
      await requestDeletion(id);
      await expect(getExpertFile(id)).rejects.toThrow('not_found');
    });

    it('prevents the submission of a draft', async () => {
      const {id} = await fileIn('draft', {owner});
      await requestDeletion(id);
      await expect(owner.call('submitFile', {params: {id}, body: {consent: true}})).rejects.toThrow(
        'status_forbids',
      );
    });
  });

  it("pushes a status change to the owner's device until it is acknowledged", async () => {
    const {id} = await fileIn('received', {owner});
    await owner.call('registerDevice', {body: {token: randomUUID()}});
    const longPoll = owner.call('listNotifications', {query: {wait: 30}});
    await expert.call('changeStatus', {params: {id}, body: {status: 'in_progress'}});
    const {items} = await longPoll;
    expect(items).toMatchObject([{kind: 'in_progress', fileId: id}]);
    await owner.call('acknowledgeNotifications', {body: {ids: [items[0].id]}});
    expect((await owner.call('listNotifications', {query: {}})).items).toEqual([]);
  });
});

it('the in-memory backend simulates every status change', async () => {
  const {backend, signIn} = startMemoryBackend();
  const owner = await signIn('owner');
  const params = {id: (await fileIn('received', {owner})).id};
  for (const status of ['in_progress', 'appointment_confirmed', 'report_ready', 'closed']) {
    await backend.advance();
    expect((await owner.call('getFile', {params})).status).toBe(status);
  }
});
