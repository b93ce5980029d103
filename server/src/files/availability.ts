import {areSameSlots, isAllowed, refuseFaults, slotFaults, type Slot} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {changeFile} from './changeFile';
import type {FileHead} from './findFile';
import type {Reader} from './readFile';
import {slots} from './tables';

export async function replaceSlots(
  tx: Transaction,
  fileId: string,
  wanted: Slot[],
  now: Date,
): Promise<void> {
  refuseFaults(slotFaults(wanted, now));
  await tx.delete(slots).where(eq(slots.fileId, fileId));
  await tx.insert(slots).values(wanted.map(slot => ({...slot, fileId})));
}

export function changeSlots(
  context: Context,
  viewer: Reader,
  fileId: string,
  wanted: Slot[],
): Promise<JsonText> {
  async function action(tx: Transaction, file: FileHead) {
    const held = await tx.select().from(slots).where(eq(slots.fileId, fileId));
    const isRepeat =
      isAllowed('changeSlots', viewer.role, file.status) && areSameSlots(held, wanted);
    return isRepeat ? null : 'changeSlots';
  }
  return changeFile(context, {viewer, fileId, action}, async (tx, _file, now) => {
    await replaceSlots(tx, fileId, wanted, now);
    return {news: 'answer', announcement: {fileId, kind: 'slots_changed'}};
  });
}
