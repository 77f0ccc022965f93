import OAuth2Server from '@node-oauth/oauth2-server';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Dependencies } from '../../dependencies.js';
import { createRouter } from '../../http/router.js';
import { readFormFields } from './formFields.js';
import { CLIENT_ID, createOAuthServer, GRANT_TYPES } from './oauthServer.js';
import { exchangeCodeRoute, refreshTokensRoute, signOutRoute } from './routes.js';
import { revokeSession } from './sessions.js';

const MAX_TOKEN_REQUEST_BYTES = 10_000;

const limitTokenRequest = bodyLimit({
  maxSize: MAX_TOKEN_REQUEST_BYTES,
  onError: context =>
    context.json(
      {
        error: 'invalid_request',
        error_description: `body exceeds the limit of ${MAX_TOKEN_REQUEST_BYTES} bytes`,
      },
      413,
    ),
});

/** The OAuth library would report both cases as `invalid_client`. */
function assertSupportedGrant(grantType: string | undefined): void {
  if (!grantType) throw new OAuth2Server.InvalidRequestError('form field grant_type is missing');
  if (!GRANT_TYPES.includes(grantType)) {
    throw new OAuth2Server.UnsupportedGrantTypeError(
      `expected grant_type ${GRANT_TYPES.join(' or ')}`,
    );
  }
}

async function issueTokens(oauthServer: OAuth2Server, context: Context): Promise<Response> {
  const formFields = await readFormFields(context);
  const request = new OAuth2Server.Request({
    method: context.req.method,
    headers: context.req.header(),
    query: {},
    // RFC 6749 does not require `client_id` with a refresh token, but the library does.
    // Permissions come from the user's role, so a requested scope is ignored.
    body: { client_id: CLIENT_ID, ...formFields, scope: undefined },
  });
  const response = new OAuth2Server.Response();
  try {
    assertSupportedGrant(formFields.grant_type);
    await oauthServer.token(request, response);
    return context.json(response.body);
  } catch (error) {
    // The library wraps a database failure, which must reach the error handler to become a 503.
    if (error instanceof OAuth2Server.ServerError) throw error.inner ?? error;
    if (!(error instanceof OAuth2Server.OAuthError)) throw error;
    const status = error instanceof OAuth2Server.AccessDeniedError ? 403 : 400;
    return context.json({ error: error.name, error_description: error.message }, status);
  }
}

/** Both endpoints accept both grants, because a standard client knows only one token endpoint. */
export function createTokenRouter(dependencies: Dependencies) {
  const oauthServer = createOAuthServer(dependencies);
  const router = createRouter();
  for (const route of [exchangeCodeRoute, refreshTokensRoute]) {
    // The OAuth library validates the request, since the router's errors are not those of RFC 6749.
    router.openAPIRegistry.registerPath(route);
    router.post(route.path, limitTokenRequest, context => issueTokens(oauthServer, context));
  }
  return router;
}

export function createSignOutRouter() {
  return createRouter().openapi(signOutRoute, async context => {
    const { tenant, user } = context.var;
    await tenant.runTransaction(transaction => revokeSession(transaction, user.sessionId));
    return context.body(null, 204);
  });
}
