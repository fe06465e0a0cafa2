import type { Sos } from '@safety/core/sos/records';
import { sortBy } from 'es-toolkit';

/** `resolving` means that the user has resolved the SOS but the server has not heard of it. */
export type SosStatus = 'open' | 'resolving' | 'resolved';

const STATUSES_BY_RELEVANCE: SosStatus[] = ['resolved', 'resolving', 'open'];

export function getSosStatus({ state, progress }: Sos): SosStatus {
  if (state !== 'resolved') return 'open';
  return progress && !progress.isOpen ? 'resolved' : 'resolving';
}

export function isOpenRealSos(sos: Sos | undefined): boolean {
  return sos !== undefined && sos.state !== 'resolved' && !sos.drill;
}

/** The user's newest SOS, preferring one that is not resolved. */
export function findLatestSos(records: readonly Sos[], userId: string): Sos | undefined {
  const ownRecords = records.filter((sos) => sos.userId === userId);
  return sortBy(ownRecords, [(sos) => STATUSES_BY_RELEVANCE.indexOf(getSosStatus(sos)), 'createdAt']).at(-1);
}
