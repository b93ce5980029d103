import type {Server as Listener} from 'node:http';
import type {Express} from 'express';
import {accountRoutes} from './accounts/routes';
import {addressRoutes} from './addresses/routes';
import {startAppointmentJobs} from './appointments/reminders';
import {appointmentRoutes} from './appointments/routes';
import {createAuthenticator} from './auth/authenticate';
import {appAssociationPages} from './auth/relyingParty';
import {authRoutes} from './auth/routes';
import type {Context, Parts} from './context';
import {exclusively} from './database/exclusively';
import {downloadPages} from './exports/downloadPages';
import {exportRoutes} from './exports/routes';
import {fileRoutes} from './files/routes';
import {callRouter} from './http/callRouter';
import {createApp} from './http/createApp';
import type {Handlers} from './http/handlers';
import {drainListener, startListener} from './http/listener';
import {openApiPage} from './http/openApi';
import {serviceRoutes} from './http/serviceRoutes';
import {inboxRoutes} from './inbox/routes';
import {startMailJobs} from './mail/jobs';
import {mediaRoutes} from './media/routes';
import {notificationRoutes} from './notifications/routes';
import {openContext} from './openContext';
import {startRetentionJobs} from './retention/purge';
import {replayLedger} from './retention/replayLedger';

interface Server {
  /** For an entry point that has a listener of its own. */
  app: Express;
  context: Context;
  listen(): Promise<Listener>;
  /** Answers the waiting requests and finishes the work under way first. */
  close(): Promise<void>;
}

async function assembleApp(context: Context): Promise<Express> {
  const authenticate = createAuthenticator(context);
  const handlers: Handlers = {
    ...serviceRoutes(context),
    ...authRoutes(context, authenticate),
    ...accountRoutes(context),
    ...(await addressRoutes(context)),
    ...fileRoutes(context),
    ...mediaRoutes(context),
    ...inboxRoutes(context),
    ...appointmentRoutes(context),
    ...notificationRoutes(context),
    ...exportRoutes(context),
  };
  return createApp(context, [
    callRouter(handlers, authenticate),
    appAssociationPages(context),
    downloadPages(context),
    openApiPage(context),
  ]);
}

/** pg-boss makes a table for each queue, which two servers must not do at once. */
function startJobs(context: Context): Promise<void> {
  return exclusively(context.settings.databaseUrl, 'queues', async () => {
    await startMailJobs(context);
    await startAppointmentJobs(context);
    await startRetentionJobs(context);
  });
}

export async function createServer(parts: Parts): Promise<Server> {
  const {context, close} = await openContext(parts);
  try {
    // Runs first, so that no request or queued mail can expose erased data from a restored backup.
    await replayLedger(context);
    const app = await assembleApp(context);
    await startJobs(context);
    let listener: Listener | undefined;
    let closing: Promise<void> | undefined;
    return {
      app,
      context,
      listen: async () => (listener = await startListener(app, context.settings)),
      close: () => (closing ??= close(() => listener && drainListener(listener))),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
