import type { WebhookEvent } from '@safety/core/channels/records';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import { isSafeOutcome } from '@safety/core/emergencies/causes';
import { messages, OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { isCriticalEmergency, NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { joinParts } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';
import { capitalize, pick } from 'es-toolkit';
import type { ComposeContext } from '../channels/message-composer';
import { enqueueWebhooks, observeForWebhooks, type WebhookComposer } from '../channels/webhooks';
import type { Engine } from '../engine/engine';
import { getAttemptHandling } from './delivery-attempts';
import { readOpenEmergencies } from './open-emergencies';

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
  'subjectType',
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
      (emergency.state === previous?.state &&
        emergency.outcome === previous.outcome &&
        emergency.causes.at(-1)?.id === previous.causes.at(-1)?.id)
    )
      return;
    const data = pick(
      emergency.state === 'closed' ? { ...emergency, ...NO_POSITION } : emergency,
      EMERGENCY_FIELDS,
    );
    await enqueueWebhooks(
      tx,
      EMERGENCY_EVENTS[emergency.state],
      'emergency',
      {
        ...data,
        causes: emergency.causes.map((cause) => pick(cause, CAUSE_FIELDS)),
      },
      { isCritical: emergency.state === 'open' && isCriticalEmergency(emergency) },
    );
  },
);

/** A retry can arrive after later events, and must not reopen what they ended. */
function isOutdated(event: WebhookEmergency, current: Emergency): boolean {
  if (event.state === 'open') return current.state === 'closed';
  return current.state !== event.state || current.outcome !== event.outcome;
}

/** While another emergency of the subject is open, a closing must not read as an all-clear, however late it is sent. */
async function withholdAllClear(
  context: ComposeContext,
  event: WebhookEmergency,
  current: Emergency,
): Promise<WebhookEmergency> {
  if (event.drill || !event.outcome || !isSafeOutcome(event.outcome)) return event;
  const [openEmergency] = await readOpenEmergencies(context, [current]);
  return openEmergency ? { ...event, outcome: null, supersededById: openEmergency.id } : event;
}

export function createEmergencyWebhookComposer(engine: Engine): WebhookComposer<WebhookEmergency> {
  const t = getTranslator('en');
  return {
    types: Object.values(EMERGENCY_EVENTS),
    async compose(data, context) {
      const [[duressWarning], [current]] = await Promise.all([
        context.loadRecords('duressWarning', [data.subjectId]),
        context.loadRecords('emergency', [data.id]),
      ]);
      if (!current || (context.isRetry && isOutdated(data, current))) return null;
      const situation =
        current.state === 'closed'
          ? await withholdAllClear(context, data, current)
          : { ...data, ...pick(current, ['position', 'locality']) };
      const outcome = data.outcome && !isSafeOutcome(data.outcome) && t(OUTCOME_NAMES[data.outcome]);
      return {
        data: duressWarning ? { ...situation, subjectPhone: null } : situation,
        text: joinParts([
          `${capitalize(data.state)}: ${formatEmergencyTitle(data, t)}`,
          outcome,
          situation.supersededById && t(messages.superseded),
        ]),
        ...(await getAttemptHandling(engine, context, [current], null)),
      };
    },
  };
}
