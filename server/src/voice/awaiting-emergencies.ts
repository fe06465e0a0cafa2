import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { sql } from 'kysely';
import type { ComposeContext } from '../channels/message-composer';
import { getAddress } from '../channels/personal-channel';
import { listExposedSubjectIds } from '../emergencies/shared-numbers';

const SUMMARY_FIELDS = ['id', 'subjectId', 'kind', 'drill', 'state', 'openedAt', 'acknowledgement'] as const;
/** Not the whole record, because a failed mobile network can leave thousands waiting for one person. */
export type EmergencySummary = Pick<Emergency, (typeof SUMMARY_FIELDS)[number]>;

/** The number at which a person may be called. A call follows the rules of a text to the same phone. */
export async function readCallableNumber(
  { loadRecords }: Pick<ComposeContext, 'loadRecords'>,
  userId: string,
): Promise<string | null> {
  const [user] = await loadRecords('user', [userId]);
  return user?.active ? getAddress(user, 'sms') : null;
}

/** The unacknowledged emergencies that a call to `userId` may speak of, the most urgent first. */
export async function listAwaitingEmergencies(
  context: ComposeContext,
  userId: string,
): Promise<EmergencySummary[]> {
  const { orgId, connection, loadRecords } = context;
  const [number, [recipient], [frozenView], emergencies] = await Promise.all([
    readCallableNumber(context, userId),
    loadRecords('user', [userId]),
    loadRecords('frozenView', [userId]),
    connection.db
      .selectFrom('emergencies')
      .select(SUMMARY_FIELDS)
      .where('orgId', '=', orgId)
      .where('deadlineAt', 'is not', null)
      .where('state', '=', 'open')
      .where(sql<boolean>`recipients @> ${JSON.stringify([{ userId, removedAt: null }])}`)
      .execute(),
  ]);
  if (!number || !recipient || frozenView?.frozenAt) return [];
  const exposedIds = await listExposedSubjectIds({ channel: 'sms', recipient, loadRecords }, emergencies);
  return listOpenEmergencies(emergencies.filter(({ subjectId }) => !exposedIds.includes(subjectId)));
}
