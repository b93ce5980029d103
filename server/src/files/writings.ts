import {LIMITS, checkRoomForOneMore} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {Call, JsonText} from '../http/handlers';
import {changeFile} from './changeFile';
import type {FileHead} from './findFile';
import {writings} from './tables';

type WritingCall = Call<'sendMessage'>;

async function write(
  tx: Transaction,
  file: FileHead,
  {viewer, body}: WritingCall,
  entry: {isPrivate: boolean; at: Date},
) {
  const ofSameKind = and(eq(writings.fileId, file.id), eq(writings.isPrivate, entry.isPrivate));
  checkRoomForOneMore(
    await tx.$count(writings, ofSameKind),
    entry.isPrivate ? LIMITS.privateNotes : LIMITS.messages,
  );
  await tx.insert(writings).values({
    ...body,
    ...entry,
    fileId: file.id,
    fileVersion: file.version,
    authorId: viewer.id,
    authorRole: viewer.role,
  });
}

export function sendMessage(context: Context, call: WritingCall): Promise<JsonText> {
  const {viewer, params, body} = call;
  const fileId = params.id;
  return changeFile(
    context,
    {...body, viewer, fileId, action: 'writeMessage'},
    async (tx, file, at) => {
      await write(tx, file, call, {isPrivate: false, at});
      return {news: 'message', announcement: {fileId, kind: `message_from_${viewer.role}`}};
    },
  );
}

export function addPrivateNote(context: Context, call: WritingCall): Promise<JsonText> {
  const {viewer, params, body} = call;
  const fileId = params.id;
  return changeFile(
    context,
    {...body, viewer, fileId, action: 'writeNote'},
    async (tx, file, at) => {
      await write(tx, file, call, {isPrivate: true, at});
      return {};
    },
  );
}
