import {CALLS, Refusal} from '@heemfolio/contract';
import express, {type Express, type RequestHandler, type Router} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {answerProblems} from './problems';

/** Logs the route's pattern: an address, header or query string can hold personal data. */
function logRequests(logger: Logger): RequestHandler {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.on('close', () => {
      logger.info(
        {
          method: req.method,
          route: req.route?.path,
          status: res.writableEnded ? res.statusCode : 'aborted',
          ms: Math.round(performance.now() - startedAt),
        },
        'Request',
      );
    });
    next();
  };
}

const forbidCaching: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

const requireHttps: RequestHandler = (req, _res, next) => {
  if (!req.secure && req.path !== CALLS.getHealth.path) {
    throw new Refusal('https_required');
  }
  next();
};

const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

export function createApp({settings, logger}: Context, routers: Router[]): Express {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  if (settings.transport.kind === 'proxy') {
    app.set('trust proxy', settings.transport.addresses);
  }
  app.use(logRequests(logger), helmet(), forbidCaching, requireHttps);
  app.use(...routers, refuseUnknownRoute, answerProblems(logger));
  return app;
}
