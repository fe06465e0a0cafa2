import { listScheduleIds } from '@safety/core/emergencies/ladder';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { MAX_OVERRIDE_COUNT, MAX_SCHEDULE_COUNT, rotaCommands } from '@safety/core/rotas/commands';
import type { Override } from '@safety/core/rotas/records';
import { rotaRefusals } from '@safety/core/rotas/refusals';
import type { Viewer } from '@safety/core/viewer';
import { difference } from 'es-toolkit';
import { IANAZone } from 'luxon';
import { handleCommand } from '../engine/writes/handlers';
import { saveSchedule } from './hand-offs';
import { assertBelowLimit, assertCanBeOnDuty } from './validation';

const NEW_SCHEDULE = { hours: [], overrides: [], onDuty: null, nextShifts: [], deadlineAt: null };

function assertOwnOverride(viewer: Viewer, override: Override | undefined): void {
  if (override && override.userId !== viewer.userId && viewer.role !== 'admin')
    throw new Problem('forbidden', 'Only an admin can change the duty of someone else.');
}

export const scheduleCommands = [
  handleCommand(rotaCommands.saveSchedule, {
    async run(tx, { params: { id }, body }) {
      if (!IANAZone.isValidZone(body.timeZone))
        throw createFieldProblem('timeZone', 'Enter a time zone such as Africa/Nairobi');
      const current = await tx.get('schedule', id);
      if (!current) await assertBelowLimit(tx, 'schedule', MAX_SCHEDULE_COUNT);
      await assertCanBeOnDuty(tx, 'userIds', difference(body.userIds, current?.userIds ?? []));
      const base = current ?? NEW_SCHEDULE;
      await saveSchedule(tx, { ...base, ...body, hours: body.hours ?? base.hours, id, orgId: tx.orgId });
    },
  }),

  handleCommand(rotaCommands.deleteSchedule, {
    async run(tx, { params: { id } }) {
      const schedule = await tx.require('schedule', id);
      const policy = (await tx.find('escalationPolicy')).find(({ steps }) =>
        listScheduleIds(steps).includes(id),
      );
      if (policy)
        throw new Problem(
          'conflict',
          `The policy “${policy.name}” alerts this rota. Take it out of there first.`,
        );
      tx.remove('schedule', schedule);
    },
  }),

  handleCommand(rotaCommands.saveOverride, {
    async run(tx, { viewer, params: { id, overrideId }, body }) {
      const schedule = await tx.requireVisible(viewer, 'schedule', id);
      const override = { id: overrideId, ...body };
      const index = schedule.overrides.findIndex((stored) => stored.id === overrideId);
      assertOwnOverride(viewer, override);
      assertOwnOverride(viewer, schedule.overrides[index]);
      // A stand-in sees the rota, but must not be able to lengthen their own stay.
      if (viewer.role !== 'admin' && !schedule.userIds.includes(viewer.userId))
        throw new Problem('forbidden', 'Only someone who has a turn on this rota can take duty.');
      await assertCanBeOnDuty(tx, 'userId', [body.userId]);
      if (index < 0 && schedule.overrides.length >= MAX_OVERRIDE_COUNT)
        throw new Problem('conflict', rotaRefusals.tooManyOverrides);
      // A repeated request keeps its index, so that it does not outrank a later override.
      const overrides =
        index < 0 ? [...schedule.overrides, override] : schedule.overrides.with(index, override);
      await saveSchedule(tx, { ...schedule, overrides });
    },
  }),

  handleCommand(rotaCommands.deleteOverride, {
    async run(tx, { viewer, params: { id, overrideId } }) {
      const schedule = await tx.requireVisible(viewer, 'schedule', id);
      const override = schedule.overrides.find((stored) => stored.id === overrideId);
      assertOwnOverride(viewer, override);
      await saveSchedule(tx, {
        ...schedule,
        overrides: schedule.overrides.filter((stored) => stored !== override),
      });
    },
  }),
];
