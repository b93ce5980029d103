import {test} from 'vitest';
import {runSchedule} from './support/simulation';

const SCHEDULE_COUNT = 1_000;
const BATCH_SIZE = 100;

const seedRanges = Array.from({length: SCHEDULE_COUNT / BATCH_SIZE}, (_, index) => ({
  firstSeed: index * BATCH_SIZE + 1,
  lastSeed: (index + 1) * BATCH_SIZE,
}));

test.for(seedRanges)(
  'seeds $firstSeed to $lastSeed end with one file, one number and every item once',
  async ({firstSeed, lastSeed}) => {
    for (let seed = firstSeed; seed <= lastSeed; seed++) {
      await runSchedule(seed).catch((cause: unknown) => {
        throw new Error(`runSchedule(${seed}) failed`, {cause});
      });
    }
  },
);
