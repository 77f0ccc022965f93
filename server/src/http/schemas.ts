import { z } from '@hono/zod-openapi';

const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$/;

export const idSchema = z.string().regex(ID_PATTERN);

export const idParametersSchema = z.object({ id: idSchema });

export const cursorSchema = z.string().min(1).max(500);

/** ISO 8601 also allows `09:30` without seconds, and offsets written `+01` or `+0100`. */
function normalizeTimestamp(text: string): string {
  return text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/(:[\d.]+[+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const timestampSchema = z
  .string()
  .max(50, { abort: true })
  .overwrite(normalizeTimestamp)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'expected an ISO 8601 timestamp with an offset, such as 2026-03-05T09:30:00Z',
    }),
  )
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
