import { randomUUID } from 'node:crypto';
import { ITEMS_PER_SEGMENT } from '@safety/server/engine/writes/unit-of-work';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

async function startPipelineScenario() {
  const { scenario, org, worker } = await startStandardScenario();
  const points = range(3 * ITEMS_PER_SEGMENT).map((index) => ({
    id: randomUUID(),
    orgId: org.id,
    name: `Gate ${index}`,
    lat: 1,
    lng: 2,
    locality: null,
    teamIds: [],
  }));
  const runTask = (run) => scenario.engine.writer.runTask(org.id, 'bulk', { run });
  const stagePoints = (tx) => tx.stageEach(points, (point) => tx.insert('assemblyPoint', point));
  return { worker, points, runTask, stagePoints };
}

test('the socket and a fresh sync hold the same records when one changes after its segment was sent', async () => {
  const { worker, points, runTask, stagePoints } = await startPipelineScenario();
  const live = await worker.openLive();
  await runTask(async (tx) => {
    await stagePoints(tx);
    tx.update('assemblyPoint', { ...points[0], name: 'Renamed' });
    tx.remove('assemblyPoint', points[1]);
  });
  await expect.poll(() => live.list('assemblyPoint')).toHaveLength(points.length - 1);
  expect(live.records).toEqual((await worker.sync()).records);
});

test('a database error in the first segment is reported and rolls back every segment', async () => {
  const { worker, points, runTask, stagePoints } = await startPipelineScenario();
  points[0].name = null;
  await expect(runTask(stagePoints)).rejects.toThrow('violates not-null constraint');
  expect((await worker.sync()).list('assemblyPoint')).toEqual([]);
});

test('an exception after segments were sent rolls them back', async () => {
  const { worker, runTask, stagePoints } = await startPipelineScenario();
  const task = runTask(async (tx) => {
    await stagePoints(tx);
    throw new Error('Failure after staging');
  });
  await expect(task).rejects.toThrow('Failure after staging');
  expect((await worker.sync()).list('assemblyPoint')).toEqual([]);
});
