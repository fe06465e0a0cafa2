import { findEffectiveAnswer } from '@safety/core/musters/answers';
import { buildBoard, listBoardMembers, searchBoard } from '@safety/core/musters/board';
import { formatBoardStatus, formatMemberNames } from '@safety/core/musters/wording';
import { createFormatter } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';
import { toTimestamp } from '@safety/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const toRoster = (...names) => ({ members: names.map((name) => ({ userId: name, name })) });

/** Own answers and marks without a reason, each given at its own time, in any order of arrival. */
const arrivalsArbitrary = fc
  .array(fc.record({ answer: fc.constantFrom('ok', 'help'), markedBy: fc.constantFrom(null, 'manager') }))
  .map((answers) => answers.map((answer, index) => ({ ...answer, at: toTimestamp(index), seenHelpAt: null })))
  .chain((given) => fc.tuple(fc.constant(given), fc.shuffledSubarray(given, { minLength: given.length })));

test('the effective answer does not depend on the order of arrival', () => {
  const property = fc.property(arrivalsArbitrary, ([given, arrived]) => {
    expect(findEffectiveAnswer(arrived)).toEqual(findEffectiveAnswer(given));
  });
  fc.assert(property, { seed: 1 });
});

test("marks without a reason never hide a person's own latest call for help", () => {
  const property = fc.property(arrivalsArbitrary, ([given, arrived]) => {
    fc.pre(given.findLast(({ markedBy }) => !markedBy)?.answer === 'help');
    expect(findEffectiveAnswer(arrived).answer).toBe('help');
  });
  fc.assert(property, { seed: 1 });
});

test('someone on two rosters is listed once, in name order', () => {
  const members = listBoardMembers([toRoster('Zoe', 'Émile'), toRoster('Zoe', 'ana')]);
  expect(members.map(({ name }) => name)).toEqual(['ana', 'Émile', 'Zoe']);
});

test('search ignores case, accents and word order, and keeps the headcount', () => {
  const members = listBoardMembers([toRoster('José Núñez', 'Joseph Otieno')]);
  const board = buildBoard({ id: 'request', assemblyPoints: [] }, members, [], []);
  expect(searchBoard(board, ' NUNEZ jose ')).toMatchObject({
    totalCount: 2,
    groups: { noResponse: [{ member: { name: 'José Núñez' } }] },
  });
});

test('a long list of missing people ends with the number not named', () => {
  const members = Array.from({ length: 25 }, (_value, index) => ({ name: `Person ${index + 1}` }));
  expect(formatMemberNames(members, getTranslator('en'), createFormatter('en'))).toMatch(
    /Person 20 and 5 others$/,
  );
});

test('an empty board does not say that everyone is safe', () => {
  const board = buildBoard({ id: 'muster', assemblyPoints: [] }, [], [], []);
  expect(formatBoardStatus(board, getTranslator('en'))).toBe('Nobody was asked');
});
