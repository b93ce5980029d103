import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {LIMITS} from '@heemfolio/contract';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {toCsv} from './addressFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const TYPED_ADDRESS = {addressLine: '12A, Om Bongert', postcode: '5682', locality: 'Dalheim'};
const POSITION = {lat: 49.5454, lon: 6.2601};

let directory: string;
let server: TestServer;
let owner: SignedIn;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'heemfolio-addresses-'));
  const listPath = join(directory, 'addresses.csv');
  await writeFile(listPath, toCsv());
  server = await startTestServer({environment: {ADDRESS_LIST: listPath}});
  owner = await server.signInOwner();
});
afterAll(async () => {
  await server.close();
  await rm(directory, {recursive: true});
});

test('GET /addresses searches the list named by ADDRESS_LIST', async () => {
  const {body} = await owner.request('/addresses?q=om+bongert+12a+dalheim');
  expect(body[0]).toEqual({...TYPED_ADDRESS, ...POSITION});
});

test('GET /addresses returns an empty array for an empty q', async () => {
  expect(await owner.request('/addresses?q=')).toMatchObject({status: 200, body: []});
});

test('GET /addresses rejects a q over the length limit', async () => {
  const query = {q: 'a'.repeat(LIMITS.searchLength + 1)};
  expect((await owner.send('searchAddresses', {query})).status).toBe(422);
});

test('the searched text is not logged', async () => {
  const logCount = server.logs.length;
  await owner.call('searchAddresses', {query: {q: 'bongert'}});
  await expect.poll(() => server.logs.length).toBeGreaterThan(logCount);
  expect(server.logs.join('')).not.toMatch(/bongert/i);
});

test('GET /addresses/nearby returns the nearest address first', async () => {
  const [nearest] = await owner.call('listNearbyAddresses', {query: POSITION});
  expect(nearest).toEqual({...TYPED_ADDRESS, ...POSITION});
});

test('GET /addresses/nearby rejects a latitude out of range', async () => {
  expect((await owner.request('/addresses/nearby?lat=91&lon=6')).status).toBe(422);
});

test('GET /addresses/place returns coordinates and their precision', async () => {
  const {place} = await owner.call('placeAddress', {query: TYPED_ADDRESS});
  expect(place).toEqual({...POSITION, precision: 'house'});
});

test('GET /addresses/place rejects a foreign town whose postcode is also a Luxembourg one', async () => {
  const query = {addressLine: '1, Rue Haute', postcode: '1140', locality: 'Bruxelles'};
  expect(await owner.send('placeAddress', {query})).toMatchObject({
    status: 422,
    body: {fields: [{path: 'locality', code: 'outside_luxembourg'}]},
  });
});
