import {STATUS_CODES} from 'node:http';
import {setTimeout} from 'node:timers';
import {LIMITS, MB, Refusal, type ErrorCode, type Problem} from '@heemfolio/contract';
import type {ErrorRequestHandler, Request} from 'express';
import type {Logger} from 'pino';
import {isOutage} from './outage';

const OUTAGE_RETRY_SECONDS = 2;
const LINGER_MS = 1_000;

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof URIError) {
    return new Refusal('malformed_request');
  }
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

/** A chunked upload is refused as `media_too_large` only after `LIMITS.mediaBytes` were read. */
function getDiscardLimit(req: Request, code: ErrorCode): number {
  const isChunked = req.headers['content-length'] === undefined;
  return isChunked && code === 'media_too_large' ? MB : LIMITS.mediaBytes + MB;
}

/**
 * Mobile HTTP clients read the response only after writing the whole request body, so a body of up
 * to `maxBytes` is drained. A larger one is not read, and its socket is closed.
 */
function discardBody(req: Request, maxBytes: number): void {
  const declaredBytes = Number(req.headers['content-length'] ?? 0);
  let discardedBytes = 0;
  req.on('data', (chunk: Buffer) => {
    discardedBytes += chunk.length;
    if (Math.max(declaredBytes, discardedBytes) > maxBytes) {
      req.pause();
      setTimeout(() => req.destroy(), LINGER_MS).unref();
    }
  });
  req.resume();
}

/** Responds to every error with an RFC 9457 problem document. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (err: unknown, req, res, _next) => {
    const {status, code, details} = toRefusal(err);
    const isClientAbort = (err as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (status >= 500 && !isClientAbort) {
      logger.error({err}, 'A request failed');
    }
    if (res.headersSent) {
      res.destroy();
      return;
    }

    const {retryAfterSeconds = OUTAGE_RETRY_SECONDS, ...extensions} = details;
    const title = STATUS_CODES[status] ?? code;
    const problem: Problem = {type: 'about:blank', title, status, code, ...extensions};
    if (status === 429 || status === 503) {
      res.setHeader('Retry-After', retryAfterSeconds);
    }
    if (status === 401) {
      res.setHeader('WWW-Authenticate', 'Bearer');
    }
    discardBody(req, getDiscardLimit(req, code));
    res.removeHeader('Content-Disposition');
    res.status(status).type('application/problem+json').send(JSON.stringify(problem));
  };
}
