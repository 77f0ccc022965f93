import { sql } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { createRouter } from '../../http/router.js';
import { getHealthRoute } from './routes.js';

export function createHealthRouter(database: Database) {
  return createRouter().openapi(getHealthRoute, async context => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });
}
