import type { Config } from '../../config.js';
import { createRouter } from '../../http/router.js';
import { createPasswordLink } from '../auth/passwordLinks.js';
import { createPasswordLinkRoute, getCurrentUserRoute, putUserRoute } from './routes.js';
import { getUser, putUser } from './service.js';

export function createUserRouter(config: Config) {
  return createRouter()
    .openapi(getCurrentUserRoute, async context => {
      const { tenant, user } = context.var;
      const profile = await tenant.runTransaction(transaction => getUser(transaction, user.id));
      return context.json(profile, 200);
    })
    .openapi(putUserRoute, async context => {
      const { id } = context.req.valid('param');
      return context.json(await putUser(context.var.tenant, id, context.req.valid('json')), 200);
    })
    .openapi(createPasswordLinkRoute, async context => {
      const link = await context.var.tenant.runTransaction(async transaction => {
        const user = await getUser(transaction, context.req.valid('param').id);
        return createPasswordLink(transaction, user.id, config.publicUrl);
      });
      return context.json(link, 200);
    });
}
