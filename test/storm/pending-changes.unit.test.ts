import { PendingChanges } from '@safety/server/engine/live/pending-changes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('a record that changes while it waits is sent once, in its first turn', () => {
  const pending = new PendingChanges();
  ['moving', 'other', 'moving'].forEach((key, seq) => pending.add({ key, seq, isCritical: true }));
  expect([pending.takeNext(), pending.takeNext(), pending.takeNext()]).toMatchObject([
    { key: 'moving', seq: 2 },
    { key: 'other' },
    undefined,
  ]);
});

test('a critical record keeps its turn if it stops being critical while it waits', () => {
  const pending = new PendingChanges();
  pending.add({ key: 'timer', seq: 1, isCritical: false });
  pending.add({ key: 'sos', seq: 2, isCritical: true });
  pending.add({ key: 'sos', seq: 3, isCritical: false });
  expect(pending.takeNext()).toMatchObject({ key: 'sos', seq: 3 });
});

test('the cursor never passes the latest change of a record that has not been sent', () => {
  const steps = fc.array(
    fc.option(fc.record({ key: fc.constantFrom(...'abcd'), isCritical: fc.boolean() }), { freq: 3 }),
    { size: 'medium' },
  );
  const property = fc.property(steps, (changes) => {
    const pending = new PendingChanges();
    const unsentSeqsByKey = new Map();
    for (const [seq, change] of changes.entries()) {
      if (change) {
        pending.add({ ...change, seq });
        unsentSeqsByKey.set(change.key, seq);
      } else {
        const taken = pending.takeNext();
        expect(taken?.seq).toBe(unsentSeqsByKey.get(taken?.key));
        unsentSeqsByKey.delete(taken?.key);
      }
      expect(pending.firstSeq).toBeLessThanOrEqual(Math.min(...unsentSeqsByKey.values()));
    }
  });
  fc.assert(property, { seed: 1 });
});
