import { inspect } from 'node:util';
import { z } from '@hono/zod-openapi';
import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_REPORTED_TEXT_LENGTH = 80;

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (value as Record<PropertyKey, unknown> | undefined)?.[key],
    input,
  );
}

function formatIssue(issue: z.core.$ZodIssue, input: unknown): string {
  const description = `${z.core.toDotPath(issue.path) || 'body'}: ${issue.message}`;
  const value = getValueAtPath(input, issue.path);
  // An object is omitted because it may contain a password.
  if (value === undefined || typeof value === 'object' || issue.path.includes('password')) {
    return description;
  }
  return `${description} (value ${inspect(value, { maxStringLength: MAX_REPORTED_TEXT_LENGTH })})`;
}

export function createValidationError(error: z.ZodError, input: unknown): ApiError {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return new ApiError(
    422,
    'invalid_request',
    issues.map(issue => formatIssue(issue, input)).join('; '),
  );
}

/** Validates input that the router does not, such as multipart fields. Throws a 422. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error, input);
  return result.data;
}
