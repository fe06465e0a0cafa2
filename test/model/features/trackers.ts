import { randomUUID } from 'node:crypto';
import { buildInreachEvent } from '../../trackers/support';
import { listEmergenciesOf } from '../expectations';
import { getFixNumber } from '../world';

const SHARED_IMEI = 'shared';

/** Sends the event twice, as Garmin does when it misses our answer. It has a new fix, unless it is a cancellation. */
async function sendEvent(world, imei, kind) {
  // Two fixes of one instant have no newest.
  world.scenario.clock.advance(1);
  const point = kind === 'cancel' ? undefined : world.createPoint();
  const body = { Events: [buildInreachEvent(imei, kind, world.scenario.clock.getTime(), { point })] };
  await world.scenario.request('POST', `${world.trackersPath}/inreach`, body);
  await world.scenario.request('POST', `${world.trackersPath}/inreach`, body);
  world.trackerEvent = { subjectId: imei === SHARED_IMEI ? world.sharedTracker.id : imei, kind, point };
}

const carriesTracker = (person, { colleague }) => person === colleague;

export const FEATURE = {
  async setUp(world) {
    const { admin, colleague } = world;
    world.cancellingSubjectIds = new Set();
    world.trackersPath = (await admin.post('/channels/inbound-trackers')).path;
    world.sharedTracker = await admin.put(`/trackers/${randomUUID()}`, {
      name: 'Truck',
      identifier: SHARED_IMEI,
    });
    await admin.put(`/trackers/${randomUUID()}`, {
      name: 'inReach',
      identifier: colleague.id,
      userId: colleague.id,
    });
  },
  actions: {
    sendTrackerSos: {
      weight: 1,
      // An offline phone would not learn of it, and could raise a second.
      isPossible: (person, world) => carriesTracker(person, world) && person.phone.isOnline,
      async run({ world, person }) {
        person.mayHaveTwoSos ||= world.cancellingSubjectIds.has(person.id);
        await sendEvent(world, person.id, 'sos');
        for (const { id } of await world.scenario.querySql('SELECT id FROM sos')) {
          if (!world.sosPresses.has(id)) world.sosPresses.set(id, world.scenario.clock.getTime());
        }
      },
    },
    sendTrackerReport: {
      weight: 2,
      isPossible: carriesTracker,
      run: ({ world, person, random }) =>
        sendEvent(world, person.id, random.pick(['position', 'position', 'cancel'])),
    },
    sendSharedTrackerReport: {
      weight: 1,
      isPossible: (person, { admin }) => person === admin,
      run: ({ world, random }) => sendEvent(world, SHARED_IMEI, random.pick(['sos', 'position', 'cancel'])),
    },
  },
  *checkStep({ world, before, after }) {
    if (!world.trackerEvent) return;
    const { subjectId, kind, point } = world.trackerEvent;
    world.trackerEvent = undefined;
    const [earlier] = listEmergenciesOf(before, subjectId);
    const [emergency] = listEmergenciesOf(after, subjectId);
    const countOpenSos = (row) =>
      row?.causes.filter((cause) => cause.kind === 'sos' && !cause.endedAt).length ?? 0;
    if (kind === 'sos' && countOpenSos(emergency) === 0) yield "1 Cover: a tracker's SOS raised no alarm";
    if (countOpenSos(emergency) < countOpenSos(earlier)) yield "2 Safe: a tracker's report ended an SOS";
    if (emergency && getFixNumber(emergency.position) < getFixNumber(point))
      yield "3 Position: an emergency lacks its tracker's newest fix";
    if (kind === 'cancel') world.cancellingSubjectIds.add(subjectId);
    // An SOS after a cancellation is a new press, which sounds again.
    const isNewPress = kind === 'sos' && world.cancellingSubjectIds.delete(subjectId);
    if (countOpenSos(emergency) > Math.max(1, countOpenSos(earlier) + Number(isNewPress)))
      yield "8 Twice: a tracker's repeat added an SOS";
  },
};
