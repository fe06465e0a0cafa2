import { getTranslator, LANGUAGES } from '@safety/core/i18n';
import { musterCommands } from '@safety/core/musters/commands';
import { musterRefusals } from '@safety/core/musters/refusals';
import { createValidationProblem, formatRefusal, parseProblem, Problem } from '@safety/core/problem';
import { genericRefusals } from '@safety/core/refusals';
import { expect, test } from 'vitest';

/** Words `problem` as a phone does after receiving it. */
function formatReceived(problem, language) {
  const received = parseProblem(JSON.parse(JSON.stringify(problem.toDetails())));
  return formatRefusal(received.toDetails(), getTranslator(language));
}

test.each(LANGUAGES)('a translated refusal is shown in %s', (language) => {
  expect(formatReceived(new Problem('conflict', musterRefusals.boardFrozen), language)).toBe(
    musterRefusals.boardFrozen[language],
  );
});

test('an untranslated refusal is specific in English, and generic in another language', () => {
  const problem = new Problem('conflict', 'Team {7} is busy.');
  expect(formatReceived(problem, 'en')).toBe('Team {7} is busy.');
  expect(formatReceived(problem, 'fr')).toBe(genericRefusals.conflict.fr);
});

test('a validation error shows no field name', () => {
  const { error } = musterCommands.sendRequest.body.safeParse({ assemblyPointIds: [1] });
  expect(formatReceived(createValidationProblem(error), 'en')).toBe(genericRefusals.invalid.en);
});
