import type { Emergency } from '@safety/core/emergencies/records';
import type { DeliveryReport } from '@safety/core/emergencies/timeline';
import { toTimestamp } from '@safety/core/time';
import { uniq } from 'es-toolkit';
import type { ComposeContext } from '../channels/message-composer';
import type { AttemptHandling } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';

declare module '../database/tables' {
  interface Tables {
    deliveryAttempts: DeliveryReport & {
      orgId: string;
      at: string;
      emergencyIds: string[];
      recipientId: string | null;
    };
  }
}

/** How an attempt at a message about `emergencies` is recorded: on their timelines, outside the organization's lock. */
export async function getAttemptHandling(
  { clock }: Engine,
  { orgId, loadRecords }: ComposeContext,
  emergencies: Pick<Emergency, 'id' | 'subjectId' | 'drill' | 'state'>[],
  recipientId: string | null,
): Promise<AttemptHandling> {
  const subjects = await loadRecords('user', uniq(emergencies.map(({ subjectId }) => subjectId)));
  const emergencyIds = uniq(emergencies.map(({ id }) => id));
  return {
    // An admin can read the channels' status, where a message, or its absence, would tell which PIN they entered.
    isDiscreet:
      subjects.length > 0 &&
      subjects.every(({ role }) => role === 'admin') &&
      !emergencies.some(({ drill }) => drill),
    isUnanswered: emergencies.some(({ state }) => state === 'open'),
    async recordAttempt(attempt, { db }) {
      const row = { orgId, at: toTimestamp(clock.getTime()), emergencyIds, recipientId, ...attempt };
      await db.insertInto('deliveryAttempts').values(row).execute();
    },
  };
}
