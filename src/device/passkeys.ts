/** WebAuthn's JSON forms, passed between server and platform unchanged. */
export type PasskeyOptions = {challenge: string} & Record<string, unknown>;
export type PasskeyResponse = {id: string} & Record<string, unknown>;

export type PasskeyOutcome =
  {outcome: 'done'; response: PasskeyResponse} | {outcome: 'cancelled' | 'none' | 'failed'};

export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyOptions): Promise<PasskeyOutcome>;
  get(options: PasskeyOptions): Promise<PasskeyOutcome>;
}
