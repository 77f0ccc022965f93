import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../../http/schemas.js';

const roleSchema = z.enum(['technician', 'viewer']).openapi('Role');

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const passwordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH);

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
    email: emailSchema,
    displayName: nameSchema,
    role: roleSchema,
    password: passwordSchema.optional(),
    disabled: z.boolean().optional(),
  })
  .openapi('UserInput');

export type UserInput = z.infer<typeof userInputSchema>;

export const passwordLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .openapi('PasswordLink');
