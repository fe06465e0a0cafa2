import { canSeeRecord } from '@safety/core/records';
import { getTableName } from '@safety/server/database/record-store';
import { expect, test } from 'vitest';
import { startScenarioWithHistory } from '../administration/personal-history';
import { startStandardScenario } from '../support/scenario';

test('each visibility rule selects the rows whose audience includes the viewer', async () => {
  const { scenario, org, worker, manager, responder, admin } = await startScenarioWithHistory();
  const { engine } = scenario;
  const outsider = await org.addUser('Otto Outsider', 'worker');

  for (const actor of [worker, manager, responder, admin, outsider]) {
    const viewer = await engine.authenticate(await engine.tokens.verify(actor.token));
    for (const type of Object.keys(engine.database.visibilityRules)) {
      const allRows = await scenario.querySql(`SELECT id FROM ${getTableName(type)}`);
      const records = await engine.loadRecords(
        org.id,
        type,
        allRows.map(({ id }) => id),
      );
      // Reports also show a manager the emergencies of their people that did not alert them.
      const expectedRecords = records.filter(
        (record) => canSeeRecord(viewer, type, record) || (type === 'emergency' && actor === manager),
      );

      const rows = await engine.database.runInOrgScope(org.id, (connection) =>
        connection.selectVisible(viewer, type).select('id').execute(),
      );

      expect(rows.map(({ id }) => id).sort(), `${type} for ${actor.name}`).toEqual(
        expectedRecords.map(({ id }) => id).sort(),
      );
    }
  }
});

test('a record type without a rule cannot be queried for a viewer', async () => {
  const {
    scenario: { engine },
    admin,
  } = await startStandardScenario();
  const viewer = await engine.authenticate(await engine.tokens.verify(admin.token));

  const reading = engine.database.runInOrgScope(admin.orgId, (connection) =>
    connection.selectVisible(viewer, 'channelSettings').selectAll().execute(),
  );

  await expect(reading).rejects.toThrow('No feature has a visibility rule');
});
