import { canRaiseAlerts } from '@safety/core/incidents/alerting';
import { formatAlertTitle } from '@safety/core/alerts/wording';
import type { WebhookEvent } from '@safety/core/channels/records';
import { getLadderAlertKind } from '@safety/core/emergencies/ladder';
import { NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { getTranslator } from '@safety/core/i18n';
import { capitalize, pick } from 'es-toolkit';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import { getChannelSettings } from './channel-settings';
import { enqueueWebhooks } from './webhooks';

const EMERGENCY_EVENTS: Record<Emergency['state'], WebhookEvent> = {
  open: 'emergency.opened',
  acknowledged: 'emergency.acknowledged',
  closed: 'emergency.closed',
};

const EMERGENCY_FIELDS = [
  'id',
  'kind',
  'refId',
  'state',
  'drill',
  'subjectId',
  'subjectName',
  'subjectPhone',
  'task',
  'position',
  'locality',
  'openedAt',
  'acknowledgement',
  'closedAt',
  'closedBy',
  'outcome',
  'supersededById',
] as const;
const MUSTER_FIELDS = [
  'id',
  'teamId',
  'message',
  'drill',
  'assemblyPoints',
  'createdByName',
  'createdAt',
  'closedAt',
] as const;
/** The reporter is left out, whether or not they hid their name. */
const INCIDENT_FIELDS = [
  'id',
  'categoryId',
  'severity',
  'title',
  'notes',
  'parties',
  'lat',
  'lng',
  'countryCode',
  'locality',
  'occurredAt',
  'source',
] as const;

const announceEmergencies = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current: emergency } of changes) {
    if (!emergency || emergency.state === previous?.state) continue;
    const { id, kind, state, drill, subjectName, supersededById } = emergency;
    const alert = {
      kind: getLadderAlertKind(kind, 'teamManagers'),
      details: { personName: subjectName, drill },
    };
    const status = supersededById ? 'Replaced by a duress emergency' : capitalize(state);
    const text = `${status}: ${formatAlertTitle(alert, getTranslator('en'))}`;
    const data = pick(state === 'closed' ? { ...emergency, ...NO_POSITION } : emergency, EMERGENCY_FIELDS);
    await enqueueWebhooks(
      tx,
      { type: EMERGENCY_EVENTS[state], text, data },
      { urgency: 'emergency', emergencyIds: [id] },
    );
  }
});

const announceMusters = observeRecords('request', async (tx, changes) => {
  for (const { previous, current: request } of changes) {
    if (request?.kind !== 'muster' || request.closedAt === previous?.closedAt) continue;
    const stage = request.closedAt ? 'closed' : 'started';
    const text = `${request.drill ? 'Muster drill' : 'Muster'} ${stage}: ${request.message}`;
    await enqueueWebhooks(
      tx,
      { type: `muster.${stage}`, text, data: pick(request, MUSTER_FIELDS) },
      { urgency: 'high' },
    );
  }
});

const announceIncidents = observeRecords('incident', async (tx, changes) => {
  for (const { previous, current: incident } of changes) {
    if (
      incident?.status !== 'verified' ||
      previous?.status === 'verified' ||
      !canRaiseAlerts(incident, tx.now)
    )
      continue;
    const text = `Incident of severity ${incident.severity}: ${incident.title}`;
    await enqueueWebhooks(
      tx,
      { type: 'incident.verified', text, data: pick(incident, INCIDENT_FIELDS) },
      { urgency: 'normal' },
    );
  }
});

/** Each is skipped in an organization without webhooks, so it costs an SOS or an import nothing there. */
export const webhookObservers = [announceEmergencies, announceMusters, announceIncidents].map(
  (observer): Observer => ({
    type: observer.type,
    async run(tx, changes) {
      if ((await getChannelSettings(tx))?.webhooks.length) await observer.run(tx, changes);
    },
  }),
);
