import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import type { Org, User } from '@safety/core/accounts/records';
import type { SignInEnrollment } from '@safety/core/accounts/second-factor';
import { Problem } from '@safety/core/problem';
import type { Engine } from '../../engine/engine';
import { consumeCode } from './consume-code';
import { confirmEnrollment, startEnrollment } from './enrollment';
import { readFactor } from './factor-rows';

export function isSecondFactorRequired({ secondFactorRoles }: Org, { role }: User): boolean {
  return secondFactorRoles.includes(role);
}

/** Call it once the password is right. It is the only place that enforces a factor, so no session ever waits for one. */
export async function assertSecondFactor(
  engine: Engine,
  org: Org,
  user: User,
  code: string | undefined,
): Promise<void> {
  const account = { orgId: org.id, userId: user.id };
  const factor = await readFactor(engine, account);
  if (factor?.sealedSecret) {
    const refusal = await consumeCode(engine, account, factor.sealedSecret, code);
    if (refusal) throw new Problem('code_required', refusal);
    return;
  }
  if (!isSecondFactorRequired(org, user)) return;
  if (!code || !factor) throw new Problem('second_factor_required', credentialRefusals.secondFactorRequired);
  if (!(await confirmEnrollment(engine, account, code)))
    throw new Problem('code_required', credentialRefusals.codeWrong);
}

/** A password alone starts an enrollment only where a factor is required and missing. */
export async function startEnrollmentAtSignIn(
  engine: Engine,
  org: Org,
  user: User,
): Promise<SignInEnrollment> {
  const factor = await readFactor(engine, { orgId: org.id, userId: user.id });
  if (factor?.sealedSecret || !isSecondFactorRequired(org, user))
    throw new Problem('conflict', 'This account has nothing to set up. Sign in.');
  return startEnrollment(engine, user);
}
