import OAuth2Server from '@node-oauth/oauth2-server';
import type { Context } from 'hono';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.js';
import { createRouter, type RouterEnvironment } from '../../../http/router.js';
import { emailSchema } from '../../users/schemas.js';
import { getClientNetwork } from '../clientNetwork.js';
import { verifyCredentials, type VerifiedUser } from '../credentials.js';
import { readFormFields } from '../formFields.js';
import { CLIENT_ID, createOAuthServer } from '../oauthServer.js';
import { createSignInLimiter } from '../signInLimiter.js';
import {
  formatRateLimitMessage,
  renderInvalidSignInLink,
  renderSignInForm,
  WRONG_CREDENTIALS_MESSAGE,
} from './signInViews.js';

export const SIGN_IN_PAGE_PATH = '/auth/authorize';

type Fields = Record<string, string>;

/** The OAuth library checks these only after authentication, too late to refuse the form. */
function createParameterSchema(redirectUris: string[]) {
  return z.object({
    response_type: z.literal('code'),
    client_id: z.literal(CLIENT_ID),
    redirect_uri: z.enum(redirectUris),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
    state: z
      .string()
      .regex(/^[ -~]{0,1000}$/)
      .optional(),
  });
}

/** Issues an authorization code and returns the redirect URI that carries it. */
async function authorizeUser(oauthServer: OAuth2Server, parameters: Fields, user: VerifiedUser) {
  const request = new OAuth2Server.Request({ method: 'GET', headers: {}, query: parameters });
  const response = new OAuth2Server.Response();
  await oauthServer.authorize(request, response, { authenticateHandler: { handle: () => user } });
  return response.get('Location') as string;
}

export function createSignInRouter(dependencies: Dependencies) {
  const { config, database } = dependencies;
  const oauthServer = createOAuthServer(dependencies);
  const limiter = createSignInLimiter(database);
  const parameterSchema = createParameterSchema(config.oauthRedirectUris);

  async function submitForm(
    context: Context<RouterEnvironment>,
    parameters: Fields,
    { email: typedEmail = '', password = '' }: Fields,
  ) {
    function rejectAttempt(status: 401 | 429, message: string) {
      return context.html(renderSignInForm(parameters, { email: typedEmail, message }), status);
    }

    const email = emailSchema.safeParse(typedEmail).data;
    if (email === undefined) return rejectAttempt(401, WRONG_CREDENTIALS_MESSAGE);
    const network = getClientNetwork(
      context.env.incoming.socket.remoteAddress ?? '',
      context.req.header('X-Forwarded-For'),
      config.trustedProxyCount,
    );
    const exceededLimit = await limiter.countAttempt({ email, network });
    if (exceededLimit) {
      context.header('Retry-After', String(exceededLimit.retryAfterSeconds));
      return rejectAttempt(429, formatRateLimitMessage(exceededLimit.retryAfterSeconds));
    }
    const user = await verifyCredentials(database, email, password);
    if (!user) return rejectAttempt(401, WRONG_CREDENTIALS_MESSAGE);
    await limiter.recordSuccess({ email, network });
    return context.redirect(await authorizeUser(oauthServer, parameters, user), 303);
  }

  return createRouter().on(['GET', 'POST'], SIGN_IN_PAGE_PATH, async context => {
    const formFields = await readFormFields(context);
    const result = parameterSchema.safeParse({ ...context.req.query(), ...formFields });
    if (!result.success) {
      const parameterNames = result.error.issues.map(issue => issue.path.join('.'));
      return context.html(renderInvalidSignInLink(parameterNames), 400);
    }
    if (context.req.method !== 'POST') return context.html(renderSignInForm(result.data));
    return submitForm(context, result.data, formFields);
  });
}
