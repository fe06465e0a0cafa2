import { Problem } from '@safety/core/problem';
import { applyTimerUpdate, timerCommands } from '@safety/core/timers/commands';
import { createTimer } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import { followOwner } from '../accounts/personal-records';
import { followEmergency } from '../emergencies/follow-emergency';
import { closeEmergency } from '../emergencies/lifecycle';
import { raiseDuress } from '../emergencies/pins/duress';
import { readEnteredPin, verifyPin } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { timerDataRules } from './data-rules';
import { timerDeadlines, timerPromptComposer } from './deadlines';
import { applyEmergency } from './missed-timers';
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
    prepare: (input) => readEnteredPin(engine, input),
    preload: (tx, inputs) =>
      tx.getMany(
        'pinSet',
        inputs.map(({ viewer }) => viewer.userId),
      ),
    async run(tx, { viewer, params, body, prepared: pin, issuedAt: at }) {
      const timer = await tx.requireVisible(viewer, 'safetyTimer', params.id);
      if (timer.userId !== viewer.userId)
        throw new Problem('forbidden', 'This timer belongs to someone else.');
      const emergency = timer.progress?.isOpen
        ? await tx.require('emergency', timer.progress.emergencyId)
        : undefined;
      const updated = applyTimerUpdate(timer, body, at, tx.timestamp);
      const endedEmergency = updated?.state === 'running' || updated?.endedAt ? emergency : undefined;
      const needsPin = body.action !== 'extend' || endedEmergency !== undefined || pin !== undefined;
      const isDuress = needsPin && (await verifyPin(tx, viewer.userId, pin)).isDuress;

      // An update with a PIN is never refused from here on: a refusal could not raise the duress alarm.
      if (updated) saveTimer(tx, updated);
      else if (pin === undefined) throw createUpdateConflict(timer);

      const subject = toPerson(viewer);
      if (isDuress) await raiseDuress(tx, { subject, at, refId: timer.id, task: timer.task, endedEmergency });
      else if (endedEmergency) closeEmergency(tx, endedEmergency, { by: subject, at, outcome: 'safe' });
    },
  });

function createUpdateConflict({ endedAt }: SafetyTimer): Problem {
  return new Problem(
    'conflict',
    endedAt ? 'This timer has ended.' : `A timer can be extended ${MAX_EXTENSIONS} times at most.`,
  );
}

const followTimerEmergency = followEmergency('timer', 'safetyTimer', (tx, timer, emergency) =>
  saveTimer(tx, applyEmergency(timer, emergency)),
);

export const createTimersFeature: FeatureFactory = (engine) => ({
  ...timerDataRules,
  messageComposers: [timerPromptComposer],
  commands: [startTimer, createUpdateTimerHandler(engine)],
  observers: [followTimerEmergency, followOwner('safetyTimer')],
  deadlines: [timerDeadlines],
});
