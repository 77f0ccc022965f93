export interface AuthorizationRequest {
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SignInBrowser {
  /** Runs the code flow with PKCE on the hosted page, one call at a time. `null` when cancelled. */
  requestAuthorization: (request: AuthorizationRequest) => Promise<AuthorizationGrant | null>;
}
