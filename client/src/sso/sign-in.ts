import { ssoEndpoints, type SsoFinish, type SsoStart } from '@safety/core/sso/endpoints';
import { createCodeVerifier, getCodeChallenge } from '@safety/core/sso/pkce';
import type { Api } from '../api';
import type { Client } from '../client';

/** Open `authorizationUrl` in a browser, and keep `codeVerifier` on this device until it comes back. */
export async function startSsoSignIn(
  api: Api,
  input: Omit<SsoStart, 'codeChallenge'>,
): Promise<{ authorizationUrl: string; codeVerifier: string }> {
  const codeVerifier = createCodeVerifier();
  const body = { ...input, codeChallenge: getCodeChallenge(codeVerifier) };
  return { codeVerifier, ...(await api.callEndpoint(ssoEndpoints.start, { body })) };
}

/** `returnUrl` is the address that the browser came back to. */
export function finishSsoSignIn(
  client: Client,
  serverUrl: string,
  { returnUrl, ...input }: Omit<SsoFinish, 'authorizationResponse'> & { returnUrl: string },
): Promise<void> {
  const body = { ...input, authorizationResponse: returnUrl.split('#')[1] ?? '' };
  return client.signInWith(serverUrl, (api) => api.callEndpoint(ssoEndpoints.finish, { body }));
}
