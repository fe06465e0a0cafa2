import { countBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { querySql } from '../support/database';

const INVARIANT = 'delivery was handed over';

// A message that is no longer true is dropped, so only the alerts that are still true must have been sent.
const UNSENT_ALERTS_SQL = `
  WITH alarms AS (
    SELECT alerts.*, emergencies.closed_at, max(alerts.created_at) OVER (PARTITION BY subject_id) AS latest_at,
      bool_or(emergencies.closed_at IS NULL) OVER (PARTITION BY subject_id) AS has_open_emergency
    FROM alerts JOIN emergencies ON emergencies.id = emergency_id
  )
  SELECT concat_ws(' ', channel, kind, id) AS detail FROM alarms, unnest('{push, sms, email}'::text[]) AS expected(channel)
  WHERE recipient_id = ANY($1)
    AND CASE WHEN kind = 'all_clear' THEN created_at = latest_at AND NOT has_open_emergency ELSE closed_at IS NULL END
    AND NOT EXISTS (
      SELECT FROM delivery_attempts
      WHERE result = 'sent' AND channel = expected.channel AND recipient_id = alarms.recipient_id
        AND emergency_id = ANY(emergency_ids) AND at > created_at - interval '1 second')`;

async function listReceivedMessages({ pushLogPath, gateway, emails }) {
  const pushLines = (await readFile(pushLogPath, 'utf8')).split('\n').filter(Boolean);
  return [
    ...pushLines.map((line) => `push ${JSON.parse(line).pushId}`),
    ...gateway.requests.map(({ url }) => `sms ${url.searchParams.get('to')}`),
    ...emails.map(({ recipients }) => `email ${recipients[0]}`),
  ];
}

async function listFalselyRecordedAttempts(cluster) {
  const rows = await querySql(
    cluster.databaseUrl,
    `SELECT channel || ' ' || CASE channel WHEN 'sms' THEN phone WHEN 'email' THEN email ELSE id::text END AS key, count(*)::integer
     FROM delivery_attempts JOIN users ON id = recipient_id WHERE result = 'sent' GROUP BY key`,
  );
  const receivedCounts = countBy(await listReceivedMessages(cluster), String);
  return rows
    .filter(({ key, count }) => count > (receivedCounts[key] ?? 0))
    .map(({ key, count }) => `${key}: ${count} recorded as sent, ${receivedCounts[key] ?? 0} received`);
}

async function listUnannouncedEmergencies({ databaseUrl, webhookReceiver }) {
  const emergencies = await querySql(databaseUrl, 'SELECT id, state FROM emergencies');
  const events = webhookReceiver.requests.map(({ body }) => JSON.parse(body).data);
  const announcedKeys = new Set(events.map(({ id, state }) => `${id} ${state}`));
  return emergencies
    .filter(({ id, state }) => !announcedKeys.has(`${id} ${state}`))
    .map(({ id, state }) => `webhook ${state} ${id}`);
}

/** Call it when the delivery queue is empty. */
export async function checkDeliveries(cluster) {
  const unsentAlerts = await querySql(cluster.databaseUrl, UNSENT_ALERTS_SQL, [
    cluster.phones.map(({ actor }) => actor.id),
  ]);
  const details = [
    ...unsentAlerts.map(({ detail }) => detail),
    ...(await listFalselyRecordedAttempts(cluster)),
    ...(await listUnannouncedEmergencies(cluster)),
  ];
  return details.map((detail) => ({ invariant: INVARIANT, detail }));
}
