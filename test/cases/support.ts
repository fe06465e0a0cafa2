import { CASE_ALERT_KINDS } from '@safety/core/cases/alert-kinds';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { startStandardScenario } from '../support/scenario';

export const REPORT_TEXT = 'My manager threatened me in the storeroom';

const getIds = (actors) => actors.map(({ id }) => id);

export async function nameHandlers({ admin }, ...handlers) {
  for (const { id } of handlers) await admin.put(`/report-handlers/${id}`, {});
}

export async function sendConfidentialReport(reporter, handlers, excluded = [], text = REPORT_TEXT) {
  const id = randomUUID();
  await reporter.put(`/incidents/${id}`, {
    confidential: true,
    notes: text,
    handlerIds: getIds(handlers),
    excludedUserIds: getIds(excluded),
  });
  return { id, path: `/cases/${id}` };
}

export async function readOwnReport(reporter) {
  return (await reporter.get('/me/confidential-reports')).items[0];
}

export async function openCase(actor, fields = {}) {
  const id = randomUUID();
  await actor.put(`/cases/${id}`, { kind: 'crisis', title: 'Ambush on the north road', ...fields });
  return { id, path: `/cases/${id}` };
}

/** Resolves to the entry's id. */
export async function addEntry(actor, path, text, type = 'note') {
  const id = randomUUID();
  await actor.put(`${path}/entries/${id}`, { type, text });
  return id;
}

/** Resolves to the action's id. It is due in three days. */
export async function addAction({ scenario }, actor, path, owner, text = 'Replace the radio') {
  const id = randomUUID();
  const dueAt = toTimestamp(scenario.clock.getTime() + 3 * DAY_MS);
  await actor.put(`${path}/actions/${id}`, { title: text, ownerId: owner.id, dueAt });
  return id;
}

export async function getStatus(actor, method, path, body = undefined) {
  return (await actor.request(method, path, body)).status;
}

/** The `reason` of each of the actor's unread alerts about cases. */
export async function listUnreadReasons(actor) {
  const alerts = (await actor.sync()).list('alert');
  return alerts
    .filter(({ kind, ackAt }) => CASE_ALERT_KINDS.includes(kind) && !ackAt)
    .map(({ kind, details }) => details.reason ?? kind);
}

/** The standard organization, whose worker has reported to `handler` and excluded the manager, also a handler. */
export async function startReportScenario() {
  const context = await startStandardScenario();
  const handler = await context.org.addUser('Hope Handler', 'worker');
  await nameHandlers(context, handler, context.manager);
  const report = await sendConfidentialReport(context.worker, [handler], [context.manager]);
  await context.scenario.expectAlerts([handler, 'confidential_report']);
  return { ...context, ...report, handler };
}

/** The standard organization, with a crisis case whose members are the manager and the responder. */
export async function startCaseScenario() {
  const context = await startStandardScenario();
  const opened = await openCase(context.manager);
  await context.manager.put(`${opened.path}/members/${context.responder.id}`, {});
  await context.scenario.expectAlerts([context.responder, 'case_update']);
  return { ...context, ...opened };
}
