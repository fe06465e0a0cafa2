import { listPersonAlarms } from '@safety/core/musters/alarms';
import { buildBoard } from '@safety/core/musters/board';
import { toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';

const [BEFORE_ANSWER, ANSWERED_AT, AFTER_ANSWER, CLOSED_AT, AFTER_CLOSING] = [1, 2, 3, 4, 5].map(toTimestamp);
const NO_RECORDS = {
  emergencies: [],
  duressWarnings: [],
  welfareFlags: [],
  sos: [],
  timers: [],
  journeys: [],
  requests: [],
  responses: [],
};
const OPEN_SOURCE = { userId: 'Wes', progress: { isOpen: true } };

/** Wes answered OK to a muster that is now closed. */
function countSafe(records) {
  const request = { id: 'muster', closedAt: CLOSED_AT, assemblyPoints: [] };
  const response = { requestId: 'muster', userId: 'Wes', answer: 'ok', at: ANSWERED_AT, history: [] };
  const alarms = listPersonAlarms({ ...NO_RECORDS, ...records });
  return buildBoard(request, [{ userId: 'Wes' }], [response], [], alarms).accountedCount;
}

test.each([
  ['duress', { duressWarnings: [{ id: 'Wes' }] }],
  ['an SOS', { sos: [{ ...OPEN_SOURCE, createdAt: BEFORE_ANSWER }] }],
  [
    'an overdue journey',
    { journeys: [{ userIds: ['Wes'], alarm: { isOpen: true }, departedAt: AFTER_ANSWER }] },
  ],
  ['a missed timer', { timers: [{ ...OPEN_SOURCE, dueAt: AFTER_ANSWER }] }],
  ['a call for help elsewhere', { responses: [{ ...OPEN_SOURCE, requestId: 'other', at: BEFORE_ANSWER }] }],
  ['a later injury', { welfareFlags: [{ id: 'Wes', outcome: 'injured', at: AFTER_ANSWER }] }],
  [
    'a death recorded after closing',
    {
      emergencies: [
        {
          subjectId: 'Wes',
          subjectType: 'user',
          outcome: 'died',
          openedAt: AFTER_ANSWER,
          closedAt: AFTER_CLOSING,
        },
      ],
    },
  ],
])('%s outranks an OK', (_name, records) => {
  expect(countSafe(records)).toBe(0);
});

test.each([
  ['a drill', { sos: [{ ...OPEN_SOURCE, createdAt: BEFORE_ANSWER, drill: true }] }],
  ['an SOS after closing', { sos: [{ ...OPEN_SOURCE, createdAt: AFTER_CLOSING }] }],
  [
    'an earlier death on their journey',
    {
      emergencies: [
        {
          subjectType: 'journey',
          travellerIds: ['Wes'],
          outcome: 'died',
          openedAt: BEFORE_ANSWER,
          closedAt: BEFORE_ANSWER,
        },
      ],
    },
  ],
  ['an earlier injury', { welfareFlags: [{ id: 'Wes', outcome: 'injured', at: BEFORE_ANSWER }] }],
])('%s does not outrank an OK', (_name, records) => {
  expect(countSafe(records)).toBe(1);
});

test.each([
  ['an SOS', 'needsHelp', { sos: [{ ...OPEN_SOURCE, createdAt: AFTER_ANSWER }] }],
  [
    'an injury before the muster',
    'noResponse',
    { welfareFlags: [{ id: 'Wes', outcome: 'injured', at: toTimestamp(0) }] },
  ],
])('someone with no answer and %s is in the group %s', (_name, group, records) => {
  const request = { id: 'muster', createdAt: BEFORE_ANSWER, closedAt: null, assemblyPoints: [] };
  const alarms = listPersonAlarms({ ...NO_RECORDS, ...records });
  expect(buildBoard(request, [{ userId: 'Wes' }], [], [], alarms).groups[group]).toHaveLength(1);
});

test('an SOS after closing outranks a late OK', () => {
  const request = { id: 'muster', closedAt: CLOSED_AT, assemblyPoints: [] };
  const lateAnswer = { answer: 'ok', at: AFTER_CLOSING, late: true };
  const response = { requestId: 'muster', userId: 'Wes', ...lateAnswer, history: [lateAnswer] };
  const alarms = listPersonAlarms({ ...NO_RECORDS, sos: [{ ...OPEN_SOURCE, createdAt: AFTER_CLOSING }] });
  expect(buildBoard(request, [{ userId: 'Wes' }], [response], [], alarms).lateEntries).toMatchObject([
    { answer: lateAnswer, alarm: { kind: 'sos' } },
  ]);
});
