import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { createBusyProblem } from '../busy-problem';

/** When a session with `Viewer.lostPhone` may make a request. */
export type LostPhoneAccess = 'never' | 'whileTracked' | 'always';

export function assertLostPhoneAccess({ lostPhone }: Viewer, access: LostPhoneAccess): void {
  if (!lostPhone || access === 'always') return;
  if (lostPhone === 'revoked') throw new Problem('phone_lost', 'This device has been signed out.');
  if (access === 'never') throw createBusyProblem();
}
