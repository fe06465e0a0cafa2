import { Problem } from '@safety/core/problem';
import { applyTimerUpdate, timerCommands, type TimerUpdate } from '@safety/core/timers/commands';
import { createTimer } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import { followOwner } from '../accounts/personal-records';
import { endCause } from '../emergencies/handling';
import { readPinEntry, requirePin } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { timerDataRules } from './data-rules';
import { timerDeadlines, timerPromptComposer } from './deadlines';
import { missedTimerObservers } from './missed-timers';
import { saveTimer } from './save-timer';

const startTimer = handleCommand(timerCommands.startTimer, {
  preload: (tx, inputs) =>
    tx.getMany(
      'user',
      inputs.map(({ viewer }) => viewer.userId),
    ),
  async run(tx, { viewer, params, body, issuedAt }) {
    const existing = await tx.get('safetyTimer', params.id);
    if (existing?.userId === viewer.userId) return;
    if (existing) throw new Problem('forbidden', 'This timer belongs to someone else.');
    const openTimers = await tx.find('safetyTimer', (query) =>
      query.where('userId', '=', viewer.userId).where('endedAt', 'is', null),
    );
    if (openTimers.length > 0) throw new Problem('conflict', 'You already have a safety timer running.');
    saveTimer(tx, createTimer(params.id, await tx.require('user', viewer.userId), body, issuedAt));
  },
});

const createUpdateTimerHandler = (engine: Engine): CommandHandler =>
  handleCommand(timerCommands.updateTimer, {
    prepare: (input) => readPinEntry(engine, input),
    preload: (tx, inputs) =>
      tx.getMany(
        'pinSet',
        inputs.map(({ viewer }) => viewer.userId),
      ),
    async run(tx, { viewer, params, body, prepared: pinEntry, issuedAt: at }) {
      const timer = await tx.requireVisible(viewer, 'safetyTimer', params.id);
      if (timer.userId !== viewer.userId)
        throw new Problem('forbidden', 'This timer belongs to someone else.');
      if (!(await isExtensionFromBeforePins(tx, timer, body, at)))
        await requirePin(tx, viewer, pinEntry, { at, refId: timer.id, task: timer.task });

      const updated = applyTimerUpdate(timer, body, at, tx.timestamp);
      // A write that was queued while staff ended the timer is no fault of its author, whom an alert has told.
      if (
        !updated &&
        timer.progress?.closedByName &&
        (body.intervalNumber !== undefined || at < tx.timestamp)
      )
        return;
      if (!updated) throw createUpdateConflict(timer);
      saveTimer(tx, updated);

      const { progress } = timer;
      if (progress?.isOpen && (updated.state === 'running' || updated.endedAt))
        await endCause(tx, await tx.require('emergency', progress.emergencyId), progress.causeId, {
          by: toPerson(viewer),
          at,
          outcome: 'safe',
        });
    },
  });

/** An extension that was queued before a PIN was required cannot carry one. */
async function isExtensionFromBeforePins(
  tx: ReadTransaction,
  timer: SafetyTimer,
  update: TimerUpdate,
  at: string,
): Promise<boolean> {
  if (update.action !== 'extend' || update.pin || update.sealedPin) return false;
  const requiredSince = (await tx.get('pinSet', timer.userId))?.secret?.requiredSince ?? '';
  // The caller chooses `at`, but not when the interval began.
  return at < requiredSince && (timer.lastCheckInAt ?? timer.startedAt) < requiredSince;
}

function createUpdateConflict({ endedAt }: SafetyTimer): Problem {
  return new Problem(
    'conflict',
    endedAt ? 'This timer has ended.' : `A timer can be extended ${MAX_EXTENSIONS} times at most.`,
  );
}

export const createTimersFeature: FeatureFactory = (engine) => ({
  ...timerDataRules,
  messageComposers: [timerPromptComposer],
  commands: [startTimer, createUpdateTimerHandler(engine)],
  observers: [...missedTimerObservers, followOwner('safetyTimer')],
  deadlines: [timerDeadlines],
});
