import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import { isRepeatedExtension, timerCommands } from '@safety/core/timers/commands';
import { applyTimerEvent, createTimer } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import { followOwner } from '../accounts/personal-records';
import { closeEmergency } from '../emergencies/lifecycle';
import { toPerson } from '../emergencies/timeline';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import { saveTimer, timerDeadlines } from './deadlines';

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

const updateTimer = handleCommand(timerCommands.updateTimer, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const timer = await tx.requireVisible(viewer, 'safetyTimer', params.id);
    if (timer.userId !== viewer.userId) throw new Problem('forbidden', 'This timer belongs to someone else.');
    const isExtension = body.action === 'extend';
    if (isExtension ? isRepeatedExtension(timer, body) : timer.endedAt) return;

    // Whether an extension ends the alarm depends on the time now, not on when it was requested.
    const updated = applyTimerEvent(timer, { type: body.action, at: isExtension ? tx.timestamp : issuedAt });
    if (!updated) {
      throw new Problem(
        'conflict',
        timer.endedAt ? 'This timer has ended.' : `A timer can be extended ${MAX_EXTENSIONS} times at most.`,
      );
    }
    const isRunning = updated.state === 'running';
    saveTimer(tx, isRunning ? { ...updated, progress: null, acknowledgedBy: null } : updated);
    if (timer.progress && (isRunning || updated.endedAt)) {
      const emergency = await tx.require('emergency', timer.progress.emergencyId);
      closeEmergency(tx, emergency, { by: toPerson(viewer), at: issuedAt, outcome: 'safe' });
    }
  },
});

function applyEmergency(timer: SafetyTimer, emergency: Emergency): SafetyTimer {
  const { recipients, acknowledgement, closedAt } = emergency;
  let updated: SafetyTimer = {
    ...timer,
    progress: getEmergencyProgress(emergency),
    teamAlertedAt: recipients[0]?.alertedAt ?? null,
    acknowledgedBy: acknowledgement?.userId ?? null,
  };
  const escalatedAt = recipients.find(({ group }) => group !== 'teamManagers')?.alertedAt;
  if (escalatedAt) updated = applyTimerEvent(updated, { type: 'escalate', at: escalatedAt }) ?? updated;
  if (closedAt) updated = applyTimerEvent(updated, { type: 'cancel', at: closedAt }) ?? updated;
  return updated;
}

const followEmergency = observeRecords('emergency', async (tx, changes) => {
  const emergencies = changes.flatMap(({ current }) => (current?.kind === 'timer' ? [current] : []));
  await tx.getMany(
    'safetyTimer',
    emergencies.map(({ refId }) => refId),
  );
  for (const emergency of emergencies) {
    const timer = await tx.get('safetyTimer', emergency.refId);
    if (timer?.progress?.emergencyId === emergency.id) saveTimer(tx, applyEmergency(timer, emergency));
  }
});

export const createTimersFeature: FeatureFactory = () => ({
  commands: [startTimer, updateTimer],
  observers: [followEmergency, followOwner('safetyTimer')],
  deadlines: [timerDeadlines],
});
