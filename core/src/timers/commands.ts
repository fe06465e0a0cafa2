import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { applyTimerEvent, createTimer } from './machine';
import type { SafetyTimer } from './records';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from './schedule';

export const timerInputSchema = z.object({
  task: createTextSchema(1, 200),
  minutes: z.int().min(MIN_TIMER_MINUTES).max(MAX_TIMER_MINUTES),
});

const timerUpdateSchema = z.object({
  action: z.enum(['check_in', 'extend', 'cancel']),
  extensionNumber: z
    .int()
    .min(1)
    .optional()
    .describe('Which extension this is; one already applied is ignored'),
});

export function isRepeatedExtension(timer: SafetyTimer, update: z.infer<typeof timerUpdateSchema>): boolean {
  return update.action === 'extend' && timer.extensions >= (update.extensionNumber ?? Infinity);
}

export const timerCommands = {
  startTimer: defineCommand({
    name: 'timers.start',
    summary: 'Start a safety timer',
    method: 'PUT',
    path: '/timers/:id',
    params: idParamsSchema,
    body: timerInputSchema,
    lane: 'safety',
    roles: ROLES,
    recordType: 'safetyTimer',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current ?? createTimer(params.id, user, body, issuedAt),
  }),
  updateTimer: defineCommand({
    name: 'timers.update',
    summary: "Check in on, extend or cancel the caller's timer",
    method: 'PATCH',
    path: '/timers/:id',
    params: idParamsSchema,
    body: timerUpdateSchema,
    lane: 'safety',
    roles: ROLES,
    recordType: 'safetyTimer',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
    predict({ current, body, issuedAt }) {
      if (!current || isRepeatedExtension(current, body)) return current;
      return applyTimerEvent(current, { type: body.action, at: issuedAt }) ?? current;
    },
  }),
};
