import { z } from '@hono/zod-openapi';

/** An optional query parameter or form field. Clients send an unset one as an empty string. */
export function createOptionalParameter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(value => (value === '' ? undefined : value), schema.optional()).optional();
}
