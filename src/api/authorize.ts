import {Refusal, type Session} from '@heemfolio/contract';
import {jwtDecode} from 'jwt-decode';
import type {Clock} from '../utils/clock';
import {intercept, type Backend} from './backend';

/** A token is renewed this early, so that no upload is sent only to be refused. */
const EXPIRY_MARGIN_MS = 30_000;

interface AuthorizationParts {
  backend: Backend;
  clock: Clock;
  session: Session;
  onRenewed(session: Session): Promise<void>;
  /** The server no longer accepts this sign-in. Lack of network never causes it. */
  onEnded(): void;
}

interface Authorization {
  api: Backend;
  /** From now on nothing is sent, and answers still on their way are dropped. */
  revoke(): void;
}

function refusesToken(error: unknown): boolean {
  return (
    error instanceof Refusal && (error.code === 'unauthenticated' || error.code === 'session_ended')
  );
}

/** Binds a backend to one sign-in for good, so that it can never carry another account's token. */
export function authorize({
  backend,
  clock,
  session,
  onRenewed,
  onEnded,
}: AuthorizationParts): Authorization {
  const revocation = new AbortController();
  let tokens = session;
  let renewal: Promise<void> | undefined;
  let serverAheadMs = 0;
  let hasEnded = false;

  function checkStanding(): void {
    if (hasEnded || revocation.signal.aborted) {
      throw new Refusal('session_ended');
    }
  }

  function endIfRefused(error: unknown): never {
    if (refusesToken(error) && !hasEnded && !revocation.signal.aborted) {
      hasEnded = true;
      onEnded();
    }
    throw error;
  }

  // The old refresh token is kept until a new one arrives, so a lost reply only means asking again.
  async function renew(): Promise<void> {
    const renewed = await backend
      .call(
        'refreshSession',
        {body: {refreshToken: tokens.refreshToken}},
        {signal: revocation.signal},
      )
      .catch(endIfRefused);
    checkStanding();
    const {iat} = jwtDecode(renewed.accessToken);
    serverAheadMs = iat === undefined ? 0 : iat * 1_000 - clock.now();
    tokens = renewed;
    await onRenewed(renewed);
  }

  async function successorOf(accessToken: string): Promise<string> {
    if (accessToken === tokens.accessToken) {
      renewal ??= renew().finally(() => (renewal = undefined));
      await renewal;
    }
    checkStanding();
    return tokens.accessToken;
  }

  function isExpiring(accessToken: string): boolean {
    const {exp = Infinity} = jwtDecode(accessToken);
    return exp * 1_000 - EXPIRY_MARGIN_MS <= clock.now() + serverAheadMs;
  }

  const api = intercept(backend, async send => {
    checkStanding();
    const current = tokens.accessToken;
    const accessToken = isExpiring(current) ? await successorOf(current) : current;
    const answer = await send({accessToken}).catch(async (error: unknown) => {
      if (!refusesToken(error)) {
        throw error;
      }
      checkStanding();
      return send({accessToken: await successorOf(accessToken)}).catch(endIfRefused);
    });
    // `hasEnded` alone drops no response: this call may be the one that ended the session.
    if (revocation.signal.aborted) {
      throw new Refusal('session_ended');
    }
    return answer;
  });

  return {api, revoke: () => revocation.abort()};
}
