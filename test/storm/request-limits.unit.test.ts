import { findJsonLimitProblem, MAX_JSON_DEPTH } from '@safety/server/http/json-bodies';
import { BODY_BUDGET_BYTES, MIN_UPLOAD_PROGRESS, UploadSlots } from '@safety/server/http/upload-slots';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';

const UPLOAD_BYTES = 8 * 1024 * 1024;
const SLOT_COUNT = BODY_BUDGET_BYTES.total / UPLOAD_BYTES;

const nestJson = (text, depth) => '['.repeat(depth) + text + ']'.repeat(depth);

test('a body nested 500,000 deep is refused from its text alone', () => {
  expect(findJsonLimitProblem(nestJson('', 500_000)).message).toContain(`${MAX_JSON_DEPTH} levels`);
});

test('brackets, quotation marks and backslashes in a string never change the depth', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'[]{}",\\') }).map((text) => JSON.stringify(text));
  const property = fc.property(texts, (text) => {
    const buildBody = (depth) => `[${text},${nestJson(text, depth - 1)}]`;
    expect(findJsonLimitProblem(buildBody(MAX_JSON_DEPTH))).toBeNull();
    expect(findJsonLimitProblem(buildBody(MAX_JSON_DEPTH + 1))).not.toBeNull();
  });
  fc.assert(property, { seed: 1 });
});

function createSlots() {
  const clock = new MovableClock(createFrozenClock(0));
  const slots = new UploadSlots(clock);
  function startUpload(userId) {
    const upload = {
      userId,
      reservedBytes: UPLOAD_BYTES,
      receivedBytes: 0,
      isAborted: false,
      countReceivedBytes: () => upload.receivedBytes,
      isComplete: () => upload.receivedBytes === UPLOAD_BYTES,
      abort: () => (upload.isAborted = true),
    };
    slots.reserve(upload);
    return upload;
  }
  return { startUpload, passInterval: () => clock.advance(MIN_UPLOAD_PROGRESS.intervalMs) };
}

test('an upload is kept while it makes progress, and aborted once it stalls', () => {
  const { startUpload, passInterval } = createSlots();
  const upload = startUpload('user');
  upload.receivedBytes += MIN_UPLOAD_PROGRESS.bytes;
  passInterval();
  expect(upload.isAborted).toBe(false);
  passInterval();
  expect(upload.isAborted).toBe(true);
});

test('a received upload may take any time to process', () => {
  const { startUpload, passInterval } = createSlots();
  const upload = startUpload('user');
  upload.receivedBytes = UPLOAD_BYTES;
  range(3).forEach(passInterval);
  expect(upload.isAborted).toBe(false);
});

test('when four users hold every slot, a fifth takes one of them', () => {
  const { startUpload } = createSlots();
  const uploads = range(SLOT_COUNT).map((index) => startUpload(`user ${index % 4}`));
  startUpload('newcomer');
  expect(uploads.filter(({ isAborted }) => isAborted)).toHaveLength(1);
});

test('nobody loses their only upload to a newcomer', () => {
  const { startUpload } = createSlots();
  for (const index of range(SLOT_COUNT)) startUpload(`user ${index}`);
  expect(() => startUpload('newcomer')).toThrow('too many uploads');
});
