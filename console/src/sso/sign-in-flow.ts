import type { Client } from '@safety/client/client';
import { finishSsoSignIn, startSsoSignIn } from '@safety/client/sso/sign-in';
import { Problem } from '@safety/core/problem';
import { ssoRefusals } from '@safety/core/sso/messages';
import { publicApi, SERVER_URL } from '../shell/browser-client';

const ATTEMPT_STORAGE_KEY = 'safety.console.ssoAttempt';

interface StoredAttempt {
  codeVerifier: string;
  /** The console page to open afterwards. */
  path: string;
}

/** Sends this tab to the provider. */
export async function leaveForProvider(email: string, path: string): Promise<void> {
  const { authorizationUrl, codeVerifier } = await startSsoSignIn(publicApi, { email, app: 'console' });
  const attempt: StoredAttempt = { codeVerifier, path };
  sessionStorage.setItem(ATTEMPT_STORAGE_KEY, JSON.stringify(attempt));
  location.assign(authorizationUrl);
}

function readAttempt(): StoredAttempt | null {
  return JSON.parse(sessionStorage.getItem(ATTEMPT_STORAGE_KEY) ?? 'null') as StoredAttempt | null;
}

/** The path from which the unfinished sign-in started. */
export function readStartPath(): string {
  return readAttempt()?.path ?? '/';
}

/** Signs in with the answer in this page's address. Resolves to the path from which the sign-in started. */
export async function returnFromProvider(client: Client, deviceName: string): Promise<string> {
  const attempt = readAttempt();
  if (!attempt) throw new Problem('invalid_credentials', ssoRefusals.expired);
  const { codeVerifier, path } = attempt;
  // A stored session must be open first, so that the new one replaces it.
  await client.start();
  await finishSsoSignIn(client, SERVER_URL, { returnUrl: location.href, codeVerifier, deviceName });
  sessionStorage.removeItem(ATTEMPT_STORAGE_KEY);
  return path;
}
