import { z } from 'zod';
import {
  emergencySourceSchema,
  findArchiveTopics,
  getSourceTopics,
  isArchivedSchema,
  isOthersAlarm,
  redactSource,
} from '../emergencies/sources';
import { idSchema, timestampSchema } from '../fields';
import { joinParts } from '../formatting';
import { defineRecord } from '../record-definition';

const safetyTimerSchema = emergencySourceSchema.extend({
  task: z.string(),
  state: z.enum(['running', 'checked_in', 'cancelled', 'missed', 'escalated']),
  startedAt: timestampSchema,
  /** The length of an interval, before extensions. */
  minutes: z.number(),
  /** Whether a check-in starts the next interval instead of ending the timer. */
  repeats: z.boolean(),
  intervalNumber: z.number(),
  lastCheckInAt: timestampSchema.nullable(),
  /** When someone last closed its alarm and let the timer go on. */
  resumedAt: timestampSchema.nullable().default(null),
  dueAt: timestampSchema,
  /** Set while the current interval is shortened, with what its owner is doing meanwhile. */
  shortening: z.object({ minutes: z.number(), task: z.string().nullable() }).nullable().default(null),
  /** In the current interval. */
  extensions: z.number(),
  /** When the server raises the alarm. Only the server sets it, so a queued write never moves it. */
  alertAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  teamAlertedAt: timestampSchema.nullable(),
  escalatedAt: timestampSchema.nullable(),
  acknowledgedBy: idSchema.nullable(),
  /** Its owner has used it by text, so its reminders are texted too. */
  isTexted: z.boolean().default(false),
  /** A text checked in after the alarm. That can be forged, so the alarm is still open. */
  hasUnconfirmedAlarm: z.boolean().default(false),
  isArchived: isArchivedSchema,
  /** The next reminder or the end of the grace period. Null unless the server holds the timer as running. */
  deadlineAt: timestampSchema.nullable(),
});
export type SafetyTimer = z.infer<typeof safetyTimerSchema>;

/** What the owner is doing now, for whoever has to find them. */
export function formatTimerTask({ task, shortening }: Pick<SafetyTimer, 'task' | 'shortening'>): string {
  return joinParts([shortening?.task, task]);
}

export const timerRecords = {
  safetyTimer: defineRecord({
    table: 'safetyTimers',
    schema: safetyTimerSchema,
    getTopics: (timer) => findArchiveTopics(timer) ?? getSourceTopics(timer, timer.endedAt === null),
    redact: redactSource,
    isWithheld: isOthersAlarm,
    getCacheWindowStart: (timer) => timer.endedAt,
  }),
};
