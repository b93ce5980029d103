import {
  CALLS,
  parseOrRefuse,
  Refusal,
  type CallDefinition,
  type CallName,
} from '@heemfolio/contract';
import {Router, type Request, type RequestHandler, type Response} from 'express';
import type {z} from 'zod';
import {JsonText, type Authenticate, type Handlers, type Viewer} from './handlers';
import {pathParamsSchema} from './pathParams';
import {readJson} from './readJson';

function sendAnswer(res: Response, answer: unknown): void {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(answer instanceof JsonText ? answer.text : JSON.stringify(answer));
}

/** An optional parameter with an empty value, as in `?status=&cursor=`, counts as omitted. */
function parseQuery(schema: z.ZodObject, req: Request): object {
  const isOptional = (name: string) => schema.shape[name]?.safeParse(undefined).success;
  const {query} = req;
  const names = Object.keys(schema.shape).filter(
    name => name in query && !(query[name] === '' && isOptional(name)),
  );
  return parseOrRefuse(schema, Object.fromEntries(names.map(name => [name, query[name]])));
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
    const query = call.query && parseQuery(call.query, req);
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
