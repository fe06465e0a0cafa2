import { LogEntryBuilder } from '@safety/server/engine/changes/log-entry-builder';
import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

/** How far one batch of `recordCount` records moves the sequence number. */
function measureAdvance(recordCount) {
  const builder = new LogEntryBuilder('org');
  builder.start({ seq: 0, mark: '' }, 0);
  builder.addChanges(range(recordCount).map((id) => ({ type: 'poi', id, current: { id, teamIds: [] } })));
  return builder.finish([], false).entry.head.seq;
}

test('the advance of the sequence number does not tell a duress PIN’s 30 records from a safe PIN’s one', () => {
  const sampleCount = 2000;

  const largerCount = sumBy(range(sampleCount), () => Number(measureAdvance(30) > measureAdvance(1)));

  // Without padding the share is 1. With it, 0.6 is nine standard deviations from the mean.
  expect(largerCount / sampleCount).toBeLessThan(0.6);
});
