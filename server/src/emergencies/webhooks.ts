import type { WebhookEvent } from '@safety/core/channels/records';
import { alarmAlertKinds } from '@safety/core/emergencies/alert-kinds';
import { getLadderAlertKind } from '@safety/core/emergencies/ladder';
import { NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { getTranslator } from '@safety/core/i18n';
import { capitalize, pick } from 'es-toolkit';
import { enqueueWebhooks, observeForWebhooks, type WebhookComposer } from '../channels/webhooks';
import type { Engine } from '../engine/engine';
import { recordDeliveryAttempt } from './timeline';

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
type WebhookEmergency = Pick<Emergency, (typeof EMERGENCY_FIELDS)[number]>;

export const announceEmergencies = observeForWebhooks(
  'emergency',
  async (tx, { previous, current: emergency }) => {
    if (!emergency || emergency.state === previous?.state) return;
    const data = pick(
      emergency.state === 'closed' ? { ...emergency, ...NO_POSITION } : emergency,
      EMERGENCY_FIELDS,
    );
    await enqueueWebhooks(tx, EMERGENCY_EVENTS[emergency.state], 'emergency', data);
  },
);

export function createEmergencyWebhookComposer(engine: Engine): WebhookComposer<WebhookEmergency> {
  return {
    types: Object.values(EMERGENCY_EVENTS),
    compose(data, { orgId }) {
      const title = alarmAlertKinds[getLadderAlertKind(data.kind, 'teamManagers')].formatTitle(
        { personName: data.subjectName, drill: data.drill },
        getTranslator('en'),
      );
      const status = data.supersededById ? 'Replaced by a duress emergency' : capitalize(data.state);
      return {
        data,
        text: `${status}: ${title}`,
        recordAttempt: (attempt) =>
          engine.writer.runTask(orgId, 'deadline', {
            run: (tx) => recordDeliveryAttempt(tx, { emergencyIds: [data.id], recipientId: null }, attempt),
          }),
      };
    },
  };
}
