import { randomUUID } from 'node:crypto';
import { incidentCommands } from '@safety/core/incidents/commands';
import { expect, test } from 'vitest';
import { addVerifiedIncident } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { getStatus, startCaseScenario, startReportScenario } from './support';

test('an incident report that is marked confidential goes to the named handlers whom it does not exclude', async () => {
  const { scenario, org, worker, manager, responder, admin } = await startStandardScenario();
  await admin.patch('/org', { confidentialHandlerIds: [manager.id, responder.id] });
  const id = randomUUID();

  const answer = await worker.put(
    `/incidents/${id}`,
    org.buildReport({
      confidential: true,
      excludedUserIds: [manager.id],
      title: 'Threats',
      notes: 'In the yard',
    }),
  );

  expect(answer).toMatchObject({ id, state: 'delivered' });
  expect(await getStatus(manager, 'GET', `/incidents/${id}`)).toBe(404);
  expect((await responder.get(`/cases/${id}`)).entries.at(-1).text).toBe(
    'Threats\n\nIn the yard\n\n-1.2864, 36.8172',
  );
  await scenario.expectAlerts([responder, 'confidential_report']);
});

test.each([{ confidential: true }, { confidential: 'true' }, { excludedUserIds: [randomUUID()] }])(
  'an ordinary report with %j is refused',
  (fields) => {
    const report = { categoryId: randomUUID(), severity: 2, title: 'Threats', lat: 1, lng: 2 };
    const { body } = incidentCommands.reportIncident;
    expect([report, { ...report, ...fields }].map((input) => body.safeParse(input).success)).toEqual([
      true,
      false,
    ]);
  },
);

test("leaving a handler out of the organization's list takes their reports from them", async () => {
  const { scenario, admin, worker, manager, handler, path } = await startReportScenario();
  await admin.patch('/org', { confidentialHandlerIds: [manager.id] });
  expect(await getStatus(handler, 'GET', path)).toBe(404);
  await scenario.expectAlerts([worker, 'case_reply']);
});

test('a case opens with its members and its incident', async () => {
  const context = await startStandardScenario();
  const { scenario, manager, worker } = context;
  const incident = await addVerifiedIncident(context);

  const answer = await manager.put(`/cases/${randomUUID()}`, {
    title: 'Collapse',
    memberIds: [worker.id],
    incidentId: incident.id,
  });

  expect(answer).toMatchObject({
    kind: 'investigation',
    memberIds: [manager.id, worker.id],
    linkIds: [incident.id],
  });
  await scenario.expectAlerts([worker, 'case_update']);
});

test('saving a case without one of its members removes them', async () => {
  const { manager, responder, path } = await startCaseScenario();
  await manager.put(path, { title: 'Ambush', memberIds: [manager.id] });
  expect(await getStatus(responder, 'GET', path)).toBe(404);
});

test('an entry without a type is a message from the reporter, and a note from a handler', async () => {
  const { scenario, worker, handler, path } = await startReportScenario();
  await worker.put(`${path}/entries/${randomUUID()}`, { text: 'It happened again' });
  await handler.put(`${path}/entries/${randomUUID()}`, { text: 'Ask the cook' });
  const { entries } = await handler.get(path);
  expect(entries.slice(-2).map(({ event }) => event.type)).toEqual(['message', 'note']);
  await scenario.expectAlerts([handler, 'case_update']);
});
