import type { AuthorizationRequest, SignInBrowser } from '../../src/device/signInBrowser';
import type { Launch } from './launch';

function encodeBase64Url(bytes: Uint8Array): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function generateRandomToken(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  return encodeBase64Url(new Uint8Array(digest));
}

export function createFakeSignInBrowser(launch: Launch): SignInBrowser {
  const { phone, createNativeCall, openActivity } = launch;
  const { redirectUri } = phone;
  let isInProgress = false;

  async function runCodeFlow({ clientId, authorizationEndpoint }: AuthorizationRequest) {
    const codeVerifier = generateRandomToken();
    const state = generateRandomToken();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      state,
      code_challenge: await deriveCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const url = `${authorizationEndpoint}?${query.toString()}`;
    const redirectUrl = await openActivity(phone.prompts.browser, url);
    if (redirectUrl === null) return null;

    const { searchParams } = new URL(redirectUrl);
    const code = searchParams.get('code');
    if (code === null) throw new Error(`authorization failed with "${searchParams.get('error')}"`);
    if (searchParams.get('state') !== state) {
      throw new Error(`redirect has state "${searchParams.get('state')}", expected "${state}"`);
    }
    return { code, codeVerifier, redirectUri };
  }

  return {
    requestAuthorization: createNativeCall(request => {
      if (isInProgress) throw new Error('requestAuthorization is already in progress');
      isInProgress = true;
      return runCodeFlow(request).finally(() => (isInProgress = false));
    }),
  };
}
