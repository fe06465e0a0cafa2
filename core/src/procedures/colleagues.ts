import { differenceBy } from 'es-toolkit';
import type { Recipient } from '../emergencies/records';
import type { Colleague } from './endpoints';

/** Empty while `recipients` is, since that means they have not been read yet. */
export function listUnalertedManagers(colleagues: Colleague[], recipients: Recipient[]): Colleague[] {
  if (recipients.length === 0) return [];
  return differenceBy(colleagues, recipients, ({ userId }) => userId).filter(
    ({ isTeamManager }) => isTeamManager,
  );
}
