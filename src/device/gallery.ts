export interface PickedPicture {
  /** A temporary URI. */
  uri: string;
  /** Empty when the platform does not provide it. */
  name: string;
}

export interface Gallery {
  /** Resolves to no pictures when cancelled. `limit` is at least one. */
  pick(limit: number): Promise<PickedPicture[]>;
}
