import { JobQueue } from '@safety/server/engine/writes/job-queue';
import { expect, test } from 'vitest';

test.each(['sos', 'safety'])('a flood of %s jobs does not starve a deadline', (floodPriority) => {
  const queue = new JobQueue();
  for (let count = 0; count < 1000; count += 1) queue.add(floodPriority, floodPriority);
  queue.add('deadline', 'deadline');
  expect([...queue.takeBatch(), ...queue.takeBatch()]).toContain('deadline');
});
