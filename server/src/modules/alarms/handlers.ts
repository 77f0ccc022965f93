import { createRouter } from '../../http/router.js';
import { acknowledgeAlarm } from './acknowledgement.js';
import { getAlarmPage } from './history.js';
import { acknowledgeAlarmRoute, listAlarmsRoute } from './routes.js';

export function createAlarmsRouter() {
  return createRouter()
    .openapi(listAlarmsRoute, async context => {
      const { id } = context.req.valid('param');
      const page = await context.var.tenant.runTransaction(transaction =>
        getAlarmPage(transaction, id, context.req.valid('query')),
      );
      return context.json(page, 200);
    })
    .openapi(acknowledgeAlarmRoute, async context => {
      const { id } = context.req.valid('param');
      const { tenant, user } = context.var;
      const alarm = await tenant.runTransaction(transaction =>
        acknowledgeAlarm(transaction, id, user),
      );
      return context.json(alarm, 200);
    });
}
