import { RECORD_FACTORIES } from './record-table';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { DURESS_PIN, enterPin, raiseSos, setPins, startTimer } from '../emergencies/support';
import { addVerifiedIncident, createJpeg, submitReport, uploadPhoto } from '../incidents/fixtures';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';

/** Each value occurs in one record only, so finding it in an answer shows what the caller has learned. */
export const MARKERS = {
  latestLatitude: 11.1111117,
  openSosLatitude: 22.2222227,
  resolvedSosLatitude: 33.3333337,
  pushToken: 'push-token-of-wes',
  runningTimerTask: 'Home visit at Acacia Lane',
  missedTimerTask: 'Climb the water tower',
  submittedTitle: 'Unconfirmed shooting',
  rejectedTitle: 'Disproved rumour',
  verifiedTitle: 'Bridge closed',
  hiddenReporterName: 'Hana Hidden',
  visitorName: 'Vic Visitor',
  musterMessage: 'Fire in the warehouse',
  webhookPath: 'secret-webhook-path',
};

export const POINT = { lat: -1.2864, lng: 36.8172 };
export const POLYGON = [
  [-1.3, 36.8],
  [-1.3, 36.9],
  [-1.2, 36.85],
];

/** An organization with two teams, and a second organization. No records exist yet. */
export async function startAccessScenario(options = {}) {
  const { url: SMTP_URL } = await startSmtpReceiver();
  const context = await startStandardScenario({ ...options, environment: { ...ALLOW_LOOPBACK, SMTP_URL } });
  const { scenario, org, team } = context;
  const otherManager = await org.addUser('Omar Manager', 'manager');
  const otherResponder = await org.addUser('Odile Responder', 'responder');
  const otherTeam = await org.addTeam('Depot', { managers: [otherManager], responders: [otherResponder] });
  return {
    ...context,
    otherManager,
    otherResponder,
    teammate: await org.addUser('Tom Teammate', 'worker', { teamIds: [team.id] }),
    otherWorker: await org.addUser(MARKERS.hiddenReporterName, 'worker', { teamIds: [otherTeam.id] }),
    foreign: await scenario.createStandardOrg('Foreign Aid'),
    receiver: await startHttpReceiver(),
  };
}

export function createMuster({ manager, team }, fields = {}) {
  const body = { teamId: team.id, kind: 'muster', message: 'Roll call', ...fields };
  return manager.put(`/requests/${randomUUID()}`, body);
}

async function createAlarms({ scenario, worker, teammate, otherWorker }) {
  const { timer: missedTimer } = await startTimer(teammate, { task: MARKERS.missedTimerTask });
  // The team's manager and responder have been alerted by now, but not yet all responders.
  await scenario.advance(17 * MINUTE_MS);
  const { timer: runningTimer } = await startTimer(worker, { task: MARKERS.runningTimerTask, minutes: 60 });
  const { sos: resolvedSos, path } = await raiseSos(worker, { lat: MARKERS.resolvedSosLatitude, lng: 3 });
  await worker.patch(path, { action: 'resolve' });
  const { sos: openSos } = await raiseSos(worker, { lat: MARKERS.openSosLatitude, lng: 2 });
  const alerts = await scenario.takeAlerts();
  return {
    missedTimer,
    missedTimerAlert: alerts.find(({ kind }) => kind === 'timer_missed'),
    runningTimer,
    resolvedSos,
    closedEmergency: { id: resolvedSos.progress.emergencyId },
    openSos,
    openEmergency: { id: openSos.progress.emergencyId },
    pinSet: await setPins(otherWorker),
  };
}

async function createDuressRecords({ scenario, org, otherWorker }) {
  const subject = await org.addUser('Dora Duress', 'worker', { teamIds: otherWorker.user.teamIds });
  await setPins(subject);
  for (const lat of [4, 5]) await enterPin(subject, DURESS_PIN, { position: { lat, lng: 4 } });
  const [[timelineEntry], [trailPoint]] = await Promise.all(
    ['timeline_entries', 'trail_points'].map((table) => scenario.querySql(`SELECT id FROM ${table}`)),
  );
  return { duressSubject: { id: subject.id }, timelineEntry, trailPoint };
}

async function createMusterRecords(context) {
  const { scenario, worker, teammate, manager } = context;
  const muster = await createMuster(context, { message: MARKERS.musterMessage });
  const path = `/requests/${muster.id}`;
  const [roster] = await scenario.querySql('SELECT id FROM rosters');
  return {
    muster,
    roster,
    okAnswer: await worker.put(`${path}/responses/${worker.id}`, { answer: 'ok' }),
    helpAnswer: await teammate.put(`${path}/responses/${teammate.id}`, { answer: 'help' }),
    visitor: await manager.put(`${path}/visitors/${randomUUID()}`, { name: MARKERS.visitorName }),
  };
}

async function createIncidents(context) {
  const { worker, otherWorker, manager } = context;
  const addPhoto = async ({ id }) => (await uploadPhoto(worker, id, await createJpeg())).body;
  const rejected = await submitReport(context, { title: MARKERS.rejectedTitle });
  const anonymous = await submitReport(context, { hideReporter: true }, otherWorker);
  return {
    submittedReport: await addPhoto(await submitReport(context, { title: MARKERS.submittedTitle })),
    rejectedReport: await addPhoto(await manager.patch(`/incidents/${rejected.id}`, { status: 'rejected' })),
    verifiedIncident: await addPhoto(await addVerifiedIncident(context, { title: MARKERS.verifiedTitle })),
    anonymousIncident: await manager.patch(`/incidents/${anonymous.id}`, { status: 'verified' }),
    category: { id: anonymous.categoryId },
  };
}

async function createPlaces({ worker, teammate, manager }) {
  const geofence = await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Compound',
    polygon: POLYGON,
    watchedUserIds: [worker.id, teammate.id],
  });
  const eventInput = { geofenceId: geofence.id, kind: 'exit' };
  return {
    geofence,
    geofenceEvent: await worker.put(`/geofence-events/${randomUUID()}`, eventInput),
    poi: await manager.put(`/pois/${randomUUID()}`, { type: 'site', name: 'Clinic', ...POINT }),
    assemblyPoint: await manager.put(`/assembly-points/${randomUUID()}`, { name: 'Gate', ...POINT }),
  };
}

/** Creates a record of every type, in each state that has an audience of its own. */
export async function createRecords(context) {
  const { scenario, admin, worker, receiver } = context;
  const records = {
    ...(await createAlarms(context)),
    ...(await createDuressRecords(context)),
    ...(await createMusterRecords(context)),
    ...(await createIncidents(context)),
    ...(await createPlaces(context)),
    webhookId: randomUUID(),
  };
  await admin.put(`/channels/webhooks/${records.webhookId}`, {
    name: 'Alarm centre',
    url: `${receiver.url}/${MARKERS.webhookPath}`,
    events: ['muster.closed'],
  });
  await context.otherWorker.put('/me/location', { lat: MARKERS.latestLatitude, lng: 1, accuracyM: 5 });
  await worker.patch('/me', { pushId: MARKERS.pushToken });
  await scenario.expectAlertCounts({ duress: 3, request: 2, help: 2, geofence: 1, report_rejected: 1 });
  const fixture = { ...context, ...records };
  for (const createMore of RECORD_FACTORIES) Object.assign(fixture, await createMore(fixture));
  return fixture;
}

export async function startPopulatedScenario(options = {}) {
  return createRecords(await startAccessScenario(options));
}
