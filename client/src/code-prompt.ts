import type { SignInInput } from '@safety/core/accounts/endpoints';
import { secondFactorEndpoints, type SignInEnrollment } from '@safety/core/accounts/second-factor';
import { Problem } from '@safety/core/problem';
import type { Api } from './api';

/** The password was right, and the form must ask for a code. With an `enrollment`, the app is set up first. */
export interface CodePrompt {
  enrollment: SignInEnrollment | null;
}

/** For a sign-in without a code that was rejected. Rethrows `error` unless it only means that a code comes next. */
export async function createCodePrompt(
  api: Api,
  { email, password }: SignInInput,
  error: unknown,
): Promise<CodePrompt> {
  if (!(error instanceof Problem)) throw error;
  if (error.code === 'code_required') return { enrollment: null };
  if (error.code !== 'second_factor_required') throw error;
  const body = { email, password };
  return { enrollment: await api.callEndpoint(secondFactorEndpoints.startEnrollmentAtSignIn, { body }) };
}
