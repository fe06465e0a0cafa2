import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { parseProblem, type ProblemDetails } from '@safety/core/problem';
import { writesEndpoint } from '@safety/core/protocol/writes';
import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Session } from '../session';

/** A request is one job on the server, and an SOS waits for the job that is running. */
const ACKNOWLEDGEMENTS_PER_REQUEST = 20;

/**
 * Acknowledges each emergency as the user saw it, and then rejects if any was refused. It bypasses the
 * outbox, where hundreds of writes would delay the user's own check-in, so it needs a connection.
 */
export async function acknowledgeEmergencies({ api }: Session, emergencies: Emergency[]): Promise<void> {
  const problems: ProblemDetails[] = [];
  for (const batch of chunk(emergencies, ACKNOWLEDGEMENTS_PER_REQUEST)) {
    const writes = batch.map(({ id, causes }) => ({
      command: emergencyCommands.updateEmergency.name,
      params: { id },
      body: { action: 'acknowledge', causeCount: causes.length } satisfies EmergencyUpdate,
      idempotencyKey: createUuid(),
      queuedForMs: 0,
    }));
    const { results } = await api.callEndpoint(writesEndpoint, { body: { writes } });
    problems.push(...results.flatMap((result) => ('problem' in result ? result.problem : [])));
  }
  if (problems.length > 0) throw parseProblem(problems[0]);
}
