import { createMiddleware } from 'hono/factory';
import { html } from 'hono/html';
import { secureHeaders } from 'hono/secure-headers';
import type { Dependencies } from '../../../dependencies.js';
import { createRouter } from '../../../http/router.js';
import { PASSWORD_PAGE_PATH } from '../passwordLinks.js';
import { createAssetRouter } from './assets.js';
import { renderPage } from './layout.js';
import { createPasswordRouter } from './passwordHandlers.js';
import { createSignInRouter, SIGN_IN_PAGE_PATH } from './signInHandlers.js';

/** A custom scheme has no origin, so its CSP source is the scheme. */
function getPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

function setSecurityHeaders(redirectUris: string[]) {
  return secureHeaders({
    // The proxy that terminates TLS decides on HSTS.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'self'"],
      // Browsers also apply `form-action` to the redirect that answers a submission.
      formAction: ["'self'", ...redirectUris.map(getPolicySource)],
    },
  });
}

/** Replaces the JSON body of the error handler with a page. */
const renderErrorPage = createMiddleware(async (context, next) => {
  await next();
  if (!context.error) return;
  const page = renderPage('Something went wrong', html`<p>Try again in a few minutes.</p>`);
  context.res = await context.html(page, context.res.status === 503 ? 503 : 500);
});

/** The pages that a browser shows: sign-in, set password, and their assets. */
export function createHostedPageRouter(dependencies: Dependencies) {
  const router = createRouter();
  for (const path of [SIGN_IN_PAGE_PATH, PASSWORD_PAGE_PATH]) {
    router.use(path, setSecurityHeaders(dependencies.config.oauthRedirectUris), renderErrorPage);
  }
  router.route('/', createAssetRouter());
  router.route('/', createSignInRouter(dependencies));
  router.route('/', createPasswordRouter(dependencies.database));
  return router;
}
