import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { sessions } from './schema/auth.js';
import { users } from './schema/users.js';

/** The join condition from `table` to `users`. A user id is unique only within its organisation. */
export function matchUser(table: { orgId: PgColumn; userId: PgColumn }) {
  return and(eq(users.orgId, table.orgId), eq(users.id, table.userId));
}

/** The join condition from `table` to `sessions`. */
export function matchSession(table: { orgId: PgColumn; sessionId: PgColumn }) {
  return and(eq(sessions.orgId, table.orgId), eq(sessions.id, table.sessionId));
}
