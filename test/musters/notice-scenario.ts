import { randomUUID } from 'node:crypto';

export const CITY = { lat: -1.68, lng: 29.23, radiusKm: 25 };
export const IN_CITY = { lat: -1.7, lng: 29.2, accuracyM: 10 };
export const FAR_AWAY = { lat: -2.5, lng: 28.86, accuracyM: 10 };
export const CURFEW = 'Curfew from 19:00. Stay at home.';

/** To the standard team, unless `fields` names an area or other teams. */
export async function sendNotice({ manager, team }, fields = {}, headers = {}) {
  const audience = fields.area || fields.teamIds ? {} : { teamId: team.id };
  const path = `/requests/${randomUUID()}`;
  const notice = await manager.put(
    path,
    { kind: 'notice', message: CURFEW, ...audience, ...fields },
    headers,
  );
  return { ...notice, path };
}

export function readNotice(actor, { path }) {
  return actor.put(`${path}/responses/${actor.id}`, { answer: 'read' });
}
