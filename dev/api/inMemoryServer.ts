import { Hono } from 'hono';
import type * as Schema from '../../src/networking/generated/api';
import { formatTimestamp } from '../demo/time';
import { requireSession } from './authentication';
import { createInMemoryData } from './data';
import { createEventLog } from './eventLog';
import { rejectUnknownRoute } from './http';
import { storeReading } from './readings';
import { createCommonRoutes } from './routes/common';
import { createDocumentRoutes } from './routes/documents';
import { createEventRoutes } from './routes/events';
import { createPhotoRoutes } from './routes/photos';
import { createPlatformRoutes } from './routes/platform';
import { createReportRoutes } from './routes/reports';
import { createSessionRoutes } from './routes/session';
import { createSignInRoutes } from './routes/signIn';
import { createSystemRoutes } from './routes/systems';

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

/** A stand-in for the server, with its own copy of the demo data. It does not validate input. */
export function createInMemoryServer() {
  const data = createInMemoryData();
  const eventLog = createEventLog(data);
  const app = new Hono()
    .use(async (context, next) => {
      await next();
      context.res.headers.set('Date', new Date().toUTCString());
      context.res.headers.set('Cache-Control', 'no-store');
    })
    .get('/health', context => context.json({ status: 'ok' } satisfies Schema.Health))
    .route('/auth', createSignInRoutes(data))
    .route('/platform', createPlatformRoutes(data, eventLog))
    .use(requireSession(data))
    .route('/', createSessionRoutes(data))
    .route('/', createEventRoutes(data, eventLog))
    .route('/', createCommonRoutes(data))
    .route('/', createSystemRoutes(data))
    .route('/', createDocumentRoutes(data))
    .route('/reports', createReportRoutes(data))
    .route('/reports', createPhotoRoutes(data))
    .all('*', rejectUnknownRoute);

  return {
    data,
    fetch: async (request: Request): Promise<Response> => app.fetch(request),
    appendEvent: eventLog.appendEvent,
    recordReading: (pointId: string, value: number) =>
      storeReading(data, eventLog, pointId, { ts: formatTimestamp(), value }),
    expireAccessTokens: () => {
      for (const session of data.sessions) session.accessToken = null;
    },
    revokeSessions: () => {
      data.sessions = [];
    },
  };
}
