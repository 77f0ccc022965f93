import { z } from 'zod';
import type { Database } from '../database/client.js';
import { organizations } from '../database/schema/organizations.js';
import { idSchema, nameSchema } from '../http/schemas.js';
import { parseInput } from '../http/validation.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const organizationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone such as Europe/Berlin'),
});

export type OrganizationOptions = z.input<typeof organizationSchema>;

export async function createOrganization(database: Database, options: OrganizationOptions) {
  const organization = parseInput(organizationSchema, options);
  const result = await database.insert(organizations).values(organization).onConflictDoNothing();
  if (result.rowCount === 0) throw new Error(`organization "${organization.id}" already exists`);
  console.log(`Created organization "${organization.id}".`);
}
