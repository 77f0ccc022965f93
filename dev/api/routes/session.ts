import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import type { SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';

export function createSessionRoutes(data: InMemoryData) {
  return new Hono<SessionEnvironment>()
    .get('/me', context => context.json(context.var.user))
    .post('/auth/sign-out', context => {
      data.sessions = data.sessions.filter(session => session !== context.var.session);
      return context.body(null, 204);
    })
    .put('/push/registration', async context => {
      context.var.session.pushRegistration = await context.req.json<Schema.PushRegistration>();
      return context.body(null, 204);
    })
    .delete('/push/registration', context => {
      context.var.session.pushRegistration = null;
      return context.body(null, 204);
    });
}
