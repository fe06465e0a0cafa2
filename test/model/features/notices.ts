import { randomUUID } from 'node:crypto';
import { selectOwnNotices } from '@safety/client/musters/selectors';
import { musterCommands } from '@safety/core/musters/commands';
import { isStandingNotice } from '@safety/core/musters/records';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { sortBy } from 'es-toolkit';
import { queueWrite } from '../queue-write';

/** The fixes of a history move north along this meridian, so people enter and leave the area. */
const AREA = { lat: 0.1, lng: 36.8, radiusKm: 8 };

const isManager = (person, { manager }) => person === manager;
const listOpenRequests = ({ phone }) =>
  sortBy(
    phone.view.list('request').filter(({ closedAt }) => !closedAt),
    ['createdAt', 'message'],
  );
const findNotice = (person) => listOpenRequests(person).find(isStandingNotice);

function listNotices({ phone: { view, session } }, now) {
  const records = {
    requests: view.list('request'),
    responses: view.list('response'),
    alerts: view.list('alert'),
  };
  return selectOwnNotices(session.getUser(), records, now);
}

const findUnreadNotice = (person, world) =>
  sortBy(listNotices(person, world.scenario.clock.getTime()), [({ request }) => request.message]).find(
    ({ response }) => !response,
  )?.request;

function sendRequest(step, fields) {
  const message = `Message ${(step.world.sendCount += 1)}`;
  return queueWrite(step, musterCommands.sendRequest, { id: randomUUID() }, { message, ...fields });
}

export const FEATURE = {
  setUp(world) {
    world.sendCount = 0;
  },
  actions: {
    sendNotice: {
      weight: 1,
      isPossible: isManager,
      run(step) {
        const { world, random } = step;
        return sendRequest(step, {
          kind: 'notice',
          ...random.pick([{ teamIds: [world.team.id] }, { area: AREA, includeUnknown: false }]),
          urgent: random.pick([true, false]),
          expiresAt: random.pick([null, toTimestamp(world.scenario.clock.getTime() + 10 * MINUTE_MS)]),
        });
      },
    },
    sendAreaCheckIn: {
      weight: 1,
      isPossible: isManager,
      run: (step) => sendRequest(step, { kind: 'checkin', area: AREA }),
    },
    readNotice: {
      weight: 2,
      isPossible: findUnreadNotice,
      run(step) {
        const params = { id: findUnreadNotice(step.person, step.world).id, userId: step.person.id };
        return queueWrite(step, musterCommands.answerRequest, params, { answer: 'read' });
      },
    },
    remind: {
      weight: 1,
      isPossible: (person, world) => isManager(person, world) && listOpenRequests(person).length > 0,
      run(step) {
        const { id } = step.random.pick(listOpenRequests(step.person));
        // It is refused if the notice expired while it was queued.
        return queueWrite(
          step,
          musterCommands.updateRequest,
          { id },
          { action: 'remind' },
          { allowedRefusal: 'conflict' },
        );
      },
    },
    withdrawNotice: {
      weight: 1,
      isPossible: (person, world) => isManager(person, world) && findNotice(person),
      run: (step) =>
        queueWrite(
          step,
          musterCommands.updateRequest,
          { id: findNotice(step.person).id },
          { action: 'close' },
        ),
    },
  },
  async *checkStep({ world, after }) {
    const { scenario } = world;
    const now = scenario.clock.getTime();
    const notices = await scenario.querySql(
      "SELECT id, area FROM requests WHERE kind = 'notice' AND closed_at IS NULL",
    );
    for (const person of world.people.filter(({ phone }) => phone.isOnline)) {
      const shownIds = listNotices(person, now).map(({ request }) => request.id);
      const isMember = after.users[person.id].team_ids.includes(world.team.id);
      if (isMember && notices.some(({ id, area }) => !area && !shownIds.includes(id)))
        yield `1 Cover: ${person.name} lacks a notice of their team`;
      if (shownIds.some((shownId) => !notices.some(({ id }) => id === shownId)))
        yield `7 Time: ${person.name} is shown a notice that has ended`;
    }
  },
  async *checkHistory({ world: { scenario } }) {
    const repeatedAlerts = await scenario.querySql(
      "SELECT FROM alerts WHERE kind = 'request' GROUP BY ref_id, recipient_id HAVING count(*) > 1",
    );
    if (repeatedAlerts.length > 0) yield '8 Twice: someone has two alerts for one request';
  },
};
