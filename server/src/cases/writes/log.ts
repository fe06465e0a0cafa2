import type { CaseEvent } from '@safety/core/cases/events';
import { CASE_LIMITS } from '@safety/core/cases/limits';
import type { CaseEntry } from '@safety/core/cases/records';
import { applyEntry, createEmptyCase, type CaseOrigin } from '@safety/core/cases/replay';
import { Problem } from '@safety/core/problem';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../engine/writes/transaction';
import type { CaseCall } from '../access';
import { notifyParticipants } from '../notifications';
import { scheduleReminders } from '../reminders';

type Authorship = Pick<CaseEntry, 'authorId' | 'at' | 'isCoerced'>;
type NewEntry = Pick<CaseEntry, 'id' | 'event'>;

/** A full case can still be handed over, redacted and closed. */
const UNLIMITED_EVENT_TYPES: CaseEvent['type'][] = [
  'addressed',
  'member_removed',
  'action_completed',
  'redacted',
  'closed',
];

/** Refuses to add one more to the `count` that a case holds. */
export function assertBelowLimit(name: keyof typeof CASE_LIMITS, count: number): void {
  if (count >= CASE_LIMITS[name])
    throw new Problem(
      'conflict',
      `A case holds at most ${CASE_LIMITS[name]} ${name}. Continue in a new one.`,
    );
}

const createEntries = (events: CaseEvent[]): NewEntry[] =>
  events.map((event) => ({ id: randomUUID(), event }));

/** The only way in which a case changes, so its log is complete. */
async function insertEntries(
  tx: Transaction,
  caseId: string,
  authorship: Authorship,
  newEntries: NewEntry[],
): Promise<void> {
  if (newEntries.length === 0) return;
  const previous = await tx.require('case', caseId);
  if (newEntries.some(({ event }) => !UNLIMITED_EVENT_TYPES.includes(event.type)))
    assertBelowLimit('entries', previous.entryCount);

  const entries = newEntries.map((entry, index) =>
    tx.insert('caseEntry', {
      orgId: tx.orgId,
      caseId,
      entryIndex: previous.entryCount + index,
      receivedAt: tx.timestamp,
      ...authorship,
      // The client states `at`, and no entry may sort before the report that it answers.
      at: authorship.at < previous.openedAt ? previous.openedAt : authorship.at,
      ...entry,
    }),
  );
  const current = tx.update('case', scheduleReminders(tx, entries.reduce(applyEntry, previous)));
  await notifyParticipants(tx, { previous, current, entries }, authorship.authorId);
}

function getAuthorship({ viewer, issuedAt }: CaseCall): Authorship {
  return { authorId: viewer.userId, at: issuedAt, isCoerced: Boolean(viewer.frozenView) };
}

/** It can refuse, so it must be a command's first write. */
export function appendEvents(tx: Transaction, call: CaseCall, events: CaseEvent[]): Promise<void> {
  return insertEntries(tx, call.params.id, getAuthorship(call), createEntries(events));
}

/** Like `appendEvents`, for an entry whose id the client chose. Resolves to false for a repeat. */
export async function appendEntryOnce(tx: Transaction, call: CaseCall, entry: NewEntry): Promise<boolean> {
  const existing = await tx.get('caseEntry', entry.id);
  if (existing?.caseId === call.params.id && existing.authorId === call.viewer.userId) return false;
  if (existing) throw new Problem('conflict', 'Another entry has this id.');
  await insertEntries(tx, call.params.id, getAuthorship(call), [entry]);
  return true;
}

/** Logs, with no author, that a change to their account has taken a user out of a case. */
export function appendDeparture(tx: Transaction, caseId: string, userId: string): Promise<void> {
  const authorship = { authorId: null, at: tx.timestamp, isCoerced: false };
  return insertEntries(tx, caseId, authorship, createEntries([{ type: 'member_removed', userId }]));
}

/** Opening applies even under duress: it changes nothing that exists, and a report must reach its handlers. */
export function insertCase(
  tx: Transaction,
  call: CaseCall,
  origin: Pick<CaseOrigin, 'kind' | 'reporterId'>,
  events: CaseEvent[],
): Promise<void> {
  const { id } = call.params;
  tx.insert('case', createEmptyCase({ id, orgId: tx.orgId, openedAt: call.issuedAt, ...origin }));
  return insertEntries(tx, id, { ...getAuthorship(call), isCoerced: false }, createEntries(events));
}
