import { randomUUID } from 'node:crypto';
import { saveRota } from '../../rotas/support';

export const RECORD_AUDIENCES = [
  ['schedule', 'rota', ['responder', 'admin']],
  ['escalationPolicy', 'policy', ['admin']],
];

export const FIELD_AUDIENCES = [['schedule', 'rota', 'nextShifts.0', ['responder']]];

/** Its first shift is still ahead, so that nobody is told of a hand-off. */
export async function createRecords({ admin, responder }) {
  const rota = await saveRota(admin, [responder], { startsAtLocal: '2030-03-20T08:00' });
  const steps = [{ scheduleIds: [rota.id], timeoutMinutes: 5 }];
  return { rota, policy: await admin.put(`/escalation-policies/${randomUUID()}`, { name: 'Nights', steps }) };
}
