import {Refusal, type Role} from '@heemfolio/contract';
import {sql, type SQL} from 'drizzle-orm';
import type {Queryable, Transaction} from '../database/connect';
import {pick, selectAs} from './json';
import {visibleTo, type Reader} from './readFile';
import {statement} from './statement';
import {files, type FileRow} from './tables';

const headColumns = {
  ...pick(files, 'id', 'fileNumber', 'ownerId', 'assigneeId'),
  ...pick(files, 'status', 'version', 'sizeBytes', 'wrappedKey'),
};

/** The part of a file's row that its rules are decided on. */
export type FileHead = Pick<FileRow, keyof typeof headColumns>;

function headFinder<Db extends Queryable>(name: string, lock: SQL) {
  const statementFor = (role: Role) =>
    statement<{fileId: string; readerId: string}, FileHead>(`${name}_${role}_file`, () =>
      selectAs(
        headColumns,
        sql`from ${files} where ${files.id} = ${sql.placeholder('fileId')}
          and ${visibleTo(role, sql.placeholder('readerId'))} ${lock}`,
      ),
    );
  const select = {owner: statementFor('owner'), expert: statementFor('expert')};

  return async (db: Db, reader: Reader, fileId: string): Promise<FileHead> => {
    const [file] = await select[reader.role](db, {fileId, readerId: reader.id});
    if (!file) {
      throw new Refusal('not_found');
    }
    return file;
  };
}

export const findFile = headFinder('find', sql``);

/** Every write to a file or to its rows takes this lock first. */
export const lockFile = headFinder<Transaction>('lock', sql`for no key update`);
