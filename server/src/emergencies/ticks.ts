import type { Tick } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { union, without } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';
import { applyCoercedAction } from './coerced-actions';
import { isFrozen } from './duress';
import type { Act } from './handling';
import { addTimelineEntry } from './timeline';

/** Keeps the synced record small. Beyond it, the oldest ticks remain only on the timeline. */
const MAX_DONE_STEP_COUNT = 100;

function markTicked(emergency: Emergency, { stepId, isDone }: Tick): Emergency {
  const ids = isDone ? union(emergency.doneStepIds, [stepId]) : without(emergency.doneStepIds, stepId);
  return { ...emergency, doneStepIds: ids.slice(-MAX_DONE_STEP_COUNT) };
}

/** Like a note, a tick is kept even if the checklist has changed or the emergency has closed since. */
export async function tickStep(tx: Transaction, emergency: Emergency, tick: Act & Tick): Promise<void> {
  const { by, at, stepId, text: stepText, isDone } = tick;
  if (await isFrozen(tx, by.userId))
    return applyCoercedAction(tx, emergency, tick, (copy) => markTicked(copy, tick));
  if (emergency.doneStepIds.includes(stepId) === isDone) return;
  const event = isDone ? 'step_done' : 'step_undone';
  tx.update(
    'emergency',
    addTimelineEntry(tx, markTicked(emergency, tick), { event, people: [by], at, stepText }),
  );
}
