import { expect, test } from 'vitest';
import { NAIROBI } from '../emergencies/support';
import { addVerifiedIncident } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';

test("a manager's nearby alert about a hidden-name report counts people without naming them", async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await addVerifiedIncident(context, { hideReporter: true });
  await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
  const [alert] = (await manager.sync()).list('alert');
  expect(alert.wording.text).toContain('Your people nearby: 1');
  expect(JSON.stringify(alert)).not.toContain(worker.id);
});
