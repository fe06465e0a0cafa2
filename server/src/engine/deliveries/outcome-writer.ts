import type { AttemptResult } from '@safety/core/channels/endpoints';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { createCoalescer } from '../coalescer';
import { deleteDeliveries, getPoolName, scheduleRetry, type Delivery } from './queue';
import { recordLoss, saveAttemptResults } from './results';

export interface DeliveryOutcome {
  delivery: Delivery;
  /** Without it, the delivery leaves the queue. */
  retryAt?: string | null;
  /** Becomes the channel's status for the target. */
  result?: AttemptResult;
  /** Set if the message never reached its target, and no attempt will follow. */
  lostAt?: string;
  recordAttempt?: (connection: Connection) => Promise<void> | undefined;
}

export type WriteOutcome = (outcome: DeliveryOutcome) => Promise<void>;

function writeOutcomes(
  connection: Connection,
  scope: Pick<Delivery, 'orgId' | 'channel'>,
  outcomes: DeliveryOutcome[],
): Promise<unknown> {
  const finished = outcomes.flatMap(({ delivery, retryAt }) => (retryAt ? [] : delivery));
  const results = outcomes.flatMap(({ delivery: { targetId }, result }) =>
    result ? { targetId, ...result } : [],
  );
  // These run in order, so a loss is counted on a result that exists.
  return Promise.all([
    deleteDeliveries(connection, scope.orgId, finished),
    saveAttemptResults(connection, scope, results),
    ...outcomes.map(async ({ delivery, retryAt, lostAt, recordAttempt }) => {
      if (retryAt) await scheduleRetry(connection, delivery, retryAt);
      if (lostAt) await recordLoss(connection, delivery, lostAt);
      await recordAttempt?.(connection);
    }),
  ]);
}

/** Attempts that end at the same time, such as a notice's pushes, share their statements. */
export function createOutcomeWriter(database: Database): WriteOutcome {
  const writeTogether = createCoalescer(async (_key, outcomes: DeliveryOutcome[]) => {
    const delivery = outcomes[0]?.delivery;
    if (!delivery) return;
    await database.runInSystemScope(
      (connection) => writeOutcomes(connection, delivery, outcomes),
      getPoolName(delivery),
    );
  });
  return (outcome) => {
    const { delivery } = outcome;
    return writeTogether(delivery.orgId + delivery.channel + getPoolName(delivery), outcome);
  };
}
