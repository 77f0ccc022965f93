import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import type { SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import type { EventLog } from '../eventLog';
import { createHttpError } from '../http';

export function createEventRoutes(data: InMemoryData, eventLog: EventLog) {
  return new Hono<SessionEnvironment>().get('/events', async context => {
    const { cursor = data.events.length, waitSeconds = 0 } = context.req.query();
    const offset = Number(cursor);
    if (Number.isNaN(offset) || offset > data.events.length) {
      throw createHttpError(410, 'cursor_expired', `cursor "${cursor}" matches no event`);
    }
    if (offset === data.events.length && context.req.query('cursor')) {
      await eventLog.waitForEvent(Number(waitSeconds) * 1000, context.req.raw.signal);
    }
    return context.json({
      items: context.var.tenant.listEvents(offset),
      nextCursor: String(data.events.length),
    } satisfies Schema.EventPage);
  });
}
