import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../../http/schemas.js';

const roleSchema = z.enum(['technician', 'viewer']).openapi('Role');

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    orgId: idSchema,
    organizationName: z.string(),
    role: roleSchema,
  })
  .openapi('User');

export const userInputSchema = z
  .object({
    email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
    displayName: nameSchema,
    role: roleSchema,
    password: createTextSchema(200).min(8).optional(),
    disabled: z.boolean().optional(),
  })
  .openapi('UserInput');

export const passwordLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .openapi('PasswordLink');
