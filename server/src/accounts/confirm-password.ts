import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { createFieldProblem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { readPasswordHash, verifyPassword } from './credentials';
import { getSignInThrottle } from './sign-in-throttle';

/**
 * Refuses a change of the viewer's own credentials unless one of `candidates` is their password.
 * The refusal is 400, because a client takes a 401 for the end of its session.
 */
export async function confirmPassword(
  engine: Engine,
  viewer: Viewer,
  fieldPath: string,
  candidates: string[],
): Promise<void> {
  const { orgId, userId, sessionId } = viewer;
  const [{ email }, passwordHash] = await Promise.all([
    engine.readRecord(viewer, 'user', userId),
    readPasswordHash(engine.database, orgId, userId),
  ]);
  if (!email || !passwordHash) throw createFieldProblem(fieldPath, credentialRefusals.noPassword);
  if (candidates.length === 0) throw createFieldProblem(fieldPath, credentialRefusals.passwordMissing);

  // Counted by session, so a stolen token gains no guesses by changing its address.
  const isCorrect = await getSignInThrottle(engine).run(
    { email, address: `session ${sessionId}` },
    async () => {
      for (const candidate of candidates) if (await verifyPassword(passwordHash, candidate)) return true;
      return false;
    },
  );
  if (isCorrect) return;
  engine.log.info(
    { event: 'reauthentication_failed', orgId, userId, sessionId },
    'Password confirmation failed',
  );
  throw createFieldProblem(fieldPath, credentialRefusals.passwordWrong);
}
