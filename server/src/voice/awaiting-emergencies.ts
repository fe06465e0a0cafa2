import type { Acknowledgement } from '@safety/core/emergencies/acknowledgement';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact } from 'es-toolkit';
import type { ComposeContext } from '../channels/message-composer';
import { getAddress } from '../channels/personal-channel';
import { matchRecipient } from '../emergencies/conditions';
import { listExposedSubjectIds } from '../emergencies/shared-numbers';

const SUMMARY_FIELDS = [
  'id',
  'subjectId',
  'subjectType',
  'travellerIds',
  'kind',
  'drill',
  'state',
  'openedAt',
  'acknowledgement',
] as const;
/** Not the whole record, because a failed mobile network can leave thousands waiting for one person. */
export type EmergencySummary = Pick<Emergency, (typeof SUMMARY_FIELDS)[number]>;

/** Whose answer an acknowledged emergency awaits: a holder who has been reminded, and anyone asked to take over. */
export function listAskedIds({ userId, remindedAt, handover }: Acknowledgement): string[] {
  return compact([remindedAt && userId, handover?.userId]);
}

/** The number at which a person may be called. A call follows the rules of a text to the same phone. */
export async function readCallableNumber(
  { loadRecords }: Pick<ComposeContext, 'loadRecords'>,
  userId: string,
): Promise<string | null> {
  const [user] = await loadRecords('user', [userId]);
  return user?.active ? getAddress(user, 'sms') : null;
}

/** The emergencies that await the answer of `userId` and that a call may speak of, the most urgent first. */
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
      .where(matchRecipient(userId))
      .execute(),
  ]);
  if (!number || !recipient || frozenView?.frozenAt) return [];
  const awaiting = emergencies.filter(
    ({ acknowledgement }) => !acknowledgement || listAskedIds(acknowledgement).includes(userId),
  );
  const exposedIds = await listExposedSubjectIds({ channel: 'sms', recipient, loadRecords }, awaiting);
  return listOpenEmergencies(awaiting.filter(({ subjectId }) => !exposedIds.includes(subjectId)));
}
