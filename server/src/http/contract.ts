import type { z } from '@hono/zod-openapi';
import { requireTechnician } from './authorization.js';
import { errorSchema, fileSchema } from './schemas.js';

/** Route properties of an operation that takes a user's access token. */
export const appOperation = { tags: ['App'], security: [{ accessToken: [] }] };

/** Route properties of an app operation that a viewer may not call. */
export const technicianOperation = { ...appOperation, middleware: requireTechnician };

/** Route properties of an operation that takes an API key. */
export const platformOperation = { tags: ['Platform'], security: [{ apiKey: [] }] };

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

/**
 * Documents a multipart body of `fieldsSchema` plus a `file` part. The result is plain JSON Schema,
 * because the router would buffer the whole upload to validate it against a Zod schema.
 */
export function describeMultipartBody(fieldsSchema: z.ZodObject) {
  const fields = fieldsSchema.toJSONSchema({ io: 'input' });
  const schema = {
    type: 'object' as const,
    properties: {
      ...(fields.properties as object),
      file: { type: 'string' as const, format: 'binary' },
    },
    required: [...(fields.required ?? []), 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

export function describeFile(mediaType: 'application/pdf' | 'image/jpeg', description: string) {
  return { description, content: { [mediaType]: { schema: fileSchema } } };
}

export const errorResponses = {
  default: describeJson(
    errorSchema,
    '401 missing or expired credential, 403 role or scope, 404 unknown or foreign id, ' +
      '409 state conflict, 413 too large, 415 wrong file type, 422 invalid input, ' +
      '429 rate limit, 503 database unavailable',
  ),
};
