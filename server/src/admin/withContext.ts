import type {Context} from '../context';
import {openContext} from '../openContext';
import {loadSettings, openParts} from '../openParts';

export async function withContext<Result>(
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const {context, close} = await openContext(await openParts(loadSettings()));
  try {
    return await work(context);
  } finally {
    await close();
  }
}
