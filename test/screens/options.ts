import {LANGUAGES} from '@heemfolio/contract';
import {parseArgs} from 'node:util';
import {z} from 'zod';

export const OUTPUT_DIRECTORY = 'screenshots';

export const USAGE = `Usage: npm run screens -- [options], each with comma-separated values

  --name wizard,owner/file   states whose "flow/state" name starts with a value (default: all)
  --language de,lb           default: ${LANGUAGES.join()}
  --width 320                in points (default: 320,390,768)
  --text-size 100,200        in percent (default: 100)`;

function parseList<Item>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(itemSchema));
}

const optionsSchema = z.object({
  name: parseList(z.string()),
  language: parseList(z.enum(LANGUAGES)),
  // From 860 points, the preview shows its panel beside the phone.
  width: parseList(z.coerce.number<string>().int().min(280).max(850)),
  'text-size': parseList(z.coerce.number<string>().min(100).max(200)),
});

export function parseOptions(args: string[]) {
  const {values} = parseArgs({
    args,
    options: {
      name: {type: 'string', default: ''},
      language: {type: 'string', default: LANGUAGES.join()},
      width: {type: 'string', default: '320,390,768'},
      'text-size': {type: 'string', default: '100'},
    },
  });
  const {data, error} = optionsSchema.safeParse(values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return data;
}

export type Options = ReturnType<typeof parseOptions>;
