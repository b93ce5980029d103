import {isOpen} from '@heemfolio/contract';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {Call, JsonText} from '../http/handlers';
import {changeFile} from './changeFile';
import type {FileHead} from './findFile';

/** Starting a file assigns it to that expert. */
export function changeStatus(
  context: Context,
  {viewer, params, body}: Call<'changeStatus'>,
): Promise<JsonText> {
  const fileId = params.id;
  const action = body.status === 'closed' ? 'close' : 'start';
  return changeFile(context, {...body, viewer, fileId, action}, () => ({
    set: action === 'start' ? {assigneeId: viewer.id} : {},
    note: body.note,
    announcement: {fileId, kind: body.status},
  }));
}

export function takeOver(
  context: Context,
  {viewer, params, body}: Call<'takeOverFile'>,
): Promise<JsonText> {
  const action = (_tx: Transaction, file: FileHead) =>
    file.assigneeId === viewer.id && isOpen(file.status) ? null : 'takeOver';
  return changeFile(context, {...body, viewer, fileId: params.id, action}, () => ({
    set: {assigneeId: viewer.id},
  }));
}
