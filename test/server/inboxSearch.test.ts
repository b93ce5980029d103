import {afterAll, beforeAll, expect, it} from 'vitest';
import {fileIn} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let expert: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
  for (const day of ['2031-11-03', '2031-12-31', '2032-02-02']) {
    server.clock.set(new Date(day));
    await fileIn('received', {owner: await server.signInOwner()});
  }
  expert = await server.signInExpert();
});
afterAll(() => server.close());

it.each([
  ['VAL-2030', []],
  ['VAL-2031', ['VAL-2031-00002', 'VAL-2031-00001']],
  ['val-2031-000', ['VAL-2031-00002', 'VAL-2031-00001']],
  ['VAL-2031-00001', ['VAL-2031-00001']],
  ['VAL-2032-', ['VAL-2032-00001']],
])('finds the files whose number starts with %s', async (q, expectedNumbers) => {
  const {items} = await expert.call('listFiles', {query: {q}});
  expect(items.map(file => file.fileNumber)).toEqual(expectedNumbers);
});
