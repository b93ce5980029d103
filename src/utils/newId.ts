import {v4} from 'uuid';

/** The phone makes the ids, so that every write is safe to repeat. */
export function newId(): string {
  return v4();
}
