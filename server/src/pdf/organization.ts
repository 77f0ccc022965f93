import { organizations } from '../database/schema/organizations.js';
import type { TenantTransaction } from '../database/tenant.js';

export type Organization = typeof organizations.$inferSelect;

/** Reads the organisation whose name and time zone a PDF uses. */
export async function getOrganization(transaction: TenantTransaction): Promise<Organization> {
  const [organization] = await transaction.select().from(organizations);
  if (!organization) throw new Error(`orgId "${transaction.orgId}" matches no organisation`);
  return organization;
}
