import {randomUUID} from 'node:crypto';
import type {ExpertFile, FileDocument} from '@heemfolio/contract';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {HOUSE, fileIn, pdf} from '../server/fileFixtures';
import {describeBackends, type UserClient} from './backends';
import {getSummary} from './getSummary';

const createMessage = (text: string) => ({id: randomUUID(), text});

describeBackends(signIn => {
  let owner: UserClient;
  let expert: UserClient;
  let colleague: UserClient;
  let params: {id: string};
  let plans: FileDocument;
  let pendingCertificate: FileDocument;

  beforeAll(async () => {
    expert = await signIn('expert');
    colleague = await signIn('expert');
    await expert.call('changeAccount', {body: {name: 'Sample Expert'}});
  });
  beforeEach(async () => {
    owner = await signIn('owner');
    const {id, documents} = await fileIn('received', {owner});
    params = {id};
    [plans, pendingCertificate] = documents;
  });

  const uploadDocument = (documentId?: string) =>
    owner.call('uploadMedia', {
      params,
      body: {id: randomUUID(), documentId, docType: 'plans'},
      file: pdf(),
    });

  describe('document requests', () => {
    const requestDocument = (body: object = {}) =>
      expert.call('requestDocument', {
        params,
        body: {id: randomUUID(), docType: 'notarial_deed', ...body},
      });

    it('adds one requested document, idempotently', async () => {
      const deed = {id: randomUUID(), note: 'All pages'};
      await requestDocument(deed);
      expect((await requestDocument(deed)).documents).toMatchObject([
        plans,
        pendingCertificate,
        {...deed, state: 'requested'},
      ]);
    });

    it('reuses a pending_later document of the same type', async () => {
      const {documents} = await requestDocument({docType: 'energy_certificate'});
      expect(documents).toEqual([plans, {...pendingCertificate, state: 'requested'}]);
    });

    it("flags the request in the owner's list", async () => {
      await requestDocument();
      expect(await getSummary(owner, params.id)).toMatchObject({
        documentsToSend: 2,
        news: ['document'],
      });
    });

    it('rejects the id of an existing document', async () => {
      await expect(requestDocument({id: plans.id})).rejects.toThrow('validation_failed');
    });
  });

  describe('document reviews', () => {
    const REJECTION = {verdict: 'rejected', reason: 'unreadable', note: 'Page 2'};

    async function reviewDocument(documentId: string, review: any) {
      const {documents} = await expert.call('reviewDocument', {
        params: {...params, documentId},
        body: {id: randomUUID(), ...review},
      });
      return documents.find(document => document.id === documentId);
    }

    it('records an acceptance', async () => {
      expect(await reviewDocument(plans.id, {verdict: 'accepted'})).toEqual({
        ...plans,
        verdict: 'accepted',
      });
    });

    it('reopens a rejected document with the reason and note', async () => {
      expect(await reviewDocument(plans.id, REJECTION)).toMatchObject({
        state: 'requested',
        rejectionReason: 'unreadable',
        note: 'Page 2',
      });
    });

    it('clears the verdict when new content is uploaded', async () => {
      await reviewDocument(plans.id, REJECTION);
      await uploadDocument(plans.id);
      const {documents} = await expert.call('getFile', {params});
      expect(documents[0]).toMatchObject({state: 'uploaded', verdict: null, rejectionReason: null});
    });

    it('requires an uploaded document', async () => {
      await expect(reviewDocument(pendingCertificate.id, {verdict: 'accepted'})).rejects.toThrow(
        'status_forbids',
      );
    });
  });

  describe('messages and notes', () => {
    it('lists messages in order with their authors', async () => {
      await expert.call('sendMessage', {params, body: createMessage('Is the attic open?')});
      const {messages} = await owner.call('sendMessage', {params, body: createMessage('Yes')});
      expect(messages).toMatchObject([
        {text: 'Is the attic open?', authorRole: 'expert', authorName: 'Sample Expert'},
        {text: 'Yes', authorRole: 'owner', authorName: 'Sample Owner'},
      ]);
    });

    it('stores a retried message once', async () => {
      const input = {params, body: createMessage('Moien')};
      await owner.call('sendMessage', input);
      expect((await owner.call('sendMessage', input)).messages).toHaveLength(1);
    });

    it('shows private notes to experts only', async () => {
      await expert.call('addPrivateNote', {params, body: createMessage('Check the roof')});
      expect(await colleague.call('getFile', {params})).toMatchObject({
        privateNotes: [{text: 'Check the roof', authorName: 'Sample Expert'}],
      });
      expect(JSON.stringify(await owner.call('getFile', {params}))).not.toContain('roof');
    });
  });

  it('flags to each reader what the other side did since markFileSeen', async () => {
    await expert.call('markFileSeen', {params});
    await owner.call('sendMessage', {params, body: createMessage('Moien')});
    await uploadDocument();
    expect((await getSummary(expert, params.id)).news).toEqual(['document', 'message']);
    expect((await getSummary(colleague, params.id)).news).toEqual(['file', 'document', 'message']);
    expect((await getSummary(owner, params.id)).news).toEqual([]);
  });

  describe('the same-address warning', () => {
    const createFileAt = (addressLine: string, status: any = 'received') =>
      fileIn(status, {owner, expert}, {property: {...HOUSE, addressLine}});
    const listSameAddressFiles = async (id: string) =>
      ((await expert.call('getFile', {params: {id}})) as ExpertFile).sameAddressFiles;

    it('matches another spelling but not another house number', async () => {
      const file = await createFileAt('3B, Cité "Pënscherbierg"');
      const {id, fileNumber} = await createFileAt('cite penscherbierg 3 b');
      await createFileAt('3, Cité Pënscherbierg');
      expect(await listSameAddressFiles(file.id)).toEqual([{id, fileNumber}]);
    });

    it('ignores files that are not open', async () => {
      const file = await createFileAt('7, Rue du Moulin');
      for (const status of ['draft', 'closed', 'deletion_requested']) {
        await createFileAt('7, Rue du Moulin', status);
      }
      expect(await listSameAddressFiles(file.id)).toEqual([]);
    });
  });
});
