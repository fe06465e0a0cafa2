import { createMemoryStore } from '@safety/client/memory-store';
import { INCIDENTS_PER_READ, MAX_STORE_BACKLOG, RecordCache } from '@safety/client/sync/record-cache';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { noop, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createSqliteStore } from '../support/headless-phone';

const NOW = Date.parse('2030-03-04T08:00:00Z');
/** Newest first. They take two reads. */
const INCIDENTS = range(INCIDENTS_PER_READ + 2).map((index) => ({
  id: randomUUID(),
  status: 'verified',
  occurredAt: toTimestamp(NOW - index * MINUTE_MS),
}));

const createCache = (store) =>
  new RecordCache(store, { onChange: noop, onResetStart: noop, onRecordsLost: noop });
const toChange = (record) => ({ type: 'incident', id: record.id, record });
const buildPage = (changes, fields = {}) => ({ cursor: 'cursor', seq: 1, more: false, changes, ...fields });

/** Syncs `incidents` into `store`, and returns a new cache on it that has not loaded them yet. */
async function relaunchCache(incidents, store = createMemoryStore()) {
  const changes = incidents.map(toChange);
  await createCache(store).applyPage(buildPage(changes.reverse()), NOW);
  const cache = createCache(store);
  await cache.loadEssentials(NOW);
  return cache;
}

test('the newest stored incidents are available before the rest are read', async () => {
  const cache = await relaunchCache(INCIDENTS, createSqliteStore(':memory:'));
  let firstIncidents;
  await cache.loadIncidents(NOW, () => (firstIncidents = cache.list('incident')));
  expect(firstIncidents).toEqual(INCIDENTS.slice(0, INCIDENTS_PER_READ));
});

test('incidents of the same instant are not lost between two reads', async () => {
  const incidents = INCIDENTS.map((incident) => ({ ...incident, occurredAt: toTimestamp(NOW) }));
  const cache = await relaunchCache(incidents, createSqliteStore(':memory:'));
  await cache.loadIncidents(NOW, noop);
  expect(cache.list('incident')).toHaveLength(incidents.length);
});

test('a reset that ends during loading also drops the incidents not yet read', async () => {
  const cache = await relaunchCache(INCIDENTS);
  await cache.loadIncidents(NOW, () => cache.applyPage(buildPage([], { reset: true }), NOW));
  expect(cache.list('incident')).toEqual([]);
});

test('a heartbeat prunes expired incidents', async () => {
  const cache = await relaunchCache(INCIDENTS);
  await cache.loadIncidents(NOW, noop);
  await cache.applyPage(buildPage([]), NOW + 31 * DAY_MS);
  expect(cache.list('incident')).toEqual([]);
});

/** Applies two live pages at once, of which the first fails to be stored. */
async function applyOverlappingPages() {
  const store = createMemoryStore();
  const cache = await relaunchCache([], store);
  vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await Promise.allSettled([
    cache.applyPage(buildPage([toChange(INCIDENTS[0])], { cursor: 'first' }), NOW),
    cache.applyPage(buildPage([toChange(INCIDENTS[1])], { cursor: 'second' }), NOW),
  ]);
  return { store, cache };
}

test('the stored cursor does not pass a page whose write failed without storing that page too', async () => {
  const { store } = await applyOverlappingPages();

  expect(await store.readCollection('sync')).toMatchObject([{ cursor: 'second' }]);
  expect(await store.readCollection('incidents')).toHaveLength(2);
});

const FLOOD = INCIDENTS.slice(0, 3 * MAX_STORE_BACKLOG);

/** Applies a live page for each incident of `FLOOD`, all before the store has finished one write. */
function applyFlood(cache) {
  return Promise.allSettled(
    FLOOD.map((incident, seq) => cache.applyPage(buildPage([toChange(incident)], { seq }), NOW)),
  );
}

test('a flood of live pages does not repeat every unsaved record in each write', async () => {
  const store = createMemoryStore();
  const cache = await relaunchCache([], store);
  const write = vi.spyOn(store, 'write');

  await applyFlood(cache);

  expect(write.mock.calls.flat(2).length).toBeLessThan(2 * FLOOD.length);
  expect(await store.readCollection('incidents')).toHaveLength(FLOOD.length);
});

test('the page after a flood stores its cursor with the records whose write failed', async () => {
  const store = createMemoryStore();
  const cache = await relaunchCache([], store);
  const write = vi.spyOn(store, 'write').mockRejectedValue(new Error('Disk full'));
  await applyFlood(cache);
  write.mockRestore();

  await cache.applyPage(buildPage([], { cursor: 'heartbeat' }), NOW);

  expect(await store.readCollection('sync')).toMatchObject([{ cursor: 'heartbeat' }]);
  expect(await store.readCollection('incidents')).toHaveLength(FLOOD.length);
});
