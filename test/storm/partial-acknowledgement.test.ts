import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import { getTranslator } from '@safety/core/i18n';
import { expect, test } from 'vitest';
import { raiseSos, startMissedTimerScenario } from '../emergencies/support';

test('the timeline says that the acknowledgement of a missed timer did not cover a later SOS', async () => {
  const { scenario, worker, manager, responder, emergencyPath } = await startMissedTimerScenario();
  await raiseSos(worker);

  await manager.patch(emergencyPath, { action: 'acknowledge', causeCount: 1 });

  const entry = (await manager.get(emergencyPath)).timeline.find(({ event }) => event === 'acknowledged');
  expect(formatTimelineEntry(entry, getTranslator('en'))).toBe(
    'Mia Manager acknowledged an earlier alarm, and had not seen: SOS',
  );
  await scenario.expectAlerts([manager, 'sos'], [responder, 'sos']);
});
