import {STATUS_CODES} from 'node:http';
import {LIMITS, MB, Refusal, type Problem} from '@heemfolio/contract';
import type {ErrorRequestHandler, Request} from 'express';
import type {Logger} from 'pino';
import {isOutage} from './outage';

const OUTAGE_RETRY_SECONDS = 2;
const MOST_BYTES_DISCARDED = LIMITS.mediaBytes + MB;
const LINGER_MS = 1_000;

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof URIError) {
    return new Refusal('malformed_request');
  }
  return isOutage(error)
    ? new Refusal('unavailable', {retryAfterSeconds: OUTAGE_RETRY_SECONDS})
    : new Refusal('internal');
}

/** Phones read an answer only after sending their whole body, so one of lawful size may finish. */
function discardBody(req: Request): void {
  let bytesLeft = MOST_BYTES_DISCARDED;
  req.on('data', (chunk: Buffer) => {
    bytesLeft -= chunk.length;
    if (bytesLeft < 0 || Number(req.headers['content-length']) > MOST_BYTES_DISCARDED) {
      req.pause();
      setTimeout(() => req.destroy(), LINGER_MS).unref();
    }
  });
  req.resume();
}

export function answerProblems(logger: Logger): ErrorRequestHandler {
  return (err: unknown, req, res, _next) => {
    const {status, code, details} = refusalOf(err);
    const hasClientLeft = (err as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (status >= 500 && !hasClientLeft) {
      logger.error({err}, 'A request failed');
    }
    if (res.headersSent) {
      res.destroy();
      return;
    }

    const {retryAfterSeconds, ...causes} = details;
    const title = STATUS_CODES[status] ?? code;
    const problem: Problem = {type: 'about:blank', title, status, code, ...causes};
    if (retryAfterSeconds !== undefined) {
      res.setHeader('Retry-After', retryAfterSeconds);
    }
    if (status === 401) {
      res.setHeader('WWW-Authenticate', 'Bearer');
    }
    discardBody(req);
    res.removeHeader('Content-Disposition');
    res.status(status).type('application/problem+json').send(JSON.stringify(problem));
  };
}
