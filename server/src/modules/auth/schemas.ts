import { z } from '@hono/zod-openapi';

export const tokenRequestSchema = z
  .object({
    grant_type: z.literal('authorization_code'),
    client_id: z.string(),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  })
  .openapi('TokenRequest');

export const refreshRequestSchema = z
  .object({
    grant_type: z.literal('refresh_token'),
    client_id: z.string().optional(),
    refresh_token: z.string(),
  })
  .openapi('RefreshRequest');

export const tokenResponseSchema = z
  .object({
    access_token: z.string(),
    token_type: z.literal('Bearer'),
    expires_in: z.int(),
    refresh_token: z.string(),
  })
  .openapi('TokenResponse');

export const oauthErrorSchema = z
  .object({ error: z.string(), error_description: z.string().optional() })
  .openapi('OAuthError');
