import { DAY_MS } from '../time';
import type { Case, CaseAction } from './records';

const ADVANCE_NOTICE_MS = DAY_MS;
const OVERDUE_REMINDER_INTERVAL_MS = 7 * DAY_MS;

export function isOverdue({ dueAt, doneAt }: Pick<CaseAction, 'dueAt' | 'doneAt'>, now: number): boolean {
  return !doneAt && Date.parse(dueAt) <= now;
}

/** The first reminder later than `afterTime`: a day ahead, when due, then weekly. `Infinity` if there is none. */
export function getNextReminderTime({ ownerId, dueAt, doneAt }: CaseAction, afterTime: number): number {
  if (!ownerId || doneAt) return Infinity;
  const dueTime = Date.parse(dueAt);
  if (afterTime < dueTime - ADVANCE_NOTICE_MS) return dueTime - ADVANCE_NOTICE_MS;
  const pastReminderCount = Math.floor((afterTime - dueTime) / OVERDUE_REMINDER_INTERVAL_MS) + 1;
  return dueTime + pastReminderCount * OVERDUE_REMINDER_INTERVAL_MS;
}

/** An owner need not be a member, except in a confidential case. */
export function listOwnActions({ kind, memberIds, actions }: Case, userId: string): CaseAction[] {
  if (kind === 'confidential' && !memberIds.includes(userId)) return [];
  return actions.filter(({ ownerId }) => ownerId === userId);
}
