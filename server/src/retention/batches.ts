import type {Context} from '../context';

export const BATCH_SIZE = 100;

/** Repeats `batch` until it finds nothing to do, and gives the sum of what it did. */
export async function inBatches(
  {stopping}: Context,
  batch: () => Promise<number>,
): Promise<number> {
  let total = 0;
  let count: number;
  do {
    stopping.throwIfAborted();
    count = await batch();
    total += count;
  } while (count > 0);
  return total;
}
