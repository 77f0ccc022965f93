import { domainToUnicode } from 'node:url';
import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../../http/schemas.js';

const roleSchema = z.enum(['technician', 'viewer']).openapi('Role');

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

/** The local part is ASCII, because a browser's email input refuses any other. */
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]+$/u;
const DOMAIN_PATTERN = /(?<=@)[\p{L}\p{M}\p{N}.-]+$/u;

/** Browsers submit a domain such as `müller.de` in Punycode, so both forms must be one address. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .overwrite(email => email.replace(DOMAIN_PATTERN, domain => domainToUnicode(domain)))
  .refine(email => EMAIL_PATTERN.test(email), 'expected name@example.com, with an ASCII name');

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
    password: passwordSchema.nullish(),
    disabled: z.boolean().nullish(),
  })
  .openapi('UserInput');

export type UserInput = z.infer<typeof userInputSchema>;

export const passwordLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .openapi('PasswordLink');
