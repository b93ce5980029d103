/** What each difference between the typed text and an address costs. The cheapest address is first. */
export const COST = {
  /** A typed word that the address lacks. */
  strayWord: 1,
  strayCommonWord: 0.6,
  strayShortWord: 0.35,

  typo: 0.4,
  twoTypos: 0.55,
  /** The last word, still being typed. */
  unfinishedWord: 0.15,
  unfinishedNumber: 0.3,
  /** An earlier word cut short, such as an initial. */
  shortenedWord: 0.25,

  /** A word of the street's name that was not typed. */
  omittedWord: 0.12,
  omittedCommonWord: 0.03,
  /** Tells the Rue de Mersch in Bissen from the Rue de Bissen in Mersch. */
  brokenOrder: 0.02,

  /** 12A for 12. */
  houseWithSuffix: 0.25,
  otherHouse: 0.5,
  /** For each house of the street already listed, so that equally likely streets take turns. */
  furtherHouse: 0.04,

  /** Nothing that costs this much more than the best is offered. */
  widestGap: 0.95,
} as const;
