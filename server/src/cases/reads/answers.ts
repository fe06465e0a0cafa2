import type { CaseSummary, OwnReport } from '@safety/core/cases/views';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../../database/connection';
import type { Engine } from '../../engine/engine';
import type { CommandHandler } from '../../engine/writes/handlers';
import { isMember, isReporter, readVisibleState } from '../access';
import { summarizeCase } from './cases';
import { readPeople } from './names';
import { readOwnReport } from './own-reports';

async function readAnswer(
  { store }: Engine,
  connection: Connection,
  viewer: Viewer,
  id: string,
): Promise<CaseSummary | OwnReport | undefined> {
  const [stored] = await store.load(connection, viewer.orgId, 'case', [id]);
  if (!stored) return undefined;
  if (isReporter(stored, viewer.userId)) return readOwnReport(connection, viewer, stored);
  const record = await readVisibleState(connection, viewer, stored);
  if (!isMember(stored, viewer.userId) || !isMember(record, viewer.userId)) return undefined;
  return summarizeCase(record, viewer, await readPeople(connection, viewer.orgId, [record.reporterId]));
}

/** Makes a write to a case answer with its summary for a member, and with the report for its author. */
export function addCaseAnswer(engine: Engine, handler: CommandHandler): CommandHandler {
  if (handler.command.method === 'DELETE') return handler;
  return {
    ...handler,
    readAnswer: ({ viewer, params }) =>
      engine.database.runInSnapshot(viewer.orgId, (connection) =>
        readAnswer(engine, connection, viewer, (params as { id: string }).id),
      ),
  };
}
