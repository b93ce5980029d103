import {
  DOCUMENT_TYPE,
  PHOTO_TYPE,
  luxembourgInstant,
  type FileContentInput,
  type OwnerFile,
  type RoomType,
  type Status,
  type SubmittedStatus,
} from '@heemfolio/contract';
import type {Client} from './client';
import {sampleContent, weekdayAhead} from './content';
import {pagesAsPdf} from './drawings/page';
import {paperPages, type Paper} from './drawings/papers';
import {drawScene, type Scene} from './drawings/scenes';

const ROOM_SCENES: Partial<Record<RoomType, Scene>> = {
  kitchen: 'kitchen',
  bedroom: 'bedroom',
  bathroom: 'bathroom',
  plot: 'plot',
};

export interface FileOrder {
  owner: Client;
  /** Moves the file on from `received`. */
  expert: Client;
  status: Status;
  content?: Partial<FileContentInput>;
  visitAt?: Date;
  /** Chooses the colours of the photos. */
  palette?: number;
}

type Job = FileOrder & {params: {id: string}; content: FileContentInput};

function paper(kind: Paper, {property}: FileContentInput) {
  const {addressLine, postcode, locality} = property;
  return pagesAsPdf(paperPages(kind, `${addressLine}, L-${postcode} ${locality}`));
}

async function saveDraft({owner, params, content, palette = 0}: Job) {
  await owner.call('createFile', {body: params});
  await owner.call('saveFile', {params, body: content});
  const outside = content.property.type === 'house' ? 'house' : 'apartmentBlock';
  for (const {id: roomId, roomType, photos} of content.rooms) {
    const scene = roomType === 'exterior' ? outside : (ROOM_SCENES[roomType] ?? 'livingRoom');
    await Promise.all(
      photos.map(async ({id}, angle) => {
        const jpeg = await owner.toJpeg(drawScene(scene, {palette, angle}));
        await owner.upload('uploadMedia', {params, body: {id, roomId}}, PHOTO_TYPE, jpeg);
      }),
    );
  }
  for (const {id, docType} of content.documents.filter(({state}) => state !== 'pending_later')) {
    const pdf = await paper(docType, content);
    await owner.upload('uploadMedia', {params, body: {id, docType, pages: 1}}, DOCUMENT_TYPE, pdf);
  }
}

async function confirmVisit({expert, params, visitAt}: Job) {
  const {items: booked} = await expert.call('listVisits', {query: {}});
  const start = visitAt ?? luxembourgInstant(weekdayAhead(3 + booked.length), '09:30');
  const body = {id: crypto.randomUUID(), startsAt: start.toISOString(), durationMin: 60};
  await expert.call('bookVisit', {params, body});
}

async function publishReport({expert, params, content}: Job) {
  const input = {params, body: {id: crypto.randomUUID()}};
  await expert.upload('uploadReport', input, DOCUMENT_TYPE, await paper('report', content));
}

const STEPS: Record<SubmittedStatus, {from: Status; take(job: Job): Promise<unknown>}> = {
  received: {
    from: 'draft',
    take: ({owner, params}) => owner.call('submitFile', {params, body: {consent: true}}),
  },
  in_progress: {
    from: 'received',
    take: ({expert, params}) =>
      expert.call('changeStatus', {params, body: {status: 'in_progress'}}),
  },
  appointment_confirmed: {from: 'in_progress', take: confirmVisit},
  report_ready: {from: 'appointment_confirmed', take: publishReport},
  closed: {
    from: 'report_ready',
    take: ({expert, params}) => expert.call('changeStatus', {params, body: {status: 'closed'}}),
  },
  deletion_requested: {
    from: 'received',
    take: ({owner, params}) => owner.call('requestDeletion', {params}),
  },
};

async function reach(status: Status, job: Job): Promise<void> {
  if (status === 'draft') {
    return saveDraft(job);
  }
  await reach(STEPS[status].from, job);
  await STEPS[status].take(job);
}

/** Brings a new file to a status through the calls that the app makes. */
export async function makeFile(order: FileOrder): Promise<OwnerFile> {
  const params = {id: crypto.randomUUID()};
  await reach(order.status, {...order, params, content: sampleContent(order.content)});
  return (await order.owner.call('getFile', {params})) as OwnerFile;
}
