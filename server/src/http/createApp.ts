import {CALLS, Refusal} from '@heemfolio/contract';
import express, {type Express, type RequestHandler, type Router} from 'express';
import helmet, {type HelmetOptions} from 'helmet';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {createErrorHandler} from './problems';

/** The API serves no scripts or frames, so the headers that only protect those are disabled. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: "'none'", frameAncestors: "'none'"},
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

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

function setDefaultHeaders(stopping: AbortSignal): RequestHandler {
  return (_req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    if (stopping.aborted) {
      // Otherwise a busy proxy keeps reusing its connections until the drain timeout.
      res.setHeader('Connection', 'close');
    }
    next();
  };
}

const requireHttps: RequestHandler = (req, _res, next) => {
  if (!req.secure && req.path !== CALLS.getHealth.path) {
    throw new Refusal('https_required');
  }
  next();
};

const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

export function createApp({settings, logger, stopping}: Context, routers: Router[]): Express {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  if (settings.transport.kind === 'proxy') {
    app.set('trust proxy', settings.transport.addresses);
  }
  app.use(logRequests(logger), helmet(HELMET_OPTIONS), setDefaultHeaders(stopping), requireHttps);
  app.use(...routers, refuseUnknownRoute, createErrorHandler(logger));
  return app;
}
