import { BUILT_IN_STEPS, translateStep } from '@safety/core/emergencies/built-in-steps';
import { formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import { createFormatter } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';
import { buildChecklist } from '@safety/core/procedures/checklist';
import { describe, expect, test } from 'vitest';

const t = getTranslator('en');

const buildProcedure = (teamId, ...texts) => ({
  teamId,
  kind: 'sos',
  steps: texts.map((text) => ({ text, phone: null })),
});
const listTexts = (procedures, kind, teamIds) =>
  buildChecklist(procedures, kind, teamIds).map(({ text }) => text);

describe('a checklist', () => {
  const procedures = [
    buildProcedure(null, 'Shared'),
    buildProcedure('a', 'First', 'A'),
    buildProcedure('b', 'First', 'B'),
  ];

  test("is the team's own", () => {
    expect(listTexts(procedures, 'sos', ['a'])).toEqual(['First', 'A']);
  });

  test("is the organization's for a team without one", () => {
    expect(listTexts(procedures, 'sos', ['c'])).toEqual(['Shared']);
  });

  test('is the built-in one for a kind that nobody has written', () => {
    expect(listTexts(procedures, 'timer', ['a'])).toEqual(BUILT_IN_STEPS.timer.map(({ en }) => en));
  });

  test('has each step of several teams once', () => {
    expect(listTexts(procedures, 'sos', ['a', 'b'])).toEqual(['First', 'A', 'B']);
  });

  test('gives a step another id under another kind of emergency', () => {
    const [sosStep, helpStep] = ['sos', 'help'].map((kind) => buildChecklist([], kind, [])[0]);
    expect(sosStep.text).toBe(helpStep.text);
    expect(sosStep.id).not.toBe(helpStep.id);
  });
});

test("a built-in step is translated, and an admin's own is shown as written", () => {
  const [step] = BUILT_IN_STEPS.sos;
  const texts = [step.en, 'Call {gate}'].map((text) => translateStep(text, getTranslator('fr')));
  expect(texts).toEqual([step.fr, 'Call {gate}']);
});

test('folded attempts read as one line', () => {
  const deliveries = [
    { channel: 'push', attemptNumber: 5, result: 'sent' },
    { channel: 'sms', attemptNumber: 1, result: 'failed' },
  ];
  expect(formatTimelineEntry({ event: 'deliveries', people: [{ name: 'Ray' }], deliveries }, t)).toBe(
    'Ray: Push, attempt 5: sent · SMS, attempt 1: failed',
  );
});

test.each([
  [0, '11:00'],
  [210, '11:00 (14:30 there)'],
])("a time in a zone %i minutes ahead of the device's reads %s", (differenceMinutes, expected) => {
  const date = new Date(2030, 2, 4, 11);
  const timeZone = { name: 'Zone', offsetMinutes: differenceMinutes - date.getTimezoneOffset() };
  const wording = { t, formatter: createFormatter('en', 'en-GB') };
  expect(formatTimeInBothZones(date.getTime(), date.getTime(), timeZone, wording)).toBe(expected);
});
