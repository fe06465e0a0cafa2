import { Api } from '@safety/client/api';
import type { Client } from '@safety/client/client';
import { finishSsoSignIn, startSsoSignIn } from '@safety/client/sso/sign-in';
import { nameSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { PHONE_RETURN_URL } from '@safety/core/sso/return-urls';
import type { Device } from '../device/device';
import { messages } from './messages';

/** Resolves to false if the user closes the browser. An open session runs on until the new one replaces it. */
export async function signInWithSso(
  { client, device }: { client: Client; device: Device },
  { serverUrl, email }: { serverUrl: string; email: string },
): Promise<boolean> {
  const api = new Api({ ...device, serverUrl });
  const { authorizationUrl, codeVerifier } = await startSsoSignIn(api, { email, app: 'phone' });
  const result = await device.signInBrowser.open(authorizationUrl, PHONE_RETURN_URL);
  if (result === 'cancelled') return false;
  if (result === 'unavailable') throw new Problem('unavailable', messages.noBrowser);
  const deviceName = nameSchema.safeParse(device.name).data;
  await finishSsoSignIn(client, serverUrl, { ...result, codeVerifier, deviceName });
  return true;
}
