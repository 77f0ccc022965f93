import type { Context } from 'hono';

/** Reads the body as `application/x-www-form-urlencoded`. Malformed input does not throw. */
export async function readFormFields(context: Context): Promise<Record<string, string>> {
  return Object.fromEntries(new URLSearchParams(await context.req.text()));
}
