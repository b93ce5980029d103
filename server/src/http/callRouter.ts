import {
  CALLS,
  parseOrRefuse,
  Refusal,
  type CallDefinition,
  type CallName,
} from '@heemfolio/contract';
import {Router, type Request, type RequestHandler, type Response} from 'express';
import {JsonText, type Authenticate, type Handlers, type Viewer} from './handlers';
import {pathParamsSchema} from './pathParams';
import {readJson} from './readJson';

function sendAnswer(res: Response, answer: unknown): void {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(answer instanceof JsonText ? answer.text : JSON.stringify(answer));
}

function serve(
  call: CallDefinition,
  handle: (input: object) => unknown,
  authenticate: Authenticate,
): RequestHandler {
  const paramsSchema = pathParamsSchema(call.path);
  const bodySchema = call.transfer === 'upload' ? undefined : call.body;

  async function admit(req: Request): Promise<Viewer> {
    const viewer = await authenticate(req);
    if (call.access !== 'signedIn' && call.access !== viewer.role) {
      throw new Refusal('forbidden');
    }
    return viewer;
  }

  return async (req, res) => {
    const viewer = call.access === 'public' ? undefined : await admit(req);
    const params = parseOrRefuse(paramsSchema, req.params);
    const query = call.query && parseOrRefuse(call.query, req.query);
    const body = bodySchema && parseOrRefuse(bodySchema, await readJson(req));
    const answer = await handle({req, res, viewer, params, query, body});
    if (call.answer) {
      sendAnswer(res, answer);
    } else if (call.transfer !== 'download') {
      res.status(204).end();
    }
  };
}

/** Serves every call of the contract, checking access and input before its handler runs. */
export function callRouter(handlers: Handlers, authenticate: Authenticate): Router {
  const router = Router();
  for (const [name, call] of Object.entries<CallDefinition>(CALLS)) {
    const handle = handlers[name as CallName] as (input: object) => unknown;
    router[call.method](call.path, serve(call, handle, authenticate));
  }
  return router;
}
