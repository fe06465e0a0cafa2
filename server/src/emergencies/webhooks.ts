import type { WebhookEvent } from '@safety/core/channels/records';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import { isSafeOutcome } from '@safety/core/emergencies/causes';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { joinParts } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';
import { capitalize, pick } from 'es-toolkit';
import { enqueueWebhooks, observeForWebhooks, type WebhookComposer } from '../channels/webhooks';
import type { Engine } from '../engine/engine';
import { getAttemptHandling } from './delivery-attempts';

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
const CAUSE_FIELDS = ['kind', 'refId', 'task', 'openedAt', 'endedAt'] as const;

type WebhookEmergency = Pick<Emergency, (typeof EMERGENCY_FIELDS)[number]>;

export const announceEmergencies = observeForWebhooks(
  'emergency',
  async (tx, { previous, current: emergency }) => {
    if (
      !emergency ||
      (emergency.state === previous?.state && emergency.causes.length === previous.causes.length)
    )
      return;
    const data = pick(
      emergency.state === 'closed' ? { ...emergency, ...NO_POSITION } : emergency,
      EMERGENCY_FIELDS,
    );
    await enqueueWebhooks(tx, EMERGENCY_EVENTS[emergency.state], 'emergency', {
      ...data,
      causes: emergency.causes.map((cause) => pick(cause, CAUSE_FIELDS)),
    });
  },
);

export function createEmergencyWebhookComposer(engine: Engine): WebhookComposer<WebhookEmergency> {
  const t = getTranslator('en');
  return {
    types: Object.values(EMERGENCY_EVENTS),
    async compose(data, context) {
      const [duressWarning] = await context.loadRecords('duressWarning', [data.subjectId]);
      const outcome = data.outcome && !isSafeOutcome(data.outcome) && t(OUTCOME_NAMES[data.outcome]);
      return {
        data: duressWarning ? { ...data, subjectPhone: null } : data,
        text: joinParts([`${capitalize(data.state)}: ${formatEmergencyTitle(data, t)}`, outcome]),
        ...(await getAttemptHandling(engine, context, [data], null)),
      };
    },
  };
}
