import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

interface ErrorOutline {
  type: string;
  code?: string;
  constraint?: string;
  frames?: string[];
  cause?: ErrorOutline;
}

/** Leaves the message out: those of Drizzle, PostgreSQL and mail servers quote people's data. */
function outlineError(error: unknown): ErrorOutline {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  const {code, constraint} = error as {code?: string; constraint?: string};
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames,
    cause: error.cause === undefined ? undefined : outlineError(error.cause),
  };
}

/** Log an error as `logger.error({err}, 'Fixed text')`. */
export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: outlineError}}, destination);
}
