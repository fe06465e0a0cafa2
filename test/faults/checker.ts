import { RECORD_TYPES } from '@safety/core/records';
import { countBy, isEqual, union } from 'es-toolkit';
import { querySql } from '../support/database';
import { checkDeliveries } from './check-deliveries';

/** Describes each key whose count differs between the two lists. */
function compareCounts(invariant, expectedKeys, actualKeys) {
  const [expected, actual] = [expectedKeys, actualKeys].map((keys) => countBy(keys, String));
  return union(Object.keys(expected), Object.keys(actual))
    .filter((key) => expected[key] !== actual[key])
    .map((key) => ({
      invariant,
      detail: `${key}: expected ${expected[key] ?? 0}, found ${actual[key] ?? 0}`,
    }));
}

async function queryKeys({ databaseUrl }, text) {
  return (await querySql(databaseUrl, text)).map((row) => Object.values(row).join(' '));
}

async function checkWrites(cluster, ledger) {
  const expectedByQuery = {
    'SELECT id FROM incidents': ledger.reportIds,
    "SELECT id FROM incidents WHERE status = 'verified'": ledger.verifiedIds,
    'SELECT id FROM sos': ledger.sosIds,
    "SELECT id FROM sos WHERE state = 'resolved'": ledger.resolvedSosIds,
    "SELECT id, extensions FROM safety_timers WHERE task = 'On time'": [...ledger.extensionsByTimerId].map(
      (entry) => entry.join(' '),
    ),
    "SELECT note FROM timeline_entries WHERE event = 'note'": ledger.notes,
  };
  const refusals = cluster.phones.flatMap((phone) => phone.listEntries('refused'));
  const violations = refusals.map(({ command, problem }) => ({
    invariant: 'write exists once',
    detail: `${command}: ${problem.detail}`,
  }));
  for (const [query, expectedKeys] of Object.entries(expectedByQuery)) {
    violations.push(...compareCounts('write exists once', expectedKeys, await queryKeys(cluster, query)));
  }
  return violations;
}

async function checkAlerts(cluster, ledger, alerts) {
  const responderIds = cluster.responders.map(({ actor }) => actor.id);
  const expectedKeys = [
    ...ledger.sosIds.flatMap((id) => responderIds.map((responderId) => `sos ${id} ${responderId}`)),
    ...ledger.overdueTimerIds.map((id) => `timer_missed ${id} ${cluster.manager.actor.id}`),
    ...(await queryKeys(
      cluster,
      `SELECT 'all_clear' AS kind, ref_id, recipient->>'userId' AS user_id
       FROM emergencies, jsonb_array_elements(recipients) AS recipient WHERE state = 'closed' AND recipient->>'userId' <> closed_by->>'userId'`,
    )),
  ];
  // Whether later ladder steps fall due depends on the run's duration; they only must not be doubled.
  const actualKeys = alerts.map(({ kind, refId, recipientId }) => `${kind} ${refId} ${recipientId}`);
  return compareCounts('alert exists once', union(expectedKeys, actualKeys), actualKeys);
}

function checkAlertsReachedPhones({ phones }, alerts) {
  const phonesByUserId = new Map(phones.map((phone) => [phone.actor.id, phone]));
  return alerts
    .filter(({ id, recipientId }) => !phonesByUserId.get(recipientId).view.get('alert', id))
    .map(({ id }) => ({ invariant: 'alert reached its recipient', detail: id }));
}

export async function checkPhoneEqualsFreshSync({ actor, view }) {
  const { records } = await actor.sync();
  const heldKeys = RECORD_TYPES.flatMap((type) => view.list(type).map(({ id }) => `${type}/${id}`));
  return union(heldKeys, [...records.keys()])
    .filter((key) => !isEqual(view.get(...key.split('/')), records.get(key)?.record))
    .map((key) => ({ invariant: 'phone equals a fresh sync', detail: `${actor.name}: ${key}` }));
}

/** Returns the number of alerts checked, and every violation as `{invariant, detail}`. */
export async function checkInvariants(cluster, ledger) {
  const alerts = await querySql(
    cluster.databaseUrl,
    'SELECT id, kind, ref_id AS "refId", recipient_id AS "recipientId" FROM alerts WHERE recipient_id = ANY($1)',
    [cluster.phones.map(({ actor }) => actor.id)],
  );
  const violations = await Promise.all([
    checkWrites(cluster, ledger),
    checkAlerts(cluster, ledger, alerts),
    checkAlertsReachedPhones(cluster, alerts),
    checkDeliveries(cluster),
    ...cluster.phones.map(checkPhoneEqualsFreshSync),
  ]);
  return { alertCount: alerts.length, violations: violations.flat() };
}
