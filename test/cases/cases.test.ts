import { REDACTED_TEXT } from '@safety/core/cases/events';
import { CASE_LIMITS } from '@safety/core/cases/limits';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { raiseSos, startSosScenario } from '../emergencies/support';
import { createJpeg, submitReport } from '../incidents/fixtures';
import { formatQueuedHeader } from '../support/queued-header';
import { addAction, addEntry, getStatus, openCase, startCaseScenario } from './support';

test('members see who has read the case', async () => {
  const { manager, responder, path } = await startCaseScenario();
  const listReaders = async (actor) => (await actor.get(path)).readers.map(({ name }) => name);

  expect(await listReaders(manager)).toEqual([manager.name]);
  expect(await listReaders(responder)).toEqual([manager.name, responder.name]);
});

test('repeating every write under a new idempotency key adds no entry', async () => {
  const { manager, responder, worker, path } = await startCaseScenario();
  const writes = [
    ['PUT', path, { kind: 'crisis', title: 'Ambush on the north road' }],
    ['PUT', `${path}/members/${responder.id}`, {}],
    ['PUT', `${path}/people/${worker.id}`, { status: 'missing' }],
    ['PUT', `${path}/entries/${randomUUID()}`, { type: 'note', text: 'Police informed' }],
    ['PUT', `${path}/photos/${randomUUID()}`, await createJpeg()],
    [
      'PUT',
      `${path}/actions/${randomUUID()}`,
      { title: 'Call', ownerId: manager.id, dueAt: '2030-04-01T12:00:00Z' },
    ],
    ['PATCH', path, { action: 'close', cause: 'Night travel', lessons: 'Travel by day' }],
  ];
  for (const write of writes) await manager.requestOk(...write);
  const detailsBefore = await manager.get(path);

  for (const write of writes) await manager.requestOk(...write);

  expect(await manager.get(path)).toEqual(detailsBefore);
});

test('a note written offline is kept although its author was removed and the case closed meanwhile', async () => {
  const { scenario, manager, responder, path } = await startCaseScenario();
  await scenario.advance(10 * MINUTE_MS);
  await manager.delete(`${path}/members/${responder.id}`);
  await manager.patch(path, { action: 'close', cause: 'Night travel', lessons: 'Travel by day' });

  const note = { type: 'note', text: 'Saw the vehicle' };
  await responder.put(`${path}/entries/${randomUUID()}`, note, formatQueuedHeader(5 * MINUTE_MS));

  const { entries } = await manager.get(path);
  expect(entries.slice(-3).map(({ event }) => event.type)).toEqual(['note', 'member_removed', 'closed']);
  expect(await getStatus(responder, 'PUT', `${path}/entries/${randomUUID()}`, note)).toBe(404);
});

test('someone marked safe is not shown as safe while their emergency is open', async () => {
  const { scenario, manager, responder, worker, path } = await startCaseScenario();
  await manager.put(`${path}/people/${worker.id}`, { status: 'safe' });

  const sos = await raiseSos(worker);
  expect((await manager.get(path)).people).toMatchObject([{ status: 'alarm_open' }]);

  await worker.patch(sos.path, { action: 'resolve' });
  expect((await manager.get(path)).people).toMatchObject([{ status: 'safe' }]);
  await scenario.expectAlerts([responder, 'sos'], [responder, 'all_clear']);
});

test('someone marked safe is shown as died once their linked emergency closes so', async () => {
  const { scenario, worker, responder, alert, emergencyPath } = await startSosScenario();
  const { path } = await openCase(responder, { emergencyIds: [alert.emergencyId] });
  await responder.put(`${path}/people/${worker.id}`, { status: 'safe' });
  await scenario.advance(MINUTE_MS);

  await responder.patch(emergencyPath, { action: 'close', outcome: 'died' });

  expect((await responder.get(path)).people).toMatchObject([{ status: 'died' }]);
});

test('a queued "safe" does not replace a later confirmation of "missing"', async () => {
  const { scenario, manager, responder, worker, path } = await startCaseScenario();
  const personPath = `${path}/people/${worker.id}`;
  await manager.put(personPath, { status: 'missing' });
  await scenario.advance(20 * MINUTE_MS);

  await manager.put(personPath, { status: 'missing' }, formatQueuedHeader(2 * MINUTE_MS));
  await responder.put(personPath, { status: 'safe' }, formatQueuedHeader(10 * MINUTE_MS));

  expect((await manager.get(path)).people).toMatchObject([{ status: 'missing' }]);
});

test('the subject of a linked emergency cannot be invited while it is open', async () => {
  const { worker, responder, alert } = await startSosScenario();
  const { path } = await openCase(responder, { emergencyIds: [alert.emergencyId] });

  expect(await getStatus(responder, 'PUT', `${path}/members/${worker.id}`, {})).toBe(409);
});

test('nobody links an emergency that they cannot see', async () => {
  const { admin, alert } = await startSosScenario();

  await expect(openCase(admin, { emergencyIds: [alert.emergencyId] })).rejects.toThrow('404');
});

test("a link loses its label when the report's author deletes it", async () => {
  const context = await startCaseScenario();
  const { manager, worker, path } = context;
  const { id } = await submitReport(context);
  await manager.put(`${path}/links/${id}`, { type: 'incident' });

  await worker.delete(`/incidents/${id}`);

  expect((await manager.get(path)).links).toEqual([{ type: 'incident', id, label: REDACTED_TEXT }]);
});

test('a redaction leaves who wrote and redacted the entry, and when', async () => {
  const { scenario, manager, responder, path } = await startCaseScenario();
  const entryId = await addEntry(responder, path, 'He has epilepsy');
  await scenario.advance(MINUTE_MS);

  await manager.put(`${path}/entries/${entryId}/redaction`, {});

  expect((await manager.get(path)).entries.find(({ id }) => id === entryId)).toMatchObject({
    event: { text: REDACTED_TEXT },
    author: { name: responder.name },
    at: '2030-03-04T08:00:00.000Z',
    redaction: { by: { name: manager.name }, at: '2030-03-04T08:01:00.000Z' },
  });
});

test('redaction removes every kind of text, and photos, from the database', async () => {
  const context = await startCaseScenario();
  const { scenario, manager, path } = context;
  const text = 'epilepsy';
  await manager.patch(path, { action: 'rename', title: text });
  await manager.put(`${path}/people/${randomUUID()}`, { name: text });
  await addAction(context, manager, path, manager, text);
  await addEntry(manager, path, text);
  await manager.put(`${path}/photos/${randomUUID()}`, await createJpeg());
  await manager.patch(path, { action: 'close', cause: text, lessons: text });

  for (const { id } of (await manager.get(path)).entries.slice(-6))
    await manager.put(`${path}/entries/${id}/redaction`, {});

  for (const table of ['cases', 'case_entries'])
    expect(JSON.stringify(await scenario.querySql(`SELECT * FROM ${table}`))).not.toContain(text);
  expect(await scenario.querySql('SELECT FROM case_photos')).toEqual([]);
});

test('a full case refuses a note, and can still be closed', async () => {
  const { scenario, manager, path } = await startCaseScenario();
  await scenario.querySql('UPDATE cases SET entry_count = $1', [CASE_LIMITS.entries]);

  await expect(addEntry(manager, path, 'One more')).rejects.toThrow('at most 5000 entries');

  expect(await getStatus(manager, 'PATCH', path, { action: 'close', cause: 'Fire', lessons: 'Drill' })).toBe(
    200,
  );
});
