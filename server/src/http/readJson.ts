import {LIMITS, Refusal} from '@heemfolio/contract';
import type {Request} from 'express';
import getRawBody, {type RawBodyError} from 'raw-body';

/** `express.json` would read an oversized body to its end before refusing it. */
export async function readJson(req: Request): Promise<unknown> {
  const text = await getRawBody(req, {
    length: req.headers['content-length'],
    limit: LIMITS.jsonBytes,
    encoding: 'utf-8',
  }).catch((error: RawBodyError) => {
    throw new Refusal(error.status === 413 ? 'request_too_large' : 'malformed_request');
  });
  try {
    return text === '' ? {} : JSON.parse(text);
  } catch {
    throw new Refusal('malformed_json');
  }
}
