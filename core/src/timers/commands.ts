import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { pinProofSchema } from '../emergencies/pins/commands';
import { createTextSchema, idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { applyTimerEvent, createTimer, type TimerEvent } from './machine';
import type { SafetyTimer } from './records';
import { MAX_EXTENSIONS, MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from './schedule';

export const MAX_TASK_LENGTH = 200;
const MAX_INTERVAL_NUMBER = 1_000_000;
const minutesSchema = z.int().min(MIN_TIMER_MINUTES).max(MAX_TIMER_MINUTES);

export const timerInputSchema = z.object({
  task: createTextSchema(1, MAX_TASK_LENGTH),
  minutes: minutesSchema,
  repeats: z.boolean().optional().describe('Each check-in starts the next interval, until `finish`'),
  extensions: z
    .int()
    .min(0)
    .max(MAX_EXTENSIONS)
    .optional()
    .describe('Those already made, when a restore has lost the timer'),
});
export type TimerInput = z.infer<typeof timerInputSchema>;

const timerUpdateSchema = pinProofSchema
  .extend({
    action: z.enum(['check_in', 'extend', 'shorten', 'cancel', 'finish']),
    minutes: minutesSchema
      .optional()
      .describe('For `shorten`: the interval ends this long from now at the latest'),
    task: timerInputSchema.shape.task
      .optional()
      .describe('For `shorten`: what the caller is doing until then'),
    nextMinutes: minutesSchema.optional().describe('Makes a check-in start a new interval of this length'),
    intervalNumber: z
      .int()
      .min(1)
      .max(MAX_INTERVAL_NUMBER)
      .optional()
      .describe('A check-in, extension or shortening for a past interval is ignored'),
    extensionNumber: z
      .int()
      .min(1)
      .optional()
      .describe('Which extension this is; one already applied is ignored'),
  })
  .refine(({ action, minutes }) => action !== 'shorten' || minutes !== undefined, {
    path: ['minutes'],
    error: 'Required to shorten an interval',
  });
export type TimerUpdate = z.infer<typeof timerUpdateSchema>;

function toTimerEvent(timer: SafetyTimer, update: TimerUpdate, at: string, receivedAt: string): TimerEvent {
  const minutes = update.nextMinutes ?? (timer.repeats ? timer.minutes : undefined);
  // A texted check-in can overtake queued ones. Skipping their intervals makes them count as applied.
  const { intervalNumber = timer.intervalNumber } = update;
  if (update.action === 'check_in' && minutes)
    return { type: 'renew', minutes, intervalNumber, at, receivedAt };
  if (update.action === 'shorten')
    return { type: 'shorten', at, minutes: update.minutes ?? timer.minutes, task: update.task ?? null };
  if (update.action === 'extend') return { type: 'extend', at, receivedAt };
  return { type: update.action === 'cancel' ? 'cancel' : 'check_in', at };
}

function isAlreadyApplied(timer: SafetyTimer, update: TimerUpdate, { type }: TimerEvent): boolean {
  if (type === 'check_in' || type === 'cancel') return timer.endedAt !== null;
  if (timer.intervalNumber > (update.intervalNumber ?? Infinity)) return true;
  return type === 'extend' && timer.extensions >= (update.extensionNumber ?? Infinity);
}

/** Returns the timer after `update`, or undefined if it has ended or has no extension left. Idempotent. */
export function applyTimerUpdate(
  timer: SafetyTimer,
  update: TimerUpdate,
  issuedAt: string,
  receivedAt: string,
): SafetyTimer | undefined {
  const event = toTimerEvent(timer, update, issuedAt, receivedAt);
  return isAlreadyApplied(timer, update, event) ? timer : applyTimerEvent(timer, event);
}

export const timerCommands = {
  startTimer: defineCommand({
    name: 'timers.start',
    auditLabel: 'Started a safety timer',
    summary: 'Start a safety timer',
    method: 'PUT',
    path: '/timers/:id',
    params: idParamsSchema,
    body: timerInputSchema,
    lane: 'safety',
    isOwnSafety: true,
    roles: ROLES,
    recordType: 'safetyTimer',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current ?? createTimer(params.id, user, body, issuedAt),
  }),
  updateTimer: defineCommand({
    name: 'timers.update',
    auditLabel: 'Updated a safety timer',
    summary: "Check in on, extend, shorten, finish or cancel the caller's timer",
    method: 'PATCH',
    path: '/timers/:id',
    params: idParamsSchema,
    body: timerUpdateSchema,
    lane: 'safety',
    isOwnSafety: true,
    roles: ROLES,
    recordType: 'safetyTimer',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
    predict: ({ current, body, issuedAt }) =>
      current && (applyTimerUpdate(current, body, issuedAt, issuedAt) ?? current),
  }),
};
