import { eq } from 'drizzle-orm';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { createNotFoundError } from '../../http/errors.js';
import type { SystemRow } from '../systems/access.js';

/** Throws a 404 for an unknown or foreign system. */
export async function requireSystemIncludingArchived(
  transaction: TenantTransaction,
  systemId: string,
): Promise<SystemRow> {
  const [system] = await transaction.select().from(systems).where(eq(systems.id, systemId));
  if (!system) throw createNotFoundError('system', systemId);
  return system;
}
