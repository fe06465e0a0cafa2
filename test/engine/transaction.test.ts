import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test.each([
  ['updating a record that was not read', (tx, team) => tx.update('team', team), 'has not been read'],
  ['upserting a record that was not read', (tx, team) => tx.upsert('team', team), 'has not been read'],
  ['removing a record that was not read', (tx, team) => tx.remove('team', team), 'has not been read'],
  [
    'taking a record that was not read for absent',
    (tx, team) => tx.getLoaded('team', team.id),
    'has not been read',
  ],
  [
    'inserting a record that exists',
    async (tx, team) => tx.insert('team', await tx.require('team', team.id)),
    'already exists',
  ],
  [
    'updating a record that is absent',
    async (tx, team) => tx.update('poi', (await tx.get('poi', team.id)) ?? team),
    'does not exist',
  ],
])('%s throws', async (_name, misuse, message) => {
  const { scenario, org, team } = await startStandardScenario();

  await expect(
    scenario.engine.writer.runTask(org.id, 'routine', { run: (tx) => misuse(tx, team) }),
  ).rejects.toThrow(message);
});
