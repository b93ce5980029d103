import {COST} from './costs';
import type {Query} from './query';
import type {IndexedStreet, StreetIndex} from './streetIndex';

const SHORTLIST_LENGTH = 40;

/** A way in which some streets account for a part of the text, and what that saves them. */
interface Evidence {
  ranks: number[];
  saving: number;
}

/** One group for each word and one for the house number. A street gains from each group once. */
function evidenceFor(index: StreetIndex, {words, houses}: Query): Evidence[][] {
  const forWords = words.map(({meanings, strayCost}) =>
    [...meanings].flatMap(([term, cost]) => [
      {ranks: term.inName, saving: strayCost - cost + COST.omittedCommonWord},
      {ranks: term.inPlace, saving: strayCost - cost},
    ]),
  );
  const forHouse = houses.map(({label, start, end}) => ({
    ranks: index.ranksByLabel.get(label) ?? [],
    saving: words.slice(start, end).reduce((sum, word) => sum + word.strayCost, 0),
  }));
  return [...forWords, forHouse];
}

function ranksOfHighest(savings: Float32Array): number[] {
  const best: {rank: number; saving: number}[] = [];
  let threshold = 0;
  for (let rank = 0; rank < savings.length; rank++) {
    const saving = savings[rank] ?? 0;
    if (saving > threshold) {
      const place = best.findIndex(entry => entry.saving < saving);
      best.splice(place === -1 ? best.length : place, 0, {rank, saving});
      best.splice(SHORTLIST_LENGTH);
      threshold = best[SHORTLIST_LENGTH - 1]?.saving ?? 0;
    }
  }
  return best.map(entry => entry.rank);
}

/** The streets worth a close look, found from the index alone. */
export function shortlist(index: StreetIndex, query: Query): IndexedStreet[] {
  const savings = new Float32Array(index.ranked.length);
  const lastGroup = new Int8Array(index.ranked.length).fill(-1);
  evidenceFor(index, query).forEach((evidence, group) => {
    for (const {ranks, saving} of evidence.sort((a, b) => b.saving - a.saving)) {
      for (const rank of ranks) {
        if (lastGroup[rank] !== group) {
          lastGroup[rank] = group;
          savings[rank] = (savings[rank] ?? 0) + saving;
        }
      }
    }
  });
  return ranksOfHighest(savings).flatMap(rank => index.ranked[rank] ?? []);
}
