import {
  addressKeyOf,
  checkComplete,
  coverOf,
  formatFileNumber,
  luxembourgYear,
  purgeDateFor,
  searchTermsOf,
} from '@heemfolio/contract';
import {sql} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {formatSearchVector} from '../inbox/textSearch';
import {announce} from '../notifications/announce';
import {changeFile} from './changeFile';
import type {FileHead} from './findFile';
import {readFile, type Reader} from './readFile';
import {statement} from './statement';
import {fileCounters} from './tables';

const countOneMore = statement<{year: number}, {last: number}>('count_one_more_file', db =>
  db
    .insert(fileCounters)
    .values({year: sql.placeholder('year'), last: 1})
    .onConflictDoUpdate({target: fileCounters.year, set: {last: sql`${fileCounters.last} + 1`}})
    .returning({last: fileCounters.last}),
);

/** Holds the year's counter until the commit, so that numbers have no gaps. */
async function drawFileNumber(tx: Transaction, now: Date): Promise<string> {
  const year = luxembourgYear(now);
  const [{last}] = (await countOneMore(tx, {year})) as [{last: number}];
  return formatFileNumber(year, last);
}

export function submitFile(context: Context, viewer: Reader, fileId: string): Promise<JsonText> {
  const action = (_tx: Transaction, file: FileHead) => (file.fileNumber === null ? 'submit' : null);
  return changeFile(context, {viewer, fileId, action}, async (tx, _file, now) => {
    const draft = await readFile(tx, viewer, fileId);
    checkComplete(draft);
    // Before the number is drawn, since every other submission waits from then on.
    await announce(tx, context, {fileId, kind: 'received'});
    const fileNumber = await drawFileNumber(tx, now);
    const purgeAt = purgeDateFor(now);
    return {
      set: {
        fileNumber,
        submittedAt: now,
        consentAt: now,
        updatedAt: now,
        purgeAt,
        eraseAt: purgeAt,
        coverMediaRef: coverOf(draft.rooms),
        searchTerms: formatSearchVector(searchTermsOf({...draft, fileNumber})),
        addressKey: draft.property && addressKeyOf(draft.property),
      },
      news: 'file',
    };
  });
}
