import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@safety/core/i18n';
import { formatSosText, formatTimerText } from '@safety/core/texts/prefilled-texts';
import { decodeSignedCode, splitSignedText } from '@safety/core/texts/signed-texts';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { isCallForHelp } from '@safety/server/texts/calls-for-help';
import { expect, test } from 'vitest';
import { createPrefillContext } from './prefill-context';

const NOW = Date.parse('2030-03-04T08:00:00.123Z');
const SIGNER = { sessionId: randomUUID(), key: 'key' };
const CONTEXT = createPrefillContext(SIGNER, NOW);
const ID = randomUUID();
const SOS = {
  id: ID,
  lat: -1.2864,
  lng: 36.8172,
  accuracyM: 12,
  stale: false,
  createdAt: toTimestamp(NOW - 5 * MINUTE_MS),
  locatedAt: toTimestamp(NOW - 3 * MINUTE_MS),
};

const createWrite = (command, body) => ({
  command,
  body,
  issuedAt: toTimestamp(NOW),
  idempotencyKey: randomUUID(),
});
const createUpdate = (action) => createWrite('timers.update', { action });

const formatOwnTimerText = (writes, context = CONTEXT) =>
  formatTimerText(
    ID,
    writes.map((write) => ({ ...write, recordId: ID })),
    context,
  );

function decodeText(text) {
  const { words, code } = splitSignedText(text);
  return decodeSignedCode(code, words);
}

test('a text carries its writes unchanged', () => {
  const writes = [
    createWrite('timers.start', { task: 'زيارة; 50%, été', minutes: 30, repeats: true }),
    createWrite('timers.update', {
      action: 'extend',
      intervalNumber: 1,
      extensionNumber: 1,
      sealedPin: '04abcdef',
      position: { lat: 0, lng: -0.5, stale: false, fixAgeMs: 0 },
    }),
  ];
  expect(decodeText(formatOwnTimerText(writes))).toEqual({ targetId: ID, writes, isEdited: false });
});

test('a text leaves out the updates that a check-in supersedes', () => {
  const writes = ['extend', 'check_in', 'check_in', 'extend'].map(createUpdate);
  expect(decodeText(formatOwnTimerText(writes)).writes).toEqual(writes.slice(2));
});

test('words added to a prefilled text are noticed', () => {
  expect(decodeText(`${formatOwnTimerText([createUpdate('check_in')])} men outside`).isEdited).toBe(true);
});

test('a prefilled SOS gives the age of its position', () => {
  expect(formatSosText(SOS, CONTEXT)).toContain('SOS from Wes Worker. -1.28640,36.81720 (3 min ago)');
});

test('a prefilled SOS in English fits one SMS', () => {
  expect(formatSosText(SOS, CONTEXT)).toMatch(/^[ -Za-z]{1,160}$/);
});

test.each(LANGUAGES)('in %s only the prefilled SOS calls for help by its words alone', (language) => {
  const context = createPrefillContext(undefined, NOW, language);
  const texts = [
    formatSosText(SOS, context),
    ...['check_in', 'extend', 'finish'].map((action) => formatOwnTimerText([createUpdate(action)], context)),
  ];
  expect(texts.map(isCallForHelp)).toEqual([true, false, false, false]);
});
