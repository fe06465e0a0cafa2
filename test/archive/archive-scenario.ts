import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { ROLL_CALL_ARCHIVE_DELAY_MS } from '@safety/server/archive/archive-records';
import { startTimer } from '../emergencies/support';
import { startMusterScenario } from '../musters/muster-scenario';

export async function finishTimer(scenario, actor) {
  const { path } = await startTimer(actor);
  await scenario.advance(MINUTE_MS);
  return actor.patch(path, { action: 'check_in' });
}

/** Wes answered and has checked in since. Ana never answered. */
export async function startArchivedMusterScenario() {
  const context = await startMusterScenario();
  const { scenario, manager, worker, path, sendAnswer } = context;
  await sendAnswer(worker, 'ok');
  await manager.patch(path, { action: 'close' });
  await finishTimer(scenario, worker);
  await scenario.advance(ROLL_CALL_ARCHIVE_DELAY_MS + HOUR_MS);
  return context;
}
