import {
  DEFAULT_LANGUAGE,
  LIMITS,
  MINUTE_MS,
  Refusal,
  type Language,
  type Session,
  type User,
} from '@heemfolio/contract';
import {UnsecuredJWT} from 'jose';
import {TEXTS} from '../../server/src/texts/texts';
import {now, type Handlers, type Memory, type SignIn} from './memory';
import {requestDeletion} from './ownerActions';

function sessionOf({id, user, refreshToken}: SignIn): Session {
  const token = new UnsecuredJWT({role: user.role, sid: id}).setSubject(user.id);
  return {accessToken: token.setIssuedAt().setExpirationTime('15m').encode(), refreshToken, user};
}

function findSignIn(memory: Memory, isWanted: (signIn: SignIn) => boolean): SignIn {
  const signIn = [...memory.signIns].find(isWanted);
  if (!signIn) {
    throw new Refusal('session_ended');
  }
  return signIn;
}

export function authenticate(memory: Memory, accessToken = ''): SignIn {
  let signInId: unknown;
  try {
    signInId = UnsecuredJWT.decode(accessToken).payload.sid;
  } catch {
    throw new Refusal('unauthenticated');
  }
  return findSignIn(memory, ({id}) => id === signInId);
}

export function accountHandlers(memory: Memory) {
  const codes = new Map<
    string,
    {code: string; language: Language; expiresAt: number; tries: number}
  >();

  function openAccount(email: string, language: Language): User {
    const role = memory.expertEmails.includes(email) ? 'expert' : 'owner';
    const user = [...memory.users.values()].find(known => known.email === email) ?? {
      id: crypto.randomUUID(),
      email,
      name: null,
      phone: null,
      language,
      role,
      createdAt: now(),
    };
    memory.users.set(user.id, user);
    return user;
  }

  function endSignIns(isEnded: (signIn: SignIn) => boolean): void {
    memory.signIns = new Set([...memory.signIns].filter(signIn => !isEnded(signIn)));
  }

  return {
    requestCode({body: {email, language = DEFAULT_LANGUAGE}}) {
      const code = crypto
        .getRandomValues(new Uint32Array(LIMITS.codeDigits))
        .map(value => value % 10)
        .join('');
      codes.set(email, {
        code,
        language,
        tries: 0,
        expiresAt: Date.now() + LIMITS.codeMinutes * MINUTE_MS,
      });
      const {title, body} = TEXTS[language].signIn;
      memory.onMail({to: email, subject: title, text: `${body}\n\n${code}`});
    },

    verifyCode({body: {email, code}}) {
      const sent = codes.get(email);
      if (
        !sent ||
        ++sent.tries > LIMITS.codeAttempts ||
        sent.code !== code ||
        sent.expiresAt < Date.now()
      ) {
        throw new Refusal('code_invalid');
      }
      codes.delete(email);
      const user = openAccount(email, sent.language);
      const signIn = {
        id: crypto.randomUUID(),
        refreshToken: crypto.randomUUID(),
        user,
        notifications: [],
      };
      memory.signIns.add(signIn);
      return sessionOf(signIn);
    },

    refreshSession: ({body}) =>
      sessionOf(findSignIn(memory, ({refreshToken}) => refreshToken === body.refreshToken)),

    signOut({body}) {
      const own = [...memory.signIns].find(({refreshToken}) => refreshToken === body.refreshToken);
      endSignIns(signIn => (body.everywhere ? signIn.user === own?.user : signIn === own));
    },

    getAccount: ({viewer}) => viewer,
    changeAccount: ({viewer, body}) => Object.assign(viewer, body),

    deleteAccount({viewer}) {
      for (const {view} of memory.stored.values()) {
        if (view.ownerId === viewer.id) {
          requestDeletion(memory, {viewer, params: {id: view.id}});
        }
      }
      endSignIns(({user}) => user === viewer);
      memory.users.delete(viewer.id);
    },
  } satisfies Partial<Handlers>;
}
