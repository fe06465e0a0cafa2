import { randomUUID } from 'node:crypto';
import { MEMBERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['tracker', 'sharedTracker', MEMBERS],
  ['tracker', 'personalTracker', ['worker', 'admin']],
];

export const FIELD_AUDIENCES = [['tracker', 'sharedTracker', 'identifier', ['admin']]];

export async function createRecords({ admin, worker }) {
  const saveTracker = (body) => admin.put(`/trackers/${randomUUID()}`, body);
  return {
    sharedTracker: await saveTracker({ name: 'Land Cruiser 1', identifier: 'shared' }),
    personalTracker: await saveTracker({ name: 'inReach 1', identifier: 'personal', userId: worker.id }),
  };
}
