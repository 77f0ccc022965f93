import { createRoute } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  errorResponses,
  platformOperation,
} from '../../http/contract.js';
import { idParametersSchema } from '../../http/schemas.js';
import { passwordLinkSchema, userInputSchema, userSchema } from './schemas.js';

export const getCurrentUserRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/me',
  operationId: 'getCurrentUser',
  summary: 'Get the signed-in user',
  responses: { 200: describeJson(userSchema, 'The user'), ...errorResponses },
});

export const putUserRoute = createRoute({
  ...platformOperation,
  method: 'put',
  path: '/platform/users/{id}',
  operationId: 'putUser',
  summary: 'Create or update a user',
  request: { params: idParametersSchema, body: describeJsonBody(userInputSchema) },
  responses: { 200: describeJson(userSchema, 'The stored user'), ...errorResponses },
});

export const createPasswordLinkRoute = createRoute({
  ...platformOperation,
  method: 'post',
  path: '/platform/users/{id}/password-link',
  operationId: 'createPasswordLink',
  summary: 'Create a single-use link on which the user sets a password',
  request: { params: idParametersSchema },
  responses: { 200: describeJson(passwordLinkSchema, 'The link'), ...errorResponses },
});
