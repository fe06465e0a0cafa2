import { randomUUID } from 'node:crypto';

export const RECORD_AUDIENCES = [
  ['welfareFlag', 'duressSubject', ['otherManager']],
  ['retiredPinSet', 'duressSubject', []],
];

export async function createRecords({ scenario, admin, responder, duressSubject }) {
  await admin.delete(`/users/${duressSubject.id}/pins`);
  await responder.put(`/emergencies/${randomUUID()}`, { subjectId: duressSubject.id, note: 'Phoned in' });
  await scenario.expectAlertCounts({ staff_opened: 3 });
  return {};
}
