import {
  Refusal,
  isRedacted,
  redactedFile,
  type ExpertFile,
  type OwnerFile,
  type Role,
  type Status,
} from '@heemfolio/contract';
import {eq, isNotNull, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {Queryable} from '../database/connect';
import {JsonText} from '../http/handlers';
import {expertFileJson, ownerFileJson} from './fileJson';
import {statement} from './statement';
import {files} from './tables';

export interface Reader<Audience extends Role = Role> {
  id: string;
  role: Audience;
}

/** Owners see their own files, and experts every file that was submitted. */
export function visibleTo(role: Role, readerId: string | Placeholder): SQL {
  return role === 'expert' ? isNotNull(files.submittedAt) : eq(files.ownerId, readerId);
}

function viewStatement(role: Role, json: SQL) {
  return statement<{fileId: string; readerId: string}, {json: string; status: Status}>(
    `${role}_file`,
    () => sql`select ${json}::text as json, ${files.status} from ${files}
      where ${files.id} = ${sql.placeholder('fileId')}
      and ${visibleTo(role, sql.placeholder('readerId'))}`,
  );
}

const selectView = {
  owner: viewStatement('owner', ownerFileJson),
  expert: viewStatement('expert', expertFileJson),
};

/** The whole file as this reader may see it, in one round trip. */
export async function readFileJson(
  db: Queryable,
  reader: Reader,
  fileId: string,
): Promise<JsonText> {
  const [row] = await selectView[reader.role](db, {fileId, readerId: reader.id});
  if (!row) {
    throw new Refusal('not_found');
  }
  return new JsonText(
    isRedacted(reader.role, row.status)
      ? JSON.stringify(redactedFile(JSON.parse(row.json)))
      : row.json,
  );
}

export async function readFile<Audience extends Role>(
  db: Queryable,
  reader: Reader<Audience>,
  fileId: string,
): Promise<{owner: OwnerFile; expert: ExpertFile}[Audience]> {
  return JSON.parse((await readFileJson(db, reader, fileId)).text);
}
