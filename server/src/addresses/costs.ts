/** The cost of each difference between a query and an address. Results are sorted by total cost. */
export const COST = {
  /** A query token that the address does not contain. */
  unmatchedToken: 1,
  unmatchedCommonToken: 0.6,
  unmatchedShortToken: 0.35,

  oneEdit: 0.4,
  twoEdits: 0.55,
  /** The last token is a prefix of the term: the user is still typing it. */
  lastWordPrefix: 0.15,
  lastNumberPrefix: 0.3,
  /** An earlier token is a prefix of the term, such as an initial. */
  innerPrefix: 0.25,
  /** Diddeleng for Dudelange. */
  localityAlias: 0.2,

  /** A term of the street name that the query does not contain. */
  omittedTerm: 0.12,
  omittedCommonTerm: 0.05,
  /** Replaces the two above, so that `Dalheim` lists that locality before any Rue de Dalheim. */
  omittedStreetName: 0.04,
  /** Distinguishes "Rue de Mersch, Bissen" from "Rue de Bissen, Mersch". */
  orderBreak: 0.02,

  /** 12A for 12. */
  houseSuffix: 0.25,
  otherHouse: 0.5,
  /** Added for each earlier result from the same street, so that tied streets are interleaved. */
  repeatedStreet: 0.04,
} as const;

/** Streets whose cost exceeds the best street's by this much are dropped. */
export const MAX_COST_GAP = 0.95;

export function compareByCost(first: {cost: number}, second: {cost: number}): number {
  return first.cost - second.cost;
}
