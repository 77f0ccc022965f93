import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { matchUser } from '../../database/joins.js';
import { passwordLinks } from '../../database/schema/auth.js';
import { users } from '../../database/schema/users.js';
import { createTenant, type TenantTransaction } from '../../database/tenant.js';
import { DAY_MS } from '../../durations.js';
import { generateSecret, hashSecret } from '../../http/secrets.js';
import { hashPassword } from './passwords.js';
import { revokeUserSessions } from './sessions.js';

export const PASSWORD_PAGE_PATH = '/auth/password';

/** An invitation that is sent before a weekend still works after it. */
const LINK_LIFETIME_MS = 3 * DAY_MS;

type PasswordLink = NonNullable<Awaited<ReturnType<typeof findPasswordLink>>>;

export async function createPasswordLink(
  transaction: TenantTransaction,
  userId: string,
  publicUrl: string,
) {
  const token = generateSecret();
  const link = { tokenHash: hashSecret(token), expiresAt: new Date(Date.now() + LINK_LIFETIME_MS) };
  await transaction
    .insert(passwordLinks)
    .values({ orgId: transaction.orgId, userId, ...link })
    .onConflictDoUpdate({ target: [passwordLinks.orgId, passwordLinks.userId], set: link });
  return {
    url: `${publicUrl}${PASSWORD_PAGE_PATH}?token=${token}`,
    expiresAt: link.expiresAt.toISOString(),
  };
}

export async function revokePasswordLink(transaction: TenantTransaction, userId: string) {
  await transaction.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
}

export async function findPasswordLink(database: Database, token: string) {
  const { orgId, userId, tokenHash, expiresAt } = passwordLinks;
  const [link] = await database
    .select({ orgId, userId, tokenHash, email: users.email })
    .from(passwordLinks)
    .innerJoin(users, matchUser(passwordLinks))
    .where(and(eq(tokenHash, hashSecret(token)), gt(expiresAt, sql`now()`)));
  return link;
}

/** Sets the password and revokes the user's sessions. Returns false when `link` no longer exists. */
export async function redeemPasswordLink(database: Database, link: PasswordLink, password: string) {
  const passwordHash = await hashPassword(password);
  return createTenant(database, link.orgId).runTransaction(async transaction => {
    const isLinkUser = eq(users.id, link.userId);
    // `putUser` also locks the user before the link; the opposite order could deadlock.
    await transaction.select({ id: users.id }).from(users).where(isLinkUser).for('no key update');
    const { rowCount } = await transaction
      .delete(passwordLinks)
      .where(eq(passwordLinks.tokenHash, link.tokenHash));
    if (rowCount === 0) return false;
    await transaction.update(users).set({ passwordHash }).where(isLinkUser);
    await revokeUserSessions(transaction, link.userId);
    return true;
  });
}
