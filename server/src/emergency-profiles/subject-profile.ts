import { findCurrentRecipient } from '@safety/core/emergencies/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import type { OwnProfile, SubjectProfile } from '@safety/core/emergency-profiles/profile';
import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { requireHeldEmergency } from '../emergencies/read-details';
import type { Engine } from '../engine/engine';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { readDuressFilter, type DuressFilter } from './duress-filter';
import { hasRead, recordRead } from './reads';
import { requireProfile, UNSET_PROFILE } from './stored-profiles';

function filterProfile(
  profile: OwnProfile,
  subjectId: string,
  { isUnderDuress, filterNumber, filterText }: DuressFilter,
): SubjectProfile {
  return {
    ...profile,
    callSign: isUnderDuress(subjectId) ? '' : profile.callSign,
    medicalNotes: filterText(profile.medicalNotes),
    otherNumbers: profile.otherNumbers.filter(filterNumber),
    contacts: profile.contacts.map(({ name, relation, phone }) => ({
      name: filterText(name),
      relation: filterText(relation),
      phone: filterNumber(phone),
    })),
  };
}

/** The read is recorded before the profile leaves the server. */
export async function readSubjectProfile(
  engine: Engine,
  viewer: Viewer,
  emergencyId: string,
): Promise<SubjectProfile> {
  const { database, secrets, clock } = engine;
  const { stored, shown } = await requireHeldEmergency(engine, viewer, emergencyId);
  if (shown.subjectType !== 'user' || !findCurrentRecipient(shown, viewer.userId))
    throw createNotFoundProblem('emergency');
  if (shown.closedAt) throw new Problem('forbidden', emergencyRefusals.alreadyClosed);

  return database.runInOrgScope(viewer.orgId, async (connection) => {
    // A reader under duress gets nothing new for their captor, and a refusal would give them away.
    if (viewer.frozenView && !(await hasRead(connection, stored, viewer.userId))) return UNSET_PROFILE;
    const [profile, filter] = await Promise.all([
      requireProfile(connection, secrets, { orgId: viewer.orgId, userId: stored.subjectId }),
      readDuressFilter(connection, secrets, viewer),
    ]);
    if (profile.updatedAt) await recordRead(connection, stored, viewer.userId, toTimestamp(clock.getTime()));
    return filterProfile(profile, stored.subjectId, filter);
  });
}
