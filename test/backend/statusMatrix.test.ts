import {randomUUID} from 'node:crypto';
import {Refusal, STATUSES, addDays, type OwnerFile} from '@heemfolio/contract';
import {beforeAll, describe, expect, it} from 'vitest';
import {fileContent, fileIn, freeHour, jpeg, pdf} from '../server/fileFixtures';
import {describeBackends, type UserClient} from './backends';

// A number is the HTTP status of a rejection; a word is the file's status after success.
const EXPECTED_OUTCOMES = `
                         draft     received  progress  visit     report    closed    deletion
create again     owner   draft     received  progress  visit     report    closed    deletion
create again     expert  403       403       403       403       403       403       403
read             owner   draft     received  progress  visit     report    closed    deletion
read             expert  404       received  progress  visit     report    closed    deletion
mark seen        owner   draft     received  progress  visit     report    closed    deletion
mark seen        expert  404       received  progress  visit     report    closed    deletion
open photo       owner   draft     received  progress  visit     report    closed    deletion
open photo       expert  404       received  progress  visit     report    closed    404
open report      owner   404       404       404       404       report    closed    404
open report      expert  404       404       404       404       report    closed    404
save             owner   draft     409       409       409       409       409       409
save             expert  403       403       403       403       403       403       403
delete           owner   deleted   409       409       409       409       409       409
delete           expert  403       403       403       403       403       403       403
add photo        owner   draft     409       409       409       409       409       409
add photo        expert  403       403       403       403       403       403       403
add document     owner   draft     received  progress  visit     report    409       409
add document     expert  403       403       403       403       403       403       403
submit           owner   received  received  progress  visit     report    closed    deletion
submit           expert  403       403       403       403       403       403       403
change slots     owner   409       received  progress  visit     409       409       409
change slots     expert  403       403       403       403       403       403       403
accept proposal  owner   409       409       visit     visit     409       409       409
accept proposal  expert  403       403       403       403       403       403       403
refuse proposal  owner   409       409       progress  visit     409       409       409
refuse proposal  expert  403       403       403       403       403       403       403
ask deletion     owner   deletion  deletion  deletion  deletion  deletion  deletion  deletion
ask deletion     expert  403       403       403       403       403       403       403
write message    owner   409       received  progress  visit     report    409       409
write message    expert  404       received  progress  visit     report    409       409
start            owner   403       403       403       403       403       403       403
start            expert  404       progress  409       409       409       409       409
take over        owner   403       403       403       403       403       403       403
take over        expert  404       409       progress  visit     report    409       409
write note       owner   403       403       403       403       403       403       403
write note       expert  404       received  progress  visit     report    409       409
ask document     owner   403       403       403       403       403       403       403
ask document     expert  404       received  progress  visit     409       409       409
review document  owner   403       403       403       403       403       403       403
review document  expert  404       received  progress  visit     409       409       409
propose visit    owner   403       403       403       403       403       403       403
propose visit    expert  404       409       progress  visit     409       409       409
confirm visit    owner   403       403       403       403       403       403       403
confirm visit    expert  404       409       visit     visit     409       409       409
cancel proposal  owner   403       403       403       403       403       403       403
cancel proposal  expert  404       409       progress  visit     409       409       409
upload report    owner   403       403       403       403       403       403       403
upload report    expert  404       409       409       report    report    409       409
close            owner   403       403       403       403       403       403       403
close            expert  404       409       409       409       closed    409       409`;

const [STATUS_LABELS, ...ROWS] = EXPECTED_OUTCOMES.trim()
  .split('\n')
  .map(line => line.split(/ {2,}/));

const photoBytes = await jpeg();

function catchRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  throw error;
}

function buildRequests(file: OwnerFile, booking: {id: string}): Record<string, [string, object?]> {
  const id = randomUUID();
  const appointmentId = booking.id;
  const [room] = file.rooms;
  const slots = [{date: addDays(file.slots[0].date, 1), half: 'pm'}];
  return {
    'create again': ['createFile', {body: {id: file.id}}],
    read: ['getFile'],
    'mark seen': ['markFileSeen'],
    'open photo': ['downloadMedia', {params: {id: file.id, mediaRef: room.photos[0].mediaRef}}],
    'open report': ['downloadReport'],
    save: ['saveFile', {body: fileContent()}],
    delete: ['deleteDraft'],
    'add photo': ['uploadMedia', {body: {id, roomId: room.id}, file: photoBytes}],
    'add document': ['uploadMedia', {body: {id, docType: 'other'}, file: pdf()}],
    submit: ['submitFile', {body: {consent: true}}],
    'change slots': ['changeSlots', {body: {slots}}],
    'accept proposal': ['answerVisit', {body: {id, appointmentId, answer: 'accepted'}}],
    'refuse proposal': ['answerVisit', {body: {id, appointmentId, answer: 'other_time', slots}}],
    'ask deletion': ['requestDeletion'],
    'write message': ['sendMessage', {body: {id, text: 'Moien'}}],
    start: ['changeStatus', {body: {id, status: 'in_progress'}}],
    'take over': ['takeOverFile', {body: {}}],
    'write note': ['addPrivateNote', {body: {id, text: 'Check the roof'}}],
    'ask document': ['requestDocument', {body: {id, docType: 'notarial_deed'}}],
    'review document': [
      'reviewDocument',
      {params: {id: file.id, documentId: file.documents[0].id}, body: {id, verdict: 'accepted'}},
    ],
    'propose visit': ['bookVisit', {body: {...booking, proposal: true}}],
    'confirm visit': ['bookVisit', {body: booking}],
    'cancel proposal': ['cancelVisit', {body: {id, appointmentId}}],
    'upload report': ['uploadReport', {body: {id}, file: pdf()}],
    close: ['changeStatus', {body: {id, status: 'closed'}}],
  };
}

describeBackends(signIn => {
  let assignee: UserClient;
  let expert: UserClient;
  let otherOwner: UserClient;
  beforeAll(async () => {
    assignee = await signIn('expert');
    expert = await signIn('expert');
    otherOwner = await signIn('owner');
  });

  describe.each(STATUSES)('a file in status %s', status => {
    const columnIndex = STATUSES.indexOf(status);
    const allowsProposal = ['in_progress', 'appointment_confirmed'].includes(status);
    let owner: UserClient;
    let file: OwnerFile;
    beforeAll(async () => {
      owner = await signIn('owner');
      file = await fileIn(status, {owner, expert: assignee});
    });

    /** Returns the matrix cell for `action`, and replaces `file` when the action used it up. */
    async function runAction(action: string, client: UserClient): Promise<string> {
      const params = {id: file.id};
      const booking = freeHour();
      if (action.endsWith('proposal') && allowsProposal) {
        const proposed = await assignee.call('bookVisit', {
          params,
          body: {...booking, proposal: true},
        });
        file.version = proposed.version;
      }

      const [callName, input] = buildRequests(file, booking)[action];
      const result = await client.call(callName as any, {params, ...input}).catch(catchRefusal);
      const updated = await owner.call('getFile', {params}).catch(catchRefusal);
      if (result instanceof Refusal) {
        expect(updated, `rejected "${action}"`).toMatchObject({version: file.version});
        return String(result.status);
      }

      const isReusable = updated.status === status && action !== 'save';
      file = isReusable ? (updated as OwnerFile) : await fileIn(status, {owner, expert: assignee});
      return updated instanceof Refusal
        ? 'deleted'
        : STATUS_LABELS[STATUSES.indexOf(updated.status)];
    }

    function listExpectedOutcomes(role: string) {
      return ROWS.filter(row => row[1] === role).map(([action, , ...cells]) => [
        action,
        cells[columnIndex],
      ]);
    }

    it.each(['owner', 'expert'])(
      'gives the expected outcome for every action of the %s',
      async role => {
        for (const [action, expected] of listExpectedOutcomes(role)) {
          expect(await runAction(action, role === 'owner' ? owner : expert), action).toBe(expected);
        }
      },
    );

    it('rejects every action of another owner', async () => {
      for (const [action, ownerOutcome] of listExpectedOutcomes('owner')) {
        expect(await runAction(action, otherOwner), action).toBe(
          ownerOutcome === '403' ? '403' : '404',
        );
      }
    });
  });
});
