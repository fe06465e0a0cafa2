import { createMemoryStore } from '@safety/client/memory-store';
import { migrateStore } from '@safety/client/storage/store-migrations';
import { expect, test, vi } from 'vitest';

const USER_ID = 'user';

const appendValue = (value) => async (store) => [
  { collection: 'values', key: 'list', value: [...(await store.readCollection('values')).flat(), value] },
];

test('each migration runs once, in order', async () => {
  const store = createMemoryStore();
  await migrateStore(store, USER_ID, [appendValue('a')]);

  await migrateStore(store, USER_ID, [appendValue('a'), appendValue('b'), appendValue('c')]);

  expect(await store.readCollection('values')).toEqual([['a', 'b', 'c']]);
});

test('a migration that could not be stored runs again', async () => {
  const store = createMemoryStore();
  vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await expect(migrateStore(store, USER_ID, [appendValue('a')])).rejects.toThrow('Disk full');

  await migrateStore(store, USER_ID, [appendValue('a')]);

  expect(await store.readCollection('values')).toEqual([['a']]);
});
