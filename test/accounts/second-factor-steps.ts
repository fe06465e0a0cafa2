import { SECOND_MS } from '@safety/core/time';
import { TOTP, URI } from 'otpauth';
import { TEST_PASSWORD } from '../support/test-org';

export const TOTP_STEP_MS = 30 * SECOND_MS;

/** What an authenticator app shows now, given an `otpauth://` address or a typed setup key. */
export function generateCode(scenario, uriOrKey) {
  const totp = uriOrKey.includes(':')
    ? URI.parse(uriOrKey)
    : new TOTP({ secret: uriOrKey.replaceAll(' ', '') });
  return totp.generate({ timestamp: scenario.clock.getTime() });
}

/** Sets up a second factor, and waits until its next code is due. */
export async function enroll(scenario, actor) {
  const { uri } = await actor.post('/me/totp', { password: TEST_PASSWORD });
  const { recoveryCodes } = await actor.put('/me/totp', { code: generateCode(scenario, uri) });
  await scenario.advance(TOTP_STEP_MS);
  return { uri, recoveryCodes };
}

/** Resolves to "signed in", or to the refusal's code. */
export async function trySignIn(scenario, { email }, fields = {}) {
  const { status, body } = await scenario.request('POST', '/auth/sign-in', {
    email,
    password: TEST_PASSWORD,
    ...fields,
  });
  return status === 200 ? 'signed in' : body.code;
}
