import { createMemoryStore } from '@safety/client/memory-store';
import { expect, test, vi } from 'vitest';
import { coalesceWrites } from '../../phone/src/storage/coalesce-writes';

function createStore() {
  const memoryStore = createMemoryStore();
  const writeSpy = vi.spyOn(memoryStore, 'write');
  const store = coalesceWrites(memoryStore);
  const writeValue = (key, value) => store.write([{ collection: 'values', key, value }]);
  return { writeSpy, writeValue, readValues: () => store.readCollection('values') };
}

test('waiting writes become one, in which the last value of a key wins', async () => {
  const { writeSpy, writeValue, readValues } = createStore();
  await Promise.all([writeValue('a', 1), writeValue('b', 2), writeValue('a', 3)]);
  expect(writeSpy).toHaveBeenCalledOnce();
  expect(await readValues()).toEqual([3, 2]);
});

test('a write does not overtake an earlier read', async () => {
  const { writeValue, readValues } = createStore();
  const [, values] = await Promise.all([writeValue('a', 1), readValues(), writeValue('a', 2)]);
  expect(values).toEqual([1]);
});

test('a write made during a failing one is stored', async () => {
  const { writeSpy, writeValue, readValues } = createStore();
  writeSpy.mockImplementationOnce(() => {
    void writeValue('b', 2);
    return Promise.reject(new Error('Disk full'));
  });
  await expect(writeValue('a', 1)).rejects.toThrow('Disk full');
  expect(await readValues()).toEqual([2]);
});
