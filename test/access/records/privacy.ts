import { randomUUID } from 'node:crypto';

export const RECORD_AUDIENCES = [
  ['accessNotice', 'accessNotice', ['teammate']],
  ['poi', 'limitedPoi', ['worker', 'teammate', 'manager', 'admin']],
];

export const FIELD_AUDIENCES = [['accessNotice', 'accessNotice', 'subjectIds[0]', []]];

export async function createRecords({ scenario, admin, manager, teammate, team }) {
  for (const email of [`new-${teammate.email}`, teammate.email])
    await admin.patch(`/users/${teammate.id}`, { email });
  const [accessNotice] = await scenario.querySql('SELECT id FROM access_notices WHERE subject_ids = $1', [
    [teammate.id],
  ]);
  const body = { type: 'office', name: 'Guest house', lat: 1, lng: 2, teamIds: [team.id] };
  return { accessNotice, limitedPoi: await manager.put(`/pois/${randomUUID()}`, body) };
}
