import {MINUTE_MS, Refusal} from '@heemfolio/contract';
import {createHash} from 'node:crypto';
import {expect} from 'vitest';
import type {Backend} from '../../../src/api/backend';
import type {LocalMedia} from '../../../src/types/media.types';
import {createJpegBytes, type DraftFixture} from './draftFixtures';
import type {Fault} from './fakeNetwork';
import {OTHER_OWNER_EMAIL, OWNER_EMAIL} from './memoryServer';
import {createDraft, downloadHashes, listHashes, queueLateDocument, submitDraft} from './scenarios';
import {createTestApp, type TestApp} from './testApp';

const ACTION_COUNT = 16;
const MAX_EVENTS_BETWEEN_ACTIONS = 30;
const MAX_FAULT_RATE = 0.4;
const MAX_FOREGROUND_COUNT = 5;
const MESSAGE = 'Here is the certificate';

const FAULTS: Fault[] = [
  'lost_request',
  'lost_reply',
  'lost_reply',
  'stalled_request',
  'stalled_reply',
  new Refusal('unauthenticated'),
  new Refusal('rate_limited', {retryAfterSeconds: 3}),
  new Refusal('internal'),
  new Refusal('unavailable'),
];

/** What one owner has been told, and can therefore expect of the server. */
interface OwnerModel {
  email: string;
  client: Backend;
  draft: DraftFixture;
  isSubmitted: boolean;
  /** Queued together with MESSAGE. */
  latePdf?: LocalMedia;
}

interface Simulation {
  app: TestApp;
  owners: OwnerModel[];
  current: OwnerModel;
}

/** A linear congruential generator. The seed is hashed, so that adjacent seeds are unrelated. */
function createRandom(seed: number): () => number {
  let state = createHash('sha256').update(String(seed)).digest().readUInt32BE();
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

async function listServerFiles({client}: OwnerModel) {
  return (await client.call('listFiles', {query: {}})).items;
}

async function submitEditedDraft(app: TestApp, owner: OwnerModel): Promise<void> {
  owner.draft.content = {...owner.draft.content, situationNote: `Edited at ${app.clock.now()}`};
  await submitDraft(app, owner.draft);
  owner.isSubmitted = true;
}

const ACTIONS = {
  kill: ({app}) => app.launch(),
  toggleNetwork: ({app}) => app.setOnline(!app.phone.isOnline),
  reconnect: ({app}) => app.setOnline(true),
  foreground: ({app}) => void app.runtime.resume(),
  pressRetry: ({app, current}) => app.account.queue.retry(current.draft.id),

  async switchAccount(simulation) {
    const {app, owners, current} = simulation;
    simulation.current = owners.find(owner => owner !== current)!;
    await app.signOut();
    await app.signIn(simulation.current.email);
  },

  async submitOrAddDocument({app, current}) {
    const {drafts, jobs, queue} = app.account;
    const {id} = current.draft;
    if (!current.isSubmitted) {
      await submitEditedDraft(app, current);
    } else if (!current.latePdf && !drafts.read(id) && !jobs.read(id)) {
      current.latePdf = await queueLateDocument(app, current.draft);
      await app.waitFor(queue.sendText(id, 'messages', MESSAGE));
    }
  },

  async takeBack({app, current}) {
    const {queue, jobs} = app.account;
    if (jobs.read(current.draft.id)?.content) {
      const outcome = await app.waitFor(queue.takeBack(current.draft.id)).catch(() => 'failed');
      current.isSubmitted = outcome !== 'withdrawn';
    }
  },

  /** As the retention job does. The server refuses once the file is received. */
  eraseServerDraft: ({current: {client, draft}}) =>
    Promise.allSettled([client.call('deleteDraft', {params: {id: draft.id}})]),
} satisfies Record<string, (simulation: Simulation) => unknown>;

const WEIGHTED_ACTIONS = [
  ...Object.values(ACTIONS),
  ...[ACTIONS.kill, ACTIONS.kill, ACTIONS.submitOrAddDocument, ACTIONS.submitOrAddDocument],
];

/** Stops early once the queue is empty, when the only events left are notification polls. */
async function advanceQueue({app, current}: Simulation, eventCount: number): Promise<void> {
  for (let index = 0; index < eventCount && app.account?.jobs.read(current.draft.id); index++) {
    await app.clock.fireNextTimer();
  }
}

async function assertInvariants({phone}: TestApp, owner: OwnerModel): Promise<void> {
  const isReceived = (await listServerFiles(owner)).some(file => file.fileNumber);
  if (isReceived) {
    expect(owner.isSubmitted, 'a withdrawn file was received').toBe(true);
  } else {
    const isIntact = owner.draft.media.every(({path}) => phone.files.has(path));
    expect(isIntact, 'local media was deleted before receipt').toBe(true);
  }
}

/** Ends the faults. From here on the owner only opens the app, and never presses Retry. */
async function drainQueue(app: TestApp, owner: OwnerModel): Promise<void> {
  app.network.clearFaults();
  app.setOnline(true);
  await app.signIn(owner.email);
  if (!owner.isSubmitted) {
    await submitEditedDraft(app, owner);
  }
  for (let count = 0; count < MAX_FOREGROUND_COUNT; count++) {
    if (app.account.jobs.read(owner.draft.id)) {
      void app.runtime.resume();
      await app.clock.advanceBy(MINUTE_MS / 2);
    }
  }
}

async function assertDelivered(owner: OwnerModel): Promise<string | null> {
  const {client, draft, latePdf} = owner;
  const expectedMedia = latePdf ? [...draft.media, latePdf] : draft.media;
  expect(await listServerFiles(owner)).toMatchObject([{id: draft.id, status: 'received'}]);
  const file = await client.call('getFile', {params: {id: draft.id}});
  expect(file.situationNote).toBe(draft.content.situationNote);
  expect(await downloadHashes(client, file)).toEqual(listHashes(expectedMedia));
  expect(file.sizeBytes).toBe(expectedMedia.reduce((sum, media) => sum + media.sizeBytes, 0));
  expect(file.messages.map(({text}) => text)).toEqual(latePdf ? [MESSAGE] : []);
  return file.fileNumber;
}

/** Two owners share a phone and each submits one file, under the faults and actions that `seed` draws. */
export async function runSchedule(seed: number): Promise<void> {
  const random = createRandom(seed);
  const drawIndex = (length: number) => Math.floor(random() * length);
  const app = createTestApp(random);
  await app.launch();

  const owners: OwnerModel[] = [];
  for (const email of [OWNER_EMAIL, OTHER_OWNER_EMAIL]) {
    await app.signIn(email);
    const photos = Array.from({length: 1 + drawIndex(4)}, () => createJpegBytes());
    const draft = await createDraft(app, {photos});
    owners.push({email, draft, client: app.server.createClient(email), isSubmitted: false});
  }
  const simulation = {app, owners, current: owners.at(-1)!};

  const faultRate = random() * MAX_FAULT_RATE;
  app.network.chooseFault = () =>
    random() < faultRate ? FAULTS[drawIndex(FAULTS.length)] : undefined;
  // Mostly short, with a long tail, so that requests overtake each other.
  app.network.getLatencyMs = () => 1 + 2_000 * random() ** 6;
  await submitEditedDraft(app, simulation.current);

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    await advanceQueue(simulation, drawIndex(MAX_EVENTS_BETWEEN_ACTIONS));
    await assertInvariants(app, simulation.current);
    if (app.account) {
      await WEIGHTED_ACTIONS[drawIndex(WEIGHTED_ACTIONS.length)]!(simulation);
    } else {
      await app.signIn(simulation.current.email);
    }
  }

  const fileNumbers = [];
  for (const owner of owners) {
    await assertInvariants(app, owner);
    await drainQueue(app, owner);
    fileNumbers.push(await assertDelivered(owner));
  }
  expect(fileNumbers.sort()).toEqual(['VAL-2027-00001', 'VAL-2027-00002']);
  expect(await app.findOnDisk('/drafts/')).toEqual([]);
  expect(await app.findOnDisk('/outbox/')).toEqual([]);
  expect(app.phone.crashes).toEqual([]);
}
