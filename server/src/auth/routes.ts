import {DEFAULT_LANGUAGE} from '@heemfolio/contract';
import type {Context} from '../context';
import type {Authenticate, Handlers} from '../http/handlers';
import {refusePasskey, takeChallenge} from './passkeyChallenges';
import {passkeysOf, passkeyView, removePasskey} from './passkeyList';
import {beginRegistration, finishRegistration} from './passkeyRegistration';
import {beginPasskeySignIn, finishPasskeySignIn} from './passkeySignIn';
import {refreshSession, signOut, signOutEverywhere} from './sessions';
import {mailCode, signInWithCode} from './signInCodes';
import {clientOf, countAgainst} from './rateLimits';

export function authRoutes(context: Context, authenticate: Authenticate) {
  return {
    async requestCode({req, body}) {
      await countAgainst(context, 'codesByClient', clientOf(req));
      await mailCode(context, body.email, body.language ?? DEFAULT_LANGUAGE);
    },

    async verifyCode({req, body}) {
      await countAgainst(context, 'attemptsByClient', clientOf(req));
      return signInWithCode(context, body.email, body.code);
    },

    async getPasskeyOptions({req, body}) {
      await countAgainst(context, 'attemptsByClient', clientOf(req));
      return body.purpose === 'register'
        ? beginRegistration(context, (await authenticate(req)).id)
        : beginPasskeySignIn(context);
    },

    async verifyPasskey({req, body: {challengeId, response}}) {
      const {userId, expectations} = await takeChallenge(context, challengeId);
      if (userId === null) {
        return finishPasskeySignIn(context, response, expectations);
      }
      if (userId !== (await authenticate(req)).id) {
        refusePasskey();
      }
      return {passkey: await finishRegistration(context, userId, response, expectations)};
    },

    refreshSession: ({body}) => refreshSession(context, body.refreshToken),

    signOut: ({body}) =>
      (body.everywhere ? signOutEverywhere : signOut)(context, body.refreshToken),

    async listPasskeys({viewer}) {
      return {items: (await passkeysOf(context.db, viewer.id)).map(passkeyView), nextCursor: null};
    },

    removePasskey: ({viewer, params}) => removePasskey(context, viewer.id, params.id),
  } satisfies Partial<Handlers>;
}
