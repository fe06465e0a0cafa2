import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import type { Connection } from '../database/connection';
import type { Secrets } from '../engine/secrets/secrets';
import { maskNumbers } from './mask-numbers';
import { readProfile } from './stored-profiles';

/** Keeps every way of contacting a person under duress from one viewer. */
export interface DuressFilter {
  isUnderDuress: (userId: string) => boolean;
  /** `phone`, or null if it reaches someone under duress. */
  filterNumber: (phone: string | null) => string | null;
  /** `text`, with the numbers that reach someone under duress masked. */
  filterText: (text: string) => string;
}

/** A viewer who is under duress too gets only the warnings that they had before, since a new gap would be a signal. */
export async function readDuressFilter(
  connection: Connection,
  secrets: Secrets,
  viewer: Viewer,
): Promise<DuressFilter> {
  const { orgId } = viewer;
  const warnings = await connection.db
    .selectFrom('duressWarnings')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'duressWarnings.orgId').onRef('users.id', '=', 'duressWarnings.id'),
    )
    .select(['users.id', 'phone', 'viewerIds'])
    .where('duressWarnings.orgId', '=', orgId)
    .execute();
  const isViewerUnderDuress = warnings.some(({ id }) => id === viewer.userId);
  const users = warnings.filter(({ viewerIds }) => !isViewerUnderDuress || viewerIds.includes(viewer.userId));
  const profiles = await Promise.all(
    users.map(({ id }) => readProfile(connection, secrets, { orgId, userId: id })),
  );
  const numbers = compact([
    ...users.map(({ phone }) => phone),
    ...profiles.flatMap((profile) => profile?.otherNumbers),
  ]);
  return {
    isUnderDuress: (userId) => users.some(({ id }) => id === userId),
    filterText: (text) => maskNumbers(text, numbers),
    filterNumber: (phone) =>
      phone && !numbers.some((number) => isSamePhoneNumber(number, phone)) ? phone : null,
  };
}
