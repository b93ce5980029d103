export type ScanOutcome =
  {outcome: 'scanned'; pageUris: string[]} | {outcome: 'cancelled' | 'unavailable'};

export interface Scanner {
  /** Needs the camera permission first. Pages are temporary pictures of any size. */
  scan(): Promise<ScanOutcome>;
}
