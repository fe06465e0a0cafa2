import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test('adding a responder keeps the rest of the team', async () => {
  const { admin, responder, team } = await startStandardScenario();
  const updated = await admin.patch(`/teams/${team.id}`, {
    responderIds: { added: [admin.id], removed: [] },
  });
  expect(updated).toEqual({ ...team, responderIds: [responder.id, admin.id] });
});

test('an edit does not bring back a deleted team', async () => {
  const { admin, team } = await startStandardScenario();
  await admin.delete(`/teams/${team.id}`);
  expect((await admin.request('PATCH', `/teams/${team.id}`, { name: 'Renamed' })).status).toBe(404);
});
