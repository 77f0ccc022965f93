import { eq } from 'drizzle-orm';
import { isUniqueViolation } from '../../database/errors.js';
import { organizations } from '../../database/schema/organizations.js';
import { users } from '../../database/schema/users.js';
import type { Tenant, TenantTransaction } from '../../database/tenant.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { revokePasswordLink } from '../auth/passwordLinks.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { revokeUserSessions } from '../auth/sessions.js';
import type { UserInput } from './schemas.js';

export async function getUser(transaction: TenantTransaction, userId: string) {
  const { id, email, displayName, orgId, role } = users;
  const [user] = await transaction
    .select({ id, email, displayName, orgId, organizationName: organizations.name, role })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, orgId))
    .where(eq(id, userId));
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

function selectUserRow(transaction: TenantTransaction, userId: string) {
  return transaction.select().from(users).where(eq(users.id, userId));
}

/** Returns undefined when `password` is the stored one, so that repeating a PUT keeps sessions. */
async function hashChangedPassword(
  tenant: Tenant,
  userId: string,
  password: UserInput['password'],
) {
  if (!password) return undefined;
  const [user] = await tenant.runTransaction(transaction => selectUserRow(transaction, userId));
  if (user?.passwordHash && (await verifyPassword(password, user.passwordHash))) return undefined;
  return hashPassword(password);
}

async function upsertUser(
  transaction: TenantTransaction,
  userId: string,
  fields: Omit<typeof users.$inferInsert, 'orgId' | 'id'>,
): Promise<void> {
  try {
    await transaction
      .insert(users)
      .values({ orgId: transaction.orgId, id: userId, ...fields })
      .onConflictDoUpdate({ target: [users.orgId, users.id], set: fields });
  } catch (error) {
    if (!isUniqueViolation(error, 'users_email_unique')) throw error;
    throw new ApiError(409, 'email_conflict', `email "${fields.email}" belongs to another user`);
  }
}

/** Creates or updates a user. An omitted or null `password` or `disabled` keeps its stored value. */
export async function putUser(tenant: Tenant, userId: string, { password, ...fields }: UserInput) {
  const passwordHash = await hashChangedPassword(tenant, userId, password);
  return tenant.runTransaction(async transaction => {
    const [previous] = await selectUserRow(transaction, userId).for('no key update');
    await upsertUser(transaction, userId, {
      ...fields,
      passwordHash,
      disabled: fields.disabled ?? undefined,
    });
    if (previous) {
      const isPasswordChanged = passwordHash !== undefined;
      // A disabled user's sessions are unusable but kept, so that a refresh can answer 403.
      const isReenabled = previous.disabled && fields.disabled === false;
      if (isPasswordChanged || isReenabled) await revokeUserSessions(transaction, userId);
      if (isPasswordChanged || fields.disabled || fields.email !== previous.email) {
        await revokePasswordLink(transaction, userId);
      }
    }
    return getUser(transaction, userId);
  });
}
