import {OpenApiGeneratorV31, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {CALLS, problemSchema, type CallDefinition} from '@heemfolio/contract';
import {Router} from 'express';
import {z} from 'zod';
import {version} from '../../package.json';
import type {Context} from '../context';
import {PATH_PARAM, pathParamsSchema} from './pathParams';

const BYTES = z.string().meta({format: 'binary'});

const PROBLEM = {
  description: 'A refusal, named by its `code`',
  content: {'application/problem+json': {schema: problemSchema.meta({id: 'Problem'})}},
};

const AUDIENCES: Record<CallDefinition['access'], string> = {
  public: 'Anyone',
  signedIn: 'Owners and experts',
  owner: 'Owners',
  expert: 'Experts',
};

/**
 * The generator would describe only the first stage of a pipe. The contract's lists check their
 * length in that stage and their items in the second, so both stages are merged here.
 */
function toInputJsonSchema(schema: z.core.$ZodType): object {
  const {$schema, ...jsonSchema} = z.toJSONSchema(schema, {
    io: 'input',
    override({zodSchema, jsonSchema: firstStage}) {
      if (zodSchema instanceof z.ZodPipe && !(zodSchema.out instanceof z.ZodTransform)) {
        Object.assign(firstStage, toInputJsonSchema(zodSchema.out));
      }
    },
  });
  return jsonSchema;
}

function describeRequest({path, query, body, transfer}: CallDefinition): RouteConfig['request'] {
  const [type, schema] =
    transfer === 'upload' && body instanceof z.ZodObject
      ? ['multipart/form-data', z.object({...body.shape, file: BYTES})]
      : ['application/json', body];
  return {
    params: pathParamsSchema(path),
    query,
    body: schema && {required: true, content: {[type]: {schema: toInputJsonSchema(schema)}}},
  };
}

function describeSuccess({answer, transfer}: CallDefinition): RouteConfig['responses'] {
  if (transfer === 'download') {
    return {200: {description: 'The bytes', content: {'*/*': {schema: BYTES}}}};
  }
  return answer
    ? {200: {description: 'Done', content: {'application/json': {schema: answer}}}}
    : {204: {description: 'Done'}};
}

function describeApi(publicUrl: string) {
  const routes = Object.entries<CallDefinition>(CALLS).map(([name, call]) => ({
    type: 'route' as const,
    route: {
      operationId: name,
      method: call.method,
      path: call.path.replace(PATH_PARAM, '{$1}'),
      summary: call.summary,
      tags: [AUDIENCES[call.access]],
      security: call.access === 'public' ? [] : [{accessToken: []}],
      request: describeRequest(call),
      responses: {...describeSuccess(call), default: PROBLEM},
    },
  }));
  return new OpenApiGeneratorV31([
    ...routes,
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
    },
  ]).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Heemfolio', version},
    servers: [{url: publicUrl}],
  });
}

export function openApiPage({settings}: Context): Router {
  let document: object | undefined;
  return Router().get('/openapi.json', (_req, res) => {
    document ??= describeApi(settings.publicUrl);
    res.json(document);
  });
}
