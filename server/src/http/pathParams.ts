import {idSchema} from '@heemfolio/contract';
import {z} from 'zod';

export const PATH_PARAM = /:(\w+)/g;

export function pathParamsSchema(path: string) {
  const names = [...path.matchAll(PATH_PARAM)].map(([, name]) => String(name));
  return z.object(Object.fromEntries(names.map(name => [name, idSchema])));
}
