import { DIRECTORY_ACTOR, type scimTaskLabels } from '@safety/core/scim/task-labels';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

interface DirectoryTask {
  orgId: string;
  command: keyof typeof scimTaskLabels;
  recordType: 'user' | 'team';
  recordId: string;
}

/** Writes in the directory's name. A first sync of thousands waits behind everything that people do. */
export function runDirectoryTask(
  { writer }: Engine,
  { orgId, ...audit }: DirectoryTask,
  run: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const priority = audit.command === 'scim.deactivateUser' ? 'routine' : 'bulk';
  return writer.runTask(orgId, priority, { audit: { userId: DIRECTORY_ACTOR.userId, ...audit }, run });
}
