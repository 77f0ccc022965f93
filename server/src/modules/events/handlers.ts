import type { Context } from 'hono';
import type { Dependencies } from '../../dependencies.js';
import { createRouter, type RouterEnvironment, type SessionUser } from '../../http/router.js';
import { decodePosition, encodePosition, getLatestPosition } from './log.js';
import { createEventPage, readEventBatch } from './page.js';
import { deletePushRegistration, savePushRegistration } from './push.js';
import {
  deletePushRegistrationRoute,
  listEventsRoute,
  listPlatformEventsRoute,
  putPushRegistrationRoute,
} from './routes.js';
import type { EventPage, EventQuery } from './schemas.js';
import { createEventWatcher } from './watcher.js';

export function createEventsRouter(dependencies: Dependencies) {
  const watcher = createEventWatcher(dependencies);

  async function getEventPage(
    context: Context<RouterEnvironment>,
    { cursor, waitSeconds }: EventQuery,
    user: SessionUser | null,
  ): Promise<EventPage> {
    const { tenant } = context.var;
    const { signal } = context.req.raw;
    if (cursor === undefined) {
      return {
        items: [],
        nextCursor: encodePosition(await tenant.runTransaction(getLatestPosition)),
      };
    }
    const position = decodePosition(cursor);
    const sessionIds = user ? [user.sessionId] : [];
    const timeoutMs = waitSeconds * 1000;
    const batch =
      timeoutMs > 0
        ? await watcher.waitForEvents({ tenant, position, sessionIds, timeoutMs, signal })
        : await tenant.runTransaction(transaction =>
            readEventBatch(transaction, position, sessionIds),
          );
    return batch ? createEventPage(batch, user) : { items: [], nextCursor: cursor };
  }

  return createRouter()
    .openapi(listEventsRoute, async context =>
      context.json(await getEventPage(context, context.req.valid('query'), context.var.user), 200),
    )
    .openapi(listPlatformEventsRoute, async context =>
      context.json(await getEventPage(context, context.req.valid('query'), null), 200),
    )
    .openapi(putPushRegistrationRoute, async context => {
      const { tenant, user } = context.var;
      await tenant.runTransaction(transaction =>
        savePushRegistration(transaction, user.sessionId, context.req.valid('json')),
      );
      return context.body(null, 204);
    })
    .openapi(deletePushRegistrationRoute, async context => {
      const { tenant, user } = context.var;
      await tenant.runTransaction(transaction =>
        deletePushRegistration(transaction, user.sessionId),
      );
      return context.body(null, 204);
    });
}
