import type {CallInput, OwnerFile, Role} from '@heemfolio/contract';
import {test as base, expect} from '@playwright/test';
import {randomBytes} from 'node:crypto';
import {mailedCode, waitForMail, type Mail, type ReadMail} from '../../../dev/mail';
import {signIn, type Client} from '../../../dev/samples/client';
import {makeFile, type FileOrder} from '../../../dev/samples/makeFile';
import {createPhone, type Phone, type PhoneOptions} from './phone';
import {startServer, type Server} from './server';

export {expect, type Client, type Phone};
export * from '../../../dev/samples/content';
export * from './uploads';

type AccountDetails = CallInput<'changeAccount'>['body'];

export interface Fixtures {
  /** A new account, as a signed-in API client. */
  newAccount(role: Role, details?: AccountDetails): Promise<Client>;
  /** A fresh install, signed in unless the account is null. Its console errors fail the test. */
  openPhone(account: Client | null, options?: PhoneOptions): Promise<Phone>;
  newFile(order: Omit<FileOrder, 'expert'> & {expert?: Client}): Promise<OwnerFile>;
  /** The phone of a new owner, with that owner's API client. */
  owner: Phone & {api: Client};
  expert: Phone & {api: Client};
  mail: {
    to: ReadMail;
    waitFor(to: string, words: RegExp): Promise<Mail>;
    codeAfter(to: string, ask: () => Promise<unknown>): Promise<string>;
  };
}

export function newEmail(role: Role = 'owner'): string {
  return `${role}-${randomBytes(4).toString('hex')}@example.com`;
}

/** The tests of a worker share one server, so an expert's inbox also holds other tests' files. */
export const test = base.extend<Fixtures, {server: Server}>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startServer(process.env.PREVIEW_BUILD!);
      await use(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  newAccount: ({server}, use) =>
    use(async (role, details) => {
      const email = newEmail(role);
      if (role === 'expert') {
        await server.addExpert(email);
      }
      const client = await signIn(server.connection, email);
      if (details) {
        client.session.user = await client.call('changeAccount', {body: details});
      }
      return client;
    }),

  async openPhone({browser, server}, use) {
    const phones: Phone[] = [];
    await use(async (account, options) => {
      const phone = await createPhone(browser, account, {baseURL: server.origin, ...options});
      phones.push(phone);
      await phone.launch();
      return phone;
    });
    const errors = phones.flatMap(phone => phone.unexpectedErrors());
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(errors, 'errors in the browser').toEqual([]);
  },

  async newFile({newAccount}, use) {
    let someExpert: Promise<Client> | undefined;
    await use(async ({expert, ...order}) =>
      makeFile({...order, expert: expert ?? (await (someExpert ??= newAccount('expert')))}),
    );
  },

  async owner({newAccount, openPhone}, use) {
    const api = await newAccount('owner');
    await use({...(await openPhone(api)), api});
  },

  async expert({newAccount, openPhone}, use) {
    const api = await newAccount('expert', {name: 'Sample Expert'});
    await use({...(await openPhone(api)), api});
  },

  mail: ({server}, use) => {
    const {readMail} = server.connection;
    return use({
      to: readMail,
      waitFor: (to, words) =>
        waitForMail(readMail, to, ({subject, text}) => words.test(`${subject}\n${text}`)),
      codeAfter: (to, ask) => mailedCode(readMail, to, ask),
    });
  },
});
