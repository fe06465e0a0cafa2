import { replaceUnstorableCharacters } from '@safety/core/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER, WORKER_NUMBER } from '../channels/sms-scenario';
import { startTimer } from '../emergencies/support';
import { listRecords, startTextedMuster, startTextsScenario, STRANGER_NUMBER } from './support';

const SAMPLING = { seed: 17, numRuns: 60 };
const FURTHER_WORDS = ['not', 'pas', 'no', 'ليس', 'hurt', 'Liked', '👎', 'nOT', 'blessé', '\0x', '\ud800x'];

/** Each has a word besides those of a command, so none is an exact OK or END. */
function generateInexactTexts(commandWords) {
  const furtherWord = fc.oneof(
    fc.constantFrom(...FURTHER_WORDS),
    fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `${text}z`),
  );
  return fc
    .tuple(
      fc.shuffledSubarray(commandWords),
      furtherWord,
      fc.nat(3),
      fc.constantFrom(' ', '', ', ', '\n', '“'),
    )
    .map(([words, word, index, separator]) => words.toSpliced(index, 0, word).join(separator));
}

test('no inbound text is lost, and none but an exact command marks anyone safe', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, receiveText } = context;
  const { code } = await startTextedMuster(context);
  await startTimer(worker, { minutes: 60 });
  const from = fc.constantFrom(
    WORKER_NUMBER,
    WORKER_NUMBER,
    '0700000001',
    RESPONDER_NUMBER,
    STRANGER_NUMBER,
    'BANK',
  );
  // The second half raises emergencies, which changes where each later text goes.
  const samples = [
    ...fc.sample(fc.tuple(from, generateInexactTexts(['OK', code])), SAMPLING),
    ...fc.sample(
      fc.tuple(from, generateInexactTexts(['OK', 'END', 'SOS', 'ACK', 'START 5', code])),
      SAMPLING,
    ),
  ];

  for (const [number, text] of samples) expect((await receiveText(number, text)).status, text).toBe(200);

  const stored = await scenario.querySql('SELECT text FROM texts');
  expect(stored.map(({ text }) => text).sort()).toEqual(
    samples.map(([, text]) => replaceUnstorableCharacters(text).trim()).sort(),
  );
  expect((await listRecords(manager, 'response')).filter(({ answer }) => answer === 'ok')).toEqual([]);
  expect(await listRecords(manager, 'safetyTimer')).toMatchObject([
    { state: 'running', lastCheckInAt: null },
  ]);
  await scenario.expectAlertKindsAmong('text', 'sos', 'help');
});
