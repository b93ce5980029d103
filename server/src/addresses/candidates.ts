import {COST, MAX_COST_GAP} from './costs';
import {sumUnmatchedCosts, type Query} from './query';
import type {StreetEntry, StreetIndex} from './streetIndex';

const MAX_CANDIDATE_COUNT = 40;

/** `score` is the cost that the streets in `postings` avoid by matching a part of the query. */
interface ScoredPostings {
  postings: number[];
  score: number;
}

/** Returns one clause for each token and one for the house number. */
function buildClauses(streetIndex: StreetIndex, {tokens, houseSpans}: Query): ScoredPostings[][] {
  const tokenClauses = tokens.map(({expansions, unmatchedCost}) =>
    [...expansions].flatMap(([term, cost]) => [
      {postings: term.namePostings, score: unmatchedCost - cost + COST.omittedCommonTerm},
      {postings: term.localityPostings, score: unmatchedCost - cost},
      {postings: term.aliasPostings, score: unmatchedCost - cost - COST.localityAlias},
    ]),
  );
  const houseClause = houseSpans.map(({houseKey, start, end}) => ({
    postings: streetIndex.housePostings.get(houseKey) ?? [],
    score: sumUnmatchedCosts(tokens.slice(start, end)),
  }));
  return [...tokenClauses, houseClause];
}

/** Sums, for each entry, its highest score in each clause. */
function scoreEntries(entryCount: number, clauses: ScoredPostings[][]): Float32Array {
  const scores = new Float32Array(entryCount);
  const lastScoredClause = new Int8Array(entryCount).fill(-1);
  clauses.forEach((clause, clauseIndex) => {
    const highestFirst = clause
      .filter(({postings}) => postings.length > 0)
      .sort((first, second) => second.score - first.score);
    for (const {postings, score} of highestFirst) {
      for (const entryIndex of postings) {
        if (lastScoredClause[entryIndex] !== clauseIndex) {
          lastScoredClause[entryIndex] = clauseIndex;
          scores[entryIndex] = (scores[entryIndex] ?? 0) + score;
        }
      }
    }
  });
  return scores;
}

/** Returns the indexes of the highest `scores`, best first, without sorting the whole array. */
function selectTopIndexes(scores: Float32Array): number[] {
  const top: {index: number; score: number}[] = [];
  const getMinScore = () => (top[0]?.score ?? 0) - MAX_COST_GAP;
  let threshold = 0;
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index] ?? 0;
    if (score > threshold) {
      const insertionIndex = top.findIndex(item => item.score < score);
      top.splice(insertionIndex === -1 ? top.length : insertionIndex, 0, {index, score});
      top.splice(MAX_CANDIDATE_COUNT);
      threshold = Math.max(top[MAX_CANDIDATE_COUNT - 1]?.score ?? 0, getMinScore());
    }
  }
  return top.filter(item => item.score > getMinScore()).map(item => item.index);
}

/** The first search phase: selects, from posting lists alone, the streets to score in full. */
export function findCandidates(streetIndex: StreetIndex, query: Query): StreetEntry[] {
  const {entries} = streetIndex;
  const scores = scoreEntries(entries.length, buildClauses(streetIndex, query));
  return selectTopIndexes(scores).flatMap(entryIndex => entries[entryIndex] ?? []);
}
