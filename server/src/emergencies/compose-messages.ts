import type { Org } from '@safety/core/accounts/records';
import { emergencyAlertKinds } from '@safety/core/emergencies/alert-kinds';
import { getLadderAlertKind } from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import { createFormatter } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import { getTranslator, type Language } from '@safety/core/i18n';
import { compact, keyBy } from 'es-toolkit';
import { composeAlertMessage, type CurrentAlert } from '../alerts/alert-composer';
import type { MessageComposer, MessageContext, PersonalMessage } from '../channels/message-composer';
import type { Engine } from '../engine/engine';
import { messages } from './messages';
import { recordDeliveryAttempt } from './timeline';

export const REPEAT_KIND = 'emergency_repeat';

function formatPosition({ position, locality }: Emergency, language: Language, now: number): string {
  const t = getTranslator(language);
  if (!position) return t(messages.noPosition);
  // Plain decimal degrees, which every map app accepts when pasted.
  const coordinates = `${position.lat.toFixed(5)},${position.lng.toFixed(5)}`;
  const age = createFormatter(language).formatAge(position.at, now);
  const text = t(position.stale ? messages.stalePosition : messages.position, { coordinates, age });
  return locality ? `${text}\n${formatLocality(locality, language)}` : text;
}

function formatSituation(
  emergency: Emergency,
  org: Org | undefined,
  { recipient, now, t }: MessageContext,
): string[] {
  if (emergency.state === 'closed') return [];
  const lines = [formatPosition(emergency, recipient.language, now)];
  if (emergency.subjectPhone) lines.push(t(messages.callSubject, { number: emergency.subjectPhone }));
  else if (org?.emergencyNumber) lines.push(t(messages.callEmergencyLine, { number: org.emergencyNumber }));
  return lines;
}

export function createEmergencyComposers(engine: Engine): MessageComposer[] {
  async function composeMessage(
    context: MessageContext,
    items: { alert: CurrentAlert['alert']; emergency: Emergency }[],
  ): Promise<PersonalMessage | null> {
    const [org] = await context.loadRecords('org', [context.orgId]);
    const message = composeAlertMessage(
      context,
      items.map(({ alert, emergency }) => ({
        alert,
        formatExtraLines: () => formatSituation(emergency, org, context),
      })),
    );
    const target = {
      emergencyIds: items.map(({ emergency }) => emergency.id),
      recipientId: context.recipient.id,
    };
    return (
      message && {
        ...message,
        recordAttempt: (attempt) =>
          engine.writer.runTask(context.orgId, 'deadline', {
            run: (tx) => recordDeliveryAttempt(tx, target, attempt),
          }),
      }
    );
  }

  return [
    {
      kinds: Object.keys(emergencyAlertKinds),
      async compose(context, alertIds) {
        const alerts = await context.loadRecords('alert', alertIds);
        const emergencies = keyBy(
          await context.loadRecords('emergency', compact(alerts.map(({ emergencyId }) => emergencyId))),
          ({ id }) => id,
        );
        return composeMessage(
          context,
          alerts.flatMap((alert) => {
            const emergency = emergencies[alert.emergencyId ?? ''];
            return emergency ? [{ alert, emergency }] : [];
          }),
        );
      },
    },
    {
      kinds: [REPEAT_KIND],
      async compose(context, emergencyIds) {
        const emergencies = (await context.loadRecords('emergency', emergencyIds)).filter(
          ({ state }) => state === 'open',
        );
        return composeMessage(
          context,
          emergencies.map((emergency) => {
            const group =
              emergency.recipients.find(({ userId }) => userId === context.recipient.id)?.group ??
              'teamManagers';
            return {
              emergency,
              alert: {
                kind: getLadderAlertKind(emergency.kind, group),
                refId: emergency.refId,
                details: { personName: emergency.subjectName, drill: emergency.drill },
              },
            };
          }),
        );
      },
    },
  ];
}
