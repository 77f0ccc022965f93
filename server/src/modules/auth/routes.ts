import { createRoute, type z } from '@hono/zod-openapi';
import { appOperation, describeJson, errorResponses } from '../../http/contract.js';
import {
  oauthErrorSchema,
  refreshRequestSchema,
  tokenRequestSchema,
  tokenResponseSchema,
} from './schemas.js';

const tags = ['Sign-in'];

function describeFormBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/x-www-form-urlencoded': { schema } } };
}

const tokenResponses = {
  200: describeJson(tokenResponseSchema, 'A new token pair'),
  400: describeJson(oauthErrorSchema, 'The request or the grant is invalid'),
  403: describeJson(oauthErrorSchema, 'The account is disabled'),
  ...errorResponses,
};

export const exchangeCodeRoute = createRoute({
  method: 'post',
  path: '/auth/token',
  operationId: 'exchangeCode',
  summary: 'Exchange an authorization code for tokens',
  tags,
  request: { body: describeFormBody(tokenRequestSchema) },
  responses: tokenResponses,
});

export const refreshTokensRoute = createRoute({
  method: 'post',
  path: '/auth/refresh',
  operationId: 'refreshTokens',
  summary: 'Exchange a refresh token for new tokens',
  tags,
  request: { body: describeFormBody(refreshRequestSchema) },
  responses: tokenResponses,
});

export const signOutRoute = createRoute({
  ...appOperation,
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revoke the session and delete its push registration',
  responses: { 204: { description: 'The session is revoked' }, ...errorResponses },
});
