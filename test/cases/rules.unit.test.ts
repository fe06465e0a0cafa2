import { getNextReminderTime, listOwnActions } from '@safety/core/cases/actions';
import { needsFollowUp } from '@safety/core/cases/opening';
import { applyUnsafeClosure } from '@safety/core/cases/person-status';
import { replayEntries } from '@safety/core/cases/replay';
import { selectVisibleEntries } from '@safety/core/cases/visible-entries';
import { EMERGENCY_OUTCOMES } from '@safety/core/emergencies/causes';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';

const getTimestamp = (day) => toTimestamp(day * DAY_MS);

function buildEntry(event, day = 0, fields = {}) {
  return {
    event,
    at: getTimestamp(day),
    receivedAt: getTimestamp(day),
    authorId: 'mia',
    isCoerced: false,
    ...fields,
  };
}

test('the status that was set last counts, although it arrived first', () => {
  const { people } = replayEntries({ kind: 'crisis' }, [
    buildEntry({ type: 'person_added', personId: 'wes', name: null }),
    buildEntry({ type: 'status_set', personId: 'wes', status: 'missing' }, 2),
    buildEntry({ type: 'status_set', personId: 'wes', status: 'safe' }, 1),
  ]);

  expect(people).toMatchObject([{ status: 'missing' }]);
});

test('a former handler no longer sees the actions that they completed', () => {
  const record = replayEntries({ kind: 'confidential' }, [
    buildEntry({ type: 'member_added', userId: 'mia' }),
    buildEntry({ type: 'action_added', actionId: 'interview', title: 'Interview', ownerId: 'mia' }),
    buildEntry({ type: 'action_completed', actionId: 'interview' }),
    buildEntry({ type: 'member_removed', userId: 'mia' }),
  ]);

  expect(listOwnActions(record, 'mia')).toEqual([]);
});

test("someone under duress does not see a colleague's earlier coerced entry", () => {
  const entries = [buildEntry({ type: 'note', text: 'All is well' }, 1, { isCoerced: true })];

  expect(selectVisibleEntries(entries, { userId: 'ray', frozenView: { frozenAt: getTimestamp(2) } })).toEqual(
    [],
  );
});

test.each([
  [0, 9],
  [9, 10],
  [10, 17],
  [20, 24],
])('after day %i, an action that is due on day 10 is next reminded on day %i', (day, expectedDay) => {
  const action = { ownerId: 'wes', dueAt: getTimestamp(10), doneAt: null };

  expect(getNextReminderTime(action, day * DAY_MS)).toBe(expectedDay * DAY_MS);
});

test('only the outcomes injured, died and handed over offer a case', () => {
  expect([null, ...EMERGENCY_OUTCOMES].filter((outcome) => needsFollowUp({ outcome }))).toEqual([
    'injured',
    'died',
    'handed_over',
  ]);
});

test.each([
  { status: 'safe', day: 1, outcome: 'injured', isLinked: true, expected: 'injured' },
  { status: 'safe', day: 1, outcome: 'handed_over', isLinked: true, expected: null },
  { status: 'safe', day: 1, outcome: 'died', isLinked: false, expected: null },
  { status: 'safe', day: 3, outcome: 'injured', isLinked: true, expected: 'safe' },
  { status: 'missing', day: 1, outcome: 'died', isLinked: false, expected: 'missing' },
  { status: 'died', day: 1, outcome: 'injured', isLinked: true, expected: 'died' },
])(
  '$status on day $day becomes $expected after the outcome $outcome on day 2 (isLinked: $isLinked)',
  ({ status, day, outcome, isLinked, expected }) => {
    const person = { status, statusAt: getTimestamp(day) };
    expect(applyUnsafeClosure(person, { outcome, isLinked, closedAt: getTimestamp(2) }).status).toBe(
      expected,
    );
  },
);
