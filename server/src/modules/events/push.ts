import { and, eq } from 'drizzle-orm';
import { matchUser } from '../../database/joins.js';
import { sessions } from '../../database/schema/auth.js';
import { pushRegistrations } from '../../database/schema/events.js';
import { users } from '../../database/schema/users.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { ApiError } from '../../http/errors.js';
import type { PushCategory, PushRegistration } from './schemas.js';

export function createSessionEndedError(): ApiError {
  return new ApiError(401, 'unauthorized', "the access token's session ended during the request");
}

export async function savePushRegistration(
  transaction: TenantTransaction,
  sessionId: string,
  registration: PushRegistration,
): Promise<void> {
  // The lock makes a concurrent sign-out wait, instead of causing a foreign key violation.
  const [session] = await transaction
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw createSessionEndedError();
  const fields = { ...registration, updatedAt: new Date() };
  await transaction
    .insert(pushRegistrations)
    .values({ ...fields, orgId: transaction.orgId, sessionId })
    .onConflictDoUpdate({
      target: [pushRegistrations.orgId, pushRegistrations.sessionId],
      set: fields,
    });
}

export async function deletePushRegistration(
  transaction: TenantTransaction,
  sessionId: string,
): Promise<void> {
  await transaction.delete(pushRegistrations).where(eq(pushRegistrations.sessionId, sessionId));
}

/** Maps each session to its registered categories. An ended or disabled one has no entry. */
export async function loadPushCategories(
  transaction: TenantTransaction,
  sessionIds: string[],
): Promise<Map<string, PushCategory[]>> {
  const rows = await transaction
    .select({ id: sessions.id, categories: pushRegistrations.categories })
    .from(sessions)
    .innerJoin(users, matchUser(sessions))
    .leftJoin(pushRegistrations, eq(pushRegistrations.sessionId, sessions.id))
    .where(and(equalsAny(sessions.id, sessionIds), eq(users.disabled, false)));
  return new Map(rows.map(row => [row.id, row.categories ?? []]));
}
