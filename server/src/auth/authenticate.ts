import {setImmediate as endOfTurn} from 'node:timers/promises';
import {Refusal} from '@heemfolio/contract';
import {eq, sql} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Authenticate, Viewer} from '../http/handlers';
import {createAccessTokenReader} from './accessTokens';
import {sessions} from './tables';

const BEARER = /^Bearer (\S+)$/i;

/**
 * Nothing is cached, so a session that any server ended is refused on the very next request.
 * Requests that arrive in one turn of the event loop share a query instead.
 */
function createViewerFinder({db}: Context) {
  const query = db
    .select({id: users.id, role: users.role, language: users.language, sessionId: sessions.id})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('find_viewers');
  let waiting: string[] = [];
  let batch: Promise<Map<string, Viewer>> | undefined;

  async function runBatch(): Promise<Map<string, Viewer>> {
    await endOfTurn();
    const sessionIds = waiting;
    waiting = [];
    batch = undefined;
    const viewers = await query.execute({sessionIds});
    return new Map(viewers.map(viewer => [viewer.sessionId, viewer]));
  }

  return async (sessionId: string): Promise<Viewer | undefined> => {
    waiting.push(sessionId);
    batch ??= runBatch();
    return (await batch).get(sessionId);
  };
}

export function createAuthenticator(context: Context): Authenticate {
  const readSessionId = createAccessTokenReader(context);
  const findViewer = createViewerFinder(context);

  return async req => {
    const token = BEARER.exec(req.headers.authorization ?? '')?.[1];
    if (!token) {
      throw new Refusal('unauthenticated');
    }
    const viewer = await findViewer(await readSessionId(token));
    if (!viewer) {
      throw new Refusal('session_ended');
    }
    return viewer;
  };
}
