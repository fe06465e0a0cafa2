import { randomUUID } from 'node:crypto';
import { getJourneyStatus } from '@safety/client/journeys/journey-status';
import { journeyCommands } from '@safety/core/journeys/commands';
import { findCurrentJourney } from '@safety/core/journeys/progress';
import { isUnderWay } from '@safety/core/journeys/records';
import { createCheckIn, createDelay } from '@safety/core/journeys/reports';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { range, sortBy, uniq } from 'es-toolkit';
import { listEmergenciesOf } from '../expectations';
import { queueWithPin, queueWrite } from '../queue-write';
import { getFixNumber } from '../world';

const { planJourney, updateJourney } = journeyCommands;

const READ_JOURNEYS = `SELECT journeys.*, (SELECT max(lat) FROM journey_points WHERE journey_id = id) AS newest_lat FROM journeys`;

const listTravellers = ({ worker, colleague }) => [worker, colleague];
const isTraveller = (person, world) => listTravellers(world).includes(person);
const findJourney = ({ phone }) => sortBy(phone.view.list('journey').filter(isUnderWay), ['title'])[0];

function chooseReport({ world, random }, journey) {
  const delay = createDelay(journey, 5, world.scenario.clock.getTime());
  return random.pick([createCheckIn(journey), createCheckIn(journey), delay, { action: 'cancel' }]);
}

/** The colleague has no PINs, so the worker enters one on the colleague's phone, if that phone knows of it. */
function queueWithFellowPin(step, journey, body) {
  const { person, world } = step;
  const [pinSet] = journey.pinSets;
  if (!pinSet) return queueWrite(step, updateJourney, { id: journey.id }, body);
  const phone = { view: { get: () => pinSet }, enqueue: (...write) => person.phone.enqueue(...write) };
  return queueWithPin(
    { ...step, person: { ...world.worker, phone } },
    updateJourney,
    { id: journey.id },
    { ...body, pinUserId: pinSet.id },
    { person: world.worker },
  );
}

function* checkCover({ world, after }, journey, previous) {
  const { id, state, alert_at: alertAt, ended_at: endedAt, log } = journey;
  if (state === 'under_way' && new Date(alertAt).getTime() <= world.scenario.clock.getTime())
    yield 'a missed waypoint raised no alarm';
  if (state === 'overdue' && listEmergenciesOf(after, id).length === 0)
    yield 'an overdue journey has no emergency';
  for (const { id: userId, name, phone } of listTravellers(world)) {
    const shown = phone.view.get('journey', id);
    const status =
      shown &&
      getJourneyStatus(shown, phone.session.outbox.state.getState().entries, world.scenario.clock.getTime());
    if (phone.isOnline && status === 'watched' && state !== 'under_way')
      yield `${name} is told falsely that a journey is watched`;
    const isTold = after.alerts.some(
      (alert) => alert.kind === 'journey_ended' && alert.recipient_id === userId,
    );
    if (endedAt && !previous?.ended_at && log.at(-1).by.userId !== userId && !isTold)
      yield `a journey ended and ${name} was not told`;
  }
}

function* checkSafe({ before, after }, { id, log, user_ids: userIds }, previous) {
  const isReport = ({ action }) => action !== 'resume' && action !== 'cancel';
  const hasNewReport = log.filter(isReport).length > (previous?.log.filter(isReport).length ?? 0);
  if (hasNewReport && !after.writes.some(({ params }) => params.id === id))
    yield 'a journey was checked in by nobody';

  const isCoerced = userIds.some(
    (userId) => before.duressIds.includes(userId) && after.duressIds.includes(userId),
  );
  const hasClosed = listEmergenciesOf(before, id).length > listEmergenciesOf(after, id).length;
  if (isCoerced && hasClosed && after.writes.every(({ person }) => userIds.includes(person.id)))
    yield "a report under duress closed a journey's emergency";
}

function* checkPosition({ after }, { id, newest_lat: lat }) {
  if (listEmergenciesOf(after, id).some(({ position }) => getFixNumber(position) < getFixNumber({ lat })))
    yield "a journey's emergency lacks the newest point of its trail";
}

function* checkDuress(
  { world, after },
  { id, user_ids: userIds, departed_at: departedAt, ended_at: endedAt },
) {
  if (endedAt || !departedAt || !userIds.some((userId) => after.duressIds.includes(userId))) return;
  for (const { id: viewerId, name, phone } of world.people) {
    if (userIds.includes(viewerId)) {
      if (phone.view.get('journey', id)?.emergency) yield `${name}'s phone holds their journey's emergency`;
    } else if (phone.isOnline && !after.duressIds.includes(viewerId)) {
      if (
        userIds.some((userId) => phone.view.get('user', userId) && !phone.view.get('duressWarning', userId))
      )
        yield `${name} sees a traveller with no warning`;
    }
  }
}

async function* checkDisclosure({ world, after }, { id, alarm }, previous) {
  if (!alarm?.isOpen || alarm.alertedUserIds.length === previous?.alarm?.alertedUserIds.length) return;
  const { readerNames } = (await world.colleague.get('/me/journey-disclosures')).items.find(
    (item) => item.id === id,
  );
  for (const { name } of listEmergenciesOf(after, id).flatMap(({ recipients }) => recipients)) {
    if (!readerNames.includes(name))
      yield `${name} reads a journey's trail and is not on its travellers' lists`;
  }
}

function* checkTwice({ after }, { id, log }) {
  const indexes = log.filter(({ action }) => action === 'check_in').map(({ waypointIndex }) => waypointIndex);
  if (uniq(indexes).length < indexes.length) yield 'a waypoint was checked in twice';
  if (listEmergenciesOf(after, id).length > 1) yield 'a journey has two open emergencies';
}

const INVARIANTS = {
  '1 Cover': checkCover,
  '2 Safe': checkSafe,
  '3 Position': checkPosition,
  '4 Duress': checkDuress,
  '5 Disclosure': checkDisclosure,
  '8 Twice': checkTwice,
};

export const FEATURE = {
  workerAlertKinds: ['journey_started', 'journey_ended'],
  setUp: (world) => Object.assign(world, { journeys: [], journeyCount: 0 }),
  actions: {
    startJourney: {
      weight: 4,
      isPossible: (person, world) =>
        isTraveller(person, world) && !findCurrentJourney(person.phone.view.list('journey'), person.id),
      async run(step) {
        const { world, random } = step;
        const params = { id: randomUUID() };
        const legMs = random.pick([1, 5]) * MINUTE_MS;
        await queueWrite(step, planJourney, params, {
          title: `Journey ${(world.journeyCount += 1)}`,
          userIds: listTravellers(world).map(({ id }) => id),
          waypoints: range(4).map((index) => ({
            name: `Waypoint ${index}`,
            dueAt: toTimestamp(world.scenario.clock.getTime() + index * legMs),
          })),
        });
        await queueWrite(step, updateJourney, params, { action: 'depart' });
      },
    },
    reportOnJourney: {
      weight: 5,
      isPossible: (person, world) => isTraveller(person, world) && findJourney(person),
      run(step) {
        const journey = findJourney(step.person);
        const body = chooseReport(step, journey);
        return step.person.hasPins
          ? queueWithPin(step, updateJourney, { id: journey.id }, body)
          : queueWithFellowPin(step, journey, body);
      },
    },
    relayJourneyReport: {
      weight: 2,
      isPossible: (person, { manager }) => person === manager && findJourney(person),
      run(step) {
        const journey = findJourney(step.person);
        // The travellers may have left the manager's team meanwhile.
        const intent = { subjectId: journey.id, allowedRefusal: 'not_found' };
        return queueWithPin(step, updateJourney, { id: journey.id }, chooseReport(step, journey), intent);
      },
    },
  },
  async *checkStep(step) {
    const { world } = step;
    const earlier = world.journeys;
    world.journeys = await world.scenario.querySql(READ_JOURNEYS);
    for (const journey of world.journeys) {
      const previous = earlier.find(({ id }) => id === journey.id);
      for (const [name, check] of Object.entries(INVARIANTS)) {
        for await (const detail of check(step, journey, previous)) yield `${name}: ${detail}`;
      }
    }
  },
};
