import type { createRouter } from './router.js';

/** Serves the contract of every route of `app` at `/openapi.json`. */
export function serveOpenApiDocument(app: ReturnType<typeof createRouter>): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    description: "A user's access token, from the authorization code flow with PKCE",
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'apiKey', {
    type: 'http',
    scheme: 'bearer',
    description: "An organisation's API key, from the create-api-key command",
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Doseline API', version: '1' } });
}
