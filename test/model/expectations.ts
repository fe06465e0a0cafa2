import { DURESS_PIN } from '../emergencies/support';
import { getFixNumber } from './world';

/** The open SOS, missed timers and calls for help of a person, as their own records show them. */
export function listOpenSources({ sos, timers, helpCalls }, userId) {
  return [
    ...sos.filter((row) => !row.resolved_at),
    ...timers.filter(({ state }) => state === 'missed' || state === 'escalated'),
    ...helpCalls,
  ].filter((row) => row.user_id === userId);
}

export const listEmergenciesOf = ({ emergencies }, userId) =>
  emergencies.filter((row) => row.subject_id === userId);

const isWatched = (stored, userId) =>
  stored.timers.some((row) => row.user_id === userId && !row.ended_at) ||
  listEmergenciesOf(stored, userId).length > 0;

function updateDuress({ world, before, after }) {
  for (const { person, pin, body, subjectId, outcome } of after.writes) {
    const isRealClose =
      body.action === 'close' &&
      outcome === 'accepted' &&
      pin !== DURESS_PIN &&
      (!world.duressStarts.has(person.id) || !before.duressIds.includes(person.id));
    // A close that was made before its closer had seen the duress leaves it open.
    if (isRealClose && !listEmergenciesOf(after, subjectId).some(({ kind }) => kind === 'duress'))
      world.duressStarts.delete(subjectId);
    if (pin === DURESS_PIN && !world.duressStarts.has(person.id))
      world.duressStarts.set(person.id, world.fixCount);
  }
  after.duressIds = [...world.duressStarts.keys()];
}

function updateHeldFixes({ world, before, after }) {
  for (const person of world.people) {
    const { id, phone } = person;
    const reportedPoints = phone.deliveredRequests
      .splice(0)
      .filter(({ url }) => url.endsWith('/me/location'))
      .map(({ body }) => JSON.parse(body));
    const ownWrites = after.writes.filter((write) => write.person === person);
    const duressFixes = ownWrites.filter(({ pin }) => pin === DURESS_PIN).map(({ fix }) => fix);

    // Several writes of one step arrive in no fixed order, so there may have been a moment with no reason to keep it.
    const staysOnDuty = !before.users[id].off_duty && !ownWrites.some(({ body }) => body.offDuty);
    const staysWatched = isWatched(before, id) && isWatched(after, id) && ownWrites.length <= 1;
    const keptNumbers =
      staysOnDuty || staysWatched
        ? [world.heldFixNumbers.get(id) ?? 0, ...reportedPoints.map(getFixNumber)]
        : [];
    world.heldFixNumbers.set(id, Math.max(0, ...keptNumbers));
    after.users[id].requiredFixNumber = Math.max(
      world.heldFixNumbers.get(id),
      ...duressFixes.map(getFixNumber),
    );
  }
}

/** Works out, from the writes that arrived in a step, what must now be true. It reads no emergency's causes. */
export function updateExpectations(step) {
  updateDuress(step);
  updateHeldFixes(step);
}
