import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { users } from '../../database/schema/users.js';
import { verifyPassword } from './passwords.js';

/** A user whose password was verified at `credentialVersion`. */
export interface VerifiedUser {
  orgId: string;
  userId: string;
  credentialVersion: number;
}

/** A disabled user passes: the token endpoint answers 403, which the app explains. */
export async function verifyCredentials(
  database: Database,
  email: string,
  password: string,
): Promise<VerifiedUser | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) return undefined;
  return { orgId: user.orgId, userId: user.id, credentialVersion: user.credentialVersion };
}
