import { randomUUID } from 'node:crypto';
import { DURESS_PIN, raiseSos, SAFE_PIN, startTimer } from '../../emergencies/support';
import { MEMBERS, RESPONDERS } from '../callers';
import { POINT } from '../fixture';

const POSITION_REPORT = { ...POINT, accuracyM: 10, stale: true, fixAgeMs: 1000, batteryLevel: 0.5 };

/** A real SOS from everyone would make the staff unavailable, and so change whom the other rows alert. */
const DRILL = { ...POSITION_REPORT, drill: true };

/** A person has one timer at a time. */
async function endOwnTimer({ scenario, org }, { id, user }) {
  const [timer] = await scenario.querySql(
    'SELECT id FROM safety_timers WHERE user_id = $1 AND ended_at IS NULL',
    [id],
  );
  if (timer) await (await org.createActor(user)).patch(`/timers/${timer.id}`, { action: 'cancel' });
}

export function buildSosWrite() {
  const params = { id: randomUUID() };
  return {
    command: 'sos.raise',
    params,
    body: DRILL,
    idempotencyKey: randomUUID(),
    queuedForMs: 0,
  };
}

const URGENT_ROUTES = [
  { route: 'GET /me/safety', allowed: MEMBERS },
  { route: 'POST /writes', allowed: MEMBERS, build: () => ({ body: { writes: [buildSosWrite()] } }) },
  {
    route: 'PUT /sos/{id}',
    variant: 'new',
    allowed: MEMBERS,
    build: () => ({ params: { id: randomUUID() }, body: DRILL }),
  },
  {
    route: 'PUT /sos/{id}',
    variant: 'existing',
    allowed: ['worker'],
    build: ({ openSos }) => ({ params: { id: openSos.id }, body: POSITION_REPORT }),
  },
  {
    route: 'PATCH /sos/{id}',
    variant: 'acknowledge',
    allowed: [...RESPONDERS, 'manager'],
    build: ({ openSos }) => ({
      params: { id: openSos.id },
      body: { action: 'acknowledge', sealedPin: '00' },
    }),
  },
  {
    route: 'PATCH /sos/{id}',
    variant: 'resolve',
    allowed: ['worker', ...RESPONDERS, 'manager'],
    build: async ({ worker }) => ({
      params: { id: (await raiseSos(worker)).sos.id },
      body: { action: 'resolve' },
    }),
  },
  {
    route: 'PUT /timers/{id}',
    variant: 'new',
    allowed: MEMBERS,
    async build(fixture, caller) {
      await endOwnTimer(fixture, caller);
      return { params: { id: randomUUID() }, body: { task: 'Survey', minutes: 30, repeats: true } };
    },
  },
  {
    route: 'PUT /timers/{id}',
    variant: 'existing',
    allowed: ['worker'],
    build: ({ runningTimer }) => ({ params: { id: runningTimer.id }, body: { task: 'Survey', minutes: 30 } }),
  },
  {
    route: 'PATCH /timers/{id}',
    allowed: ['worker'],
    async build(fixture) {
      await endOwnTimer(fixture, fixture.worker);
      const { timer } = await startTimer(fixture.worker);
      const body = { action: 'check_in', nextMinutes: 30, intervalNumber: 1, extensionNumber: 1 };
      return { params: { id: timer.id }, body };
    },
  },
  {
    route: 'PATCH /alerts/{id}',
    allowed: ['manager'],
    build: ({ missedTimerAlert }) => ({
      params: { id: missedTimerAlert.id },
      body: { action: 'acknowledge' },
    }),
  },
  {
    route: 'PATCH /emergencies/{id}',
    allowed: RESPONDERS,
    build: async ({ worker }) => ({
      params: { id: (await raiseSos(worker)).sos.progress.emergencyId },
      body: { action: 'close', outcome: 'assisted', note: 'Picked up' },
    }),
  },
  {
    route: 'PUT /emergencies/{id}/arrival',
    allowed: RESPONDERS,
    build: async ({ worker }) => ({
      params: { id: (await raiseSos(worker)).sos.progress.emergencyId },
      body: {},
    }),
  },
  {
    route: 'PUT /emergencies/{id}/position',
    allowed: ['worker'],
    build: ({ openEmergency }) => ({ params: { id: openEmergency.id }, body: POSITION_REPORT }),
  },
  {
    route: 'PUT /me/pin-entries/{id}',
    allowed: MEMBERS,
    build: () => ({ params: { id: randomUUID() }, body: { pin: SAFE_PIN } }),
  },
  {
    route: 'PUT /emergencies/{id}',
    allowed: ['otherManager', 'admin', ...RESPONDERS],
    build: ({ duressSubject }) => ({
      params: { id: randomUUID() },
      body: { subjectId: duressSubject.id, note: 'Phoned in' },
    }),
  },
  {
    route: 'PUT /me/pins',
    allowed: MEMBERS,
    // Only `otherWorker` has PINs, and the other rows rely on that.
    build: ({ otherWorker }, caller) => ({
      body:
        caller.id === otherWorker.id
          ? { pin: SAFE_PIN, newPins: { safePin: SAFE_PIN, duressPin: DURESS_PIN } }
          : { newPins: null },
    }),
  },
];

export const ROUTES = [
  { route: 'GET /me/cover', allowed: MEMBERS },
  { route: 'GET /me/position-disclosures', allowed: MEMBERS },
  {
    route: 'GET /emergencies/{id}',
    variant: 'open',
    allowed: RESPONDERS,
    build: ({ openEmergency }) => ({ params: { id: openEmergency.id } }),
  },
  {
    route: 'GET /emergencies/{id}',
    variant: 'closed',
    allowed: RESPONDERS,
    build: ({ closedEmergency }) => ({ params: { id: closedEmergency.id } }),
  },
  ...URGENT_ROUTES.map((row) => ({ ...row, acceptsExpiredToken: true })),
];
