import { canRaiseAlerts } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { pick } from 'es-toolkit';
import { enqueueWebhooks, observeForWebhooks, type WebhookComposer } from '../channels/webhooks';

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

export const announceIncidents = observeForWebhooks(
  'incident',
  async (tx, { previous, current: incident }) => {
    if (
      incident?.status === 'verified' &&
      previous?.status !== 'verified' &&
      canRaiseAlerts(incident, tx.now)
    )
      await enqueueWebhooks(tx, 'incident.verified', 'normal', pick(incident, INCIDENT_FIELDS));
  },
);

export const incidentWebhookComposer: WebhookComposer<Pick<Incident, (typeof INCIDENT_FIELDS)[number]>> = {
  types: ['incident.verified'],
  compose: (data) => ({ data, text: `Incident of severity ${data.severity}: ${data.title}` }),
};
