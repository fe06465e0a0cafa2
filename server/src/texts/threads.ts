import { randomUUID } from 'node:crypto';
import type { Alert } from '@safety/core/alerts/records';
import type { AlertDetails } from '@safety/core/alert-kinds';
import type { LadderStep } from '@safety/core/emergencies/ladder';
import type { TextMessage, TextThread } from '@safety/core/texts/records';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { compact, difference, partition, pick, union } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { enqueueMessages } from '../channels/personal-channel';
import { isFrozen } from '../emergencies/duress';
import { planStaffLadder, resolveStaffPolicy } from '../emergencies/ladders';
import { readStaff } from '../emergencies/staff';
import { handleDeadlines, observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findOpenRollCall } from '../musters/texted-answers';
import { EXCERPT_TEXT_COUNT, shortenText } from './excerpts';
import { MAX_ALERTING_UNKNOWN_THREADS, SOUNDINGS_PER_THREAD } from './limits';

const THREAD_REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

const REQUESTER_TIMEOUT_MINUTES = 2;

/** A thread goes to whoever is waiting for an answer, and then follows the policy for a call for help. */
async function planThread(
  tx: ReadTransaction,
  { userId, requesterId }: TextThread,
): Promise<{ steps: LadderStep[]; staffIds: string[] }> {
  const teamIds = userId ? (await tx.require('user', userId)).teamIds : [];
  const requesterIds = compact([requesterId]);
  const query = {
    orgId: tx.orgId,
    now: tx.now,
    teamIds,
    requesterIds,
    hasChannel: (name: string) => tx.hasChannel(name),
    secrets: tx.secrets,
  };
  const staff = await tx.readSql((connection) => readStaff(connection, query));
  const teams = await tx.getMany('team', teamIds);
  const policy = [
    { userIds: requesterIds, groups: [], timeoutMinutes: REQUESTER_TIMEOUT_MINUTES },
    ...resolveStaffPolicy(staff, teams, 'help'),
  ];
  const steps = planStaffLadder(staff, teams, { policy, requesterId: null }, compact([userId]));
  return { steps, staffIds: [...staff.usersById.keys()] };
}

export function listThreadAlerts(tx: ReadTransaction, threadId: string): Promise<Alert[]> {
  return tx.find('alert', (query) => query.where('refId', '=', threadId).where('kind', '=', 'text'));
}

async function readAlertDetails(tx: ReadTransaction, thread: TextThread): Promise<AlertDetails<'text'>> {
  const texts = await tx.find('text', (query) =>
    query.where('threadId', '=', thread.id).orderBy('at', 'desc').limit(EXCERPT_TEXT_COUNT),
  );
  return {
    sender: thread.userName ?? thread.number,
    excerpt: texts
      .map(({ text }) => shortenText(text))
      .reverse()
      .join('\n'),
    isCallForHelp: thread.isCallForHelp,
    isUnverified: texts.some(({ verification }) => verification === 'unverified'),
  };
}

async function changeRecipients(tx: Transaction, thread: TextThread, recipientIds: string[]): Promise<void> {
  const addedIds = difference(recipientIds, thread.recipientIds);
  if (addedIds.length === 0 && recipientIds.length === thread.recipientIds.length) return;
  for (const alert of await listThreadAlerts(tx, thread.id)) {
    if (!recipientIds.includes(alert.recipientId)) tx.remove('alert', alert);
  }
  const details = await readAlertDetails(tx, thread);
  for (const recipientId of addedIds)
    raiseAlert(tx, { recipientId, kind: 'text', refId: thread.id, occurredAt: thread.lastTextAt, details });
  for (const text of await tx.find('text', (query) => query.where('threadId', '=', thread.id)))
    tx.update('text', { ...text, readerIds: recipientIds });
}

/** Alerts every step that is due, takes the thread from whoever is no longer staff, and sets its next deadline. */
async function advanceThread(tx: Transaction, thread: TextThread): Promise<TextThread> {
  if (!thread.ladderStartedAt) return tx.update('textThread', thread);
  const startTime = Date.parse(thread.ladderStartedAt);
  const { steps, staffIds } = await planThread(tx, thread);
  const [dueSteps, laterSteps] = partition(steps, ({ offsetMs }) => startTime + offsetMs <= tx.now);
  const recipientIds = union(
    thread.recipientIds.filter((id) => staffIds.includes(id)),
    dueSteps.flatMap(({ members }) => members.map(({ user }) => user.id)),
  );
  await changeRecipients(tx, thread, recipientIds);
  const deadlineTime = Math.min(
    tx.now + THREAD_REPEAT_INTERVAL_MS,
    ...laterSteps.map(({ offsetMs }) => startTime + offsetMs),
  );
  return tx.update('textThread', { ...thread, recipientIds, deadlineAt: toTimestamp(deadlineTime) });
}

/** The member of staff who texted `number` in the last day, and may be waiting for an answer. */
export async function findLatestAuthorId(tx: ReadTransaction, number: string): Promise<string | undefined> {
  const [text] = await tx.find('text', (query) =>
    query
      .where('kind', '=', 'outgoing')
      .where('number', '=', number)
      .where('at', '>', toTimestamp(tx.now - DAY_MS))
      .orderBy('at', 'desc')
      .limit(1),
  );
  return text?.author?.userId;
}

async function findOrCreateThread(tx: Transaction, text: TextMessage): Promise<TextThread> {
  const [unread] = await tx.find('textThread', (query) =>
    query.where((where) => where.and({ number: text.number, userId: text.userId, readAt: null })),
  );
  if (unread) return unread;
  const openRequest = text.userId ? await findOpenRollCall(tx, text.userId) : undefined;
  return tx.insert('textThread', {
    id: randomUUID(),
    ...pick(text, ['orgId', 'number', 'userId', 'userName']),
    isCallForHelp: false,
    isNumberLost: text.userId !== null && (await tx.require('user', text.userId)).isNumberLost,
    requesterId: openRequest?.createdBy ?? (await findLatestAuthorId(tx, text.number)) ?? null,
    textCount: 0,
    openedAt: text.at,
    lastTextAt: text.at,
    ladderStartedAt: null,
    recipientIds: [],
    readAt: null,
    readBy: null,
    deadlineAt: null,
  });
}

async function shouldAlert(
  tx: ReadTransaction,
  { userId, isCallForHelp, requesterId }: TextThread,
): Promise<boolean> {
  if (userId !== null || requesterId !== null) return true;
  if (!isCallForHelp) return false;
  const alerting = await tx.find('textThread', (query) =>
    query.where('deadlineAt', 'is not', null).where('userId', 'is', null).where('isCallForHelp', '=', true),
  );
  return alerting.length < MAX_ALERTING_UNKNOWN_THREADS;
}

/** Puts the new words in the alerts that exist, so that several texts make one alert. */
async function updateAlerts(tx: Transaction, thread: TextThread): Promise<void> {
  if (thread.recipientIds.length === 0) return;
  const details = await readAlertDetails(tx, thread);
  for (const alert of await listThreadAlerts(tx, thread.id)) {
    const notifiedAt = thread.textCount <= SOUNDINGS_PER_THREAD ? tx.timestamp : alert.notifiedAt;
    if (!(await isFrozen(tx, alert.recipientId)))
      tx.update('alert', { ...alert, details, occurredAt: thread.lastTextAt, notifiedAt });
  }
}

/** Stores `text` in its sender's unread thread, and returns the thread. */
export async function addToThread(
  tx: Transaction,
  text: TextMessage,
  { isCallForHelp = false, isFromKnownDevice = false } = {},
): Promise<TextThread> {
  const current = await findOrCreateThread(tx, text);
  tx.insert('text', { ...text, threadId: current.id, readerIds: current.recipientIds });
  const thread = {
    ...current,
    isCallForHelp: current.isCallForHelp || isCallForHelp,
    textCount: current.textCount + 1,
    lastTextAt: text.at,
  };
  await updateAlerts(tx, thread);
  const ladderStartedAt =
    thread.ladderStartedAt ?? (isFromKnownDevice || (await shouldAlert(tx, thread)) ? tx.timestamp : null);
  return advanceThread(tx, { ...thread, ladderStartedAt });
}

export const markLostThreads = observeRecords('user', async (tx, changes) => {
  for (const { id, previous, current } of changes) {
    if (!previous || !current || current.isNumberLost === previous.isNumberLost) continue;
    // After a change of number, the earlier threads' number is still on the lost phone.
    if (current.phone !== previous.phone && !current.isNumberLost) continue;
    for (const thread of await tx.find('textThread', (query) => query.where('userId', '=', id)))
      tx.update('textThread', { ...thread, isNumberLost: current.isNumberLost });
  }
});

export const threadDeadlines = handleDeadlines('textThread', {
  async run(tx, threads) {
    for (const thread of threads) {
      const earlierAlerts = await listThreadAlerts(tx, thread.id);
      await advanceThread(tx, thread);
      await enqueueMessages(
        tx,
        earlierAlerts.map(({ id, kind, recipientId }) => ({
          channel: 'push',
          urgency: 'high',
          id,
          kind,
          recipientId,
        })),
      );
    }
  },
});
