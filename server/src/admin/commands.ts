import {existsSync} from 'node:fs';
import {copyFile} from 'node:fs/promises';
import {basename, join, resolve} from 'node:path';
import {emailSchema} from '@heemfolio/contract';
import {addExpert, listExpertEmails, removeExpert} from '../accounts/experts';
import {importAddresses} from '../addresses/importAddresses';
import {PACKED_LIST} from '../addresses/listFile';
import {packedPath} from '../assets';
import {purge} from '../retention/purge';
import {check} from './check';
import {withContext} from './withContext';

export interface Command {
  name: string;
  /** In square brackets when it may be left out. */
  argument?: string;
  summary: string;
  run(argument?: string): Promise<void>;
}

function emailOf(typed: string | undefined): string {
  const {data: email} = emailSchema.safeParse(typed);
  if (!email) {
    throw new Error(typed ? `"${typed}" is not an e-mail address.` : 'Give an e-mail address.');
  }
  return email;
}

/** npm moves to the package's folder, and notes in INIT_CWD where the command was typed. */
function sourceOf(typed: string): string {
  return /^https?:\/\//i.test(typed) ? typed : resolve(process.env.INIT_CWD ?? '', typed);
}

export const COMMANDS: Command[] = [
  {
    name: 'expert add',
    argument: 'EMAIL',
    summary: 'Let this address sign in as an expert',
    async run(typed) {
      const email = emailOf(typed);
      const isNew = await withContext(context => addExpert(context, email));
      console.log(
        isNew ? `${email} can now sign in as an expert.` : `${email} is an expert already.`,
      );
    },
  },
  {
    name: 'expert remove',
    argument: 'EMAIL',
    summary: "End an expert's access at once",
    async run(typed) {
      const email = emailOf(typed);
      const {openFiles, comingVisits} = await withContext(context => removeExpert(context, email));
      console.log(`${email} is no longer an expert, and is signed out everywhere.`);
      console.log(`Open files for a colleague to take over: ${openFiles}`);
      console.log(`Coming visits to move or cancel:         ${comingVisits}`);
    },
  },
  {
    name: 'expert list',
    summary: "List the experts' e-mail addresses",
    async run() {
      const emails = await withContext(listExpertEmails);
      console.log(emails.length > 0 ? emails.join('\n') : 'There is no expert yet.');
    },
  },
  {
    name: 'addresses import',
    argument: '[FILE or URL]',
    summary: 'Turn the official address file into the list that the server searches',
    async run(typed) {
      await importAddresses({source: typed ? sourceOf(typed) : undefined, output: process.stdout});
      if (existsSync(packedPath('dist'))) {
        await copyFile(PACKED_LIST, join(packedPath('dist'), 'assets', basename(PACKED_LIST)));
      }
      console.log('The server reads it at its next start.');
    },
  },
  {
    name: 'purge',
    summary: 'Run the nightly erasure now',
    async run() {
      const summary = await withContext(purge);
      console.log(`Files erased:                 ${summary.files}`);
      console.log(`Abandoned drafts erased:      ${summary.drafts}`);
      console.log(`Accounts erased:              ${summary.accounts}`);
      console.log(`Repeated after a restore:     ${summary.restored}`);
      console.log(`Owners warned:                ${summary.warnings}`);
    },
  },
  {name: 'check', summary: 'Test the database, storage, SMTP and address list', run: check},
];
