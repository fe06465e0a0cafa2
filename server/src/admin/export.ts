import { EXPORT_FORMATS, type ExportFormat } from '@safety/core/exports/formats';
import type { Viewer } from '@safety/core/viewer';
import { Argument, Command, Option } from 'commander';
import { pipeline } from 'node:stream/promises';
import { NIL as NIL_UUID } from 'uuid';
import { OPERATOR_USER_ID } from '../accounts/organizations';
import { hasErrorCode } from '../error-code';
import { INCIDENT_EXPORTERS } from '../exports/incidents';
import type { RunRead } from '../exports/pages';
import { requireOrganization, runWithEngine } from './run-with-engine';

/** The operator sees what a manager sees: incidents in every status. */
function createOperatorViewer(orgId: string): Viewer {
  return {
    orgId,
    userId: OPERATOR_USER_ID,
    sessionId: NIL_UUID,
    displayName: 'Operator',
    role: 'manager',
    language: 'en',
    teamIds: [],
    managedTeamIds: [],
  };
}

/** A reader such as `head` closes the pipe when it has enough. */
function ignoreClosedPipe(error: unknown): void {
  if (!hasErrorCode(error, 'EPIPE')) throw error;
}

export const exportCommand = new Command('export')
  .description("Write an organization's incidents to standard output. Run it with `npm run --silent`.")
  .addArgument(new Argument('<kind>', 'what to export').choices(['incidents']))
  .requiredOption('--org <name>', "the organization's name or id")
  .addOption(new Option('--format <format>').choices(EXPORT_FORMATS.incidents).default('csv'))
  .action((_kind: string, options: { org: string; format: ExportFormat }) =>
    runWithEngine(async (engine) => {
      const { id: orgId } = await requireOrganization(engine, options.org);
      const runRead: RunRead = (read) =>
        engine.database.runInSnapshot(orgId, (connection) => read(connection, createOperatorViewer(orgId)));
      await pipeline(INCIDENT_EXPORTERS[options.format](runRead, {}), process.stdout).catch(ignoreClosedPipe);
    }),
  );
