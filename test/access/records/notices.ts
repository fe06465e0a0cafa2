import { DAY_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';

export const RECORD_AUDIENCES = [
  ['requestTemplate', 'requestTemplate', ['manager', 'otherManager', 'admin']],
  ['requestFanOut', 'requestFanOut', []],
];

export async function createRecords({ scenario, org, manager, muster }) {
  const requestTemplate = await manager.put(`/request-templates/${randomUUID()}`, {
    kind: 'notice',
    message: 'Stay indoors',
  });
  // A real one is gone by the time its write answers.
  const requestFanOut = await scenario.engine.writer.runTask(org.id, 'routine', {
    run: (tx) =>
      tx.insert('requestFanOut', {
        id: muster.id,
        orgId: org.id,
        lastUserId: randomUUID(),
        deadlineAt: toTimestamp(tx.now + 365 * DAY_MS),
      }),
  });
  return { requestTemplate, requestFanOut };
}
