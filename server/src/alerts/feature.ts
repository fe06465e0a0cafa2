import { getNotificationStyle, PERSONAL_CHANNELS } from '@safety/core/alert-definition';
import { findAlertDefinition } from '@safety/core/alert-kinds';
import { alertCommands } from '@safety/core/alerts/commands';
import type { Alert } from '@safety/core/alerts/records';
import { HOUR_MS } from '@safety/core/time';
import { invariant } from 'es-toolkit';
import { sql } from 'kysely';
import { enqueueMessages, type NewMessage } from '../channels/personal-channel';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import { defaultAlertComposer } from './alert-composer';
import { listLostMessageGaps } from './lost-messages';
import { purgeHistory } from './purge-history';

const acknowledgeAlert = handleCommand(alertCommands.acknowledgeAlert, {
  async run(tx, { viewer, params, issuedAt }) {
    const alert = await tx.requireVisible(viewer, 'alert', params.id);
    tx.update('alert', { ...alert, ackAt: alert.ackAt ?? issuedAt });
  },
});

function listMessages({ id, recipientId, kind, details, emergencyId }: Alert): NewMessage[] {
  const definition = findAlertDefinition(kind);
  invariant(definition, `Alert kind "${kind}" is not registered in ALERT_DEFINITIONS`);
  const { urgency } = getNotificationStyle(definition, details);
  const delays = definition.getChannelDelays(details);
  return PERSONAL_CHANNELS.filter((channel) => channel in delays).map((channel) => ({
    channel,
    recipientId,
    kind,
    id,
    urgency,
    isCritical: definition.isCritical,
    isRateLimited: emergencyId !== null && !definition.isCritical,
    delayMs: delays[channel],
  }));
}

const deliverAlerts = observeRecords('alert', (tx, changes) =>
  enqueueMessages(
    tx,
    changes.flatMap(({ previous, current }) =>
      current && current.notifiedAt !== previous?.notifiedAt ? listMessages(current) : [],
    ),
  ),
);

export const createAlertsFeature: FeatureFactory = (engine) => ({
  visibility: { alert: ({ userId }) => sql`alerts.recipient_id = ${userId}` },
  personalData: {
    // What an alert says about a person is erased by the feature that raised it.
    erasureSteps: [],
    downloads: {
      alerts: (connection, viewer) =>
        connection.selectVisible(viewer, 'alert').select(['kind', 'refId', 'createdAt', 'ackAt']).execute(),
    },
  },
  userRemoval: null,
  teamDeletion: null,
  commands: [acknowledgeAlert],
  observers: [deliverAlerts],
  messageComposers: [defaultAlertComposer],
  loops: [{ name: 'history purge', intervalMs: HOUR_MS, runPass: () => purgeHistory(engine) }],
  listReadinessGaps: (viewer) => listLostMessageGaps(engine, viewer),
});
