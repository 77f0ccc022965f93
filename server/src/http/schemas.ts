import { z } from '@hono/zod-openapi';

export const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$/;

export const idSchema = z.string().regex(ID_PATTERN);

export const idParametersSchema = z.object({ id: idSchema });

export const cursorSchema = z.string().min(1).max(500);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(text => text >= '1900' && text < '2200', 'expected a year from 1900 to 2199');

/** Text of at most `maxLength` characters. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'contains NUL or an unpaired surrogate');
}

/** A trimmed, non-blank name or title. */
export const nameSchema = createTextSchema(200).trim().min(1);

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(200).min(1).optional(),
});

export const fileSchema = z.string().openapi({ format: 'binary' });

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), requestId: z.string() })
  .openapi('ErrorBody');

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createListSchema(itemSchema).extend({ nextCursor: z.string().nullable() });
}
