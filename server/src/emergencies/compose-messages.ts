import type { Org } from '@safety/core/accounts/records';
import { isOfferedTo, needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { emergencyAlertKinds } from '@safety/core/emergencies/alert-kinds';
import { hasCauseEnded, listOpenCauses } from '@safety/core/emergencies/causes';
import { getLadderAlertKind } from '@safety/core/emergencies/ladder';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { findCurrentRecipient, type Emergency } from '@safety/core/emergencies/records';
import { listSubjectIds } from '@safety/core/emergencies/subjects';
import { formatEmergencyStatus, formatNames } from '@safety/core/emergencies/wording';
import { createFormatter } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import { getTranslator, type Language } from '@safety/core/i18n';
import { removeIsolates } from '@safety/core/text-direction';
import { compact, keyBy, sortBy, uniq, without } from 'es-toolkit';
import { composeAlertMessage, MAX_DESCRIBED_COUNTS, type CurrentAlert } from '../alerts/alert-composer';
import type { MessageComposer, MessageContext, PersonalMessage } from '../channels/message-composer';
import type { Engine } from '../engine/engine';
import { getAlarmDetails } from './alerts';
import { getAttemptHandling } from './delivery-attempts';
import { messages } from './messages';
import { readOpenEmergencies } from './open-emergencies';
import { listExposedSubjectIds } from './shared-numbers';

export const REPEAT_KIND = 'emergency_repeat';
/** Someone with only a basic phone cannot look up the rest of a grouped message in the app. */
const MAX_DESCRIBED_WITHOUT_APP = 3;

declare module '../engine/feature' {
  interface Feature {
    /** Returns a function that gives the further lines of an SMS or email about one of `emergencies`. */
    loadEmergencyLines?: (
      context: MessageContext,
      emergencies: Emergency[],
    ) => Promise<(emergency: Emergency) => EmergencyLines>;
  }
}

/** `leading` lines precede the position and the number to call, since they may say not to call. */
export interface EmergencyLines {
  leading: string[];
  trailing: string[];
}

function formatPosition({ position, locality }: Emergency, language: Language, now: number): string {
  const t = getTranslator(language);
  if (!position) return t(messages.noPosition);
  // Plain decimal degrees, which every map app accepts when pasted.
  const coordinates = `${position.lat.toFixed(5)},${position.lng.toFixed(5)}`;
  const age = createFormatter(language).formatAge(position.at, now);
  const text = t(position.stale ? messages.stalePosition : messages.position, { coordinates, age });
  return locality ? `${text}\n${removeIsolates(formatLocality(locality, language))}` : text;
}

interface EmergencyAlert {
  alert: CurrentAlert['alert'];
  emergency: Emergency;
}

/** The lines below an alarm's wording. Under duress none names a number that reaches the subject. */
function formatSituation(
  { alert, emergency }: EmergencyAlert,
  org: Org | undefined,
  featureLines: EmergencyLines[],
  { recipient, now, t }: MessageContext,
): string[] {
  if (emergency.state === 'closed') return [];
  const otherKinds = uniq(
    listOpenCauses(emergency)
      .filter(
        ({ id, kind }) =>
          id !== alert.details.causeId && kind !== 'duress' && getLadderAlertKind(kind) !== alert.kind,
      )
      .map(({ kind }) => t(KIND_NAMES[kind])),
  );
  const number = alert.details.isUnderDuress ? null : emergency.subjectPhone;
  return compact([
    ...featureLines.flatMap(({ leading }) => leading),
    otherKinds.length > 0 && t(messages.otherCauses, { causes: formatNames(otherKinds, t) }),
    emergency.acknowledgement && formatEmergencyStatus(emergency, t),
    formatPosition(emergency, recipient.language, now),
    number
      ? t(messages.callSubject, { number })
      : org?.emergencyNumber && t(messages.callEmergencyLine, { number: org.emergencyNumber }),
    ...featureLines.flatMap(({ trailing }) => trailing),
  ]);
}

function isStillTrue(
  { alert, emergency }: EmergencyAlert,
  recipientId: string,
  hasOpenEmergency: boolean,
): boolean {
  // A graver outcome can replace the first one while its message waits.
  const hasCurrentOutcome = alert.details.outcome === emergency.outcome;
  if (alert.kind === 'emergency_closed') return hasCurrentOutcome;
  if (alert.kind === 'all_clear') return hasCurrentOutcome && !hasOpenEmergency;
  if (alert.kind === 'emergency_reminder') return needsAcknowledgement(emergency);
  if (alert.kind === 'handover') return isOfferedTo(emergency, recipientId);
  return emergency.state !== 'closed';
}

/** A grouped message describes only its first items, so they follow the order of the app's list. */
function sortByPriority(items: EmergencyAlert[]): EmergencyAlert[] {
  const emergencies = listOpenEmergencies(items.map(({ emergency }) => emergency));
  const indexesById = new Map(emergencies.map(({ id }, index) => [id, index]));
  return sortBy(items, [({ emergency }) => indexesById.get(emergency.id) ?? items.length]);
}

/** The alarm that the most serious open cause gives this recipient. */
function getCurrentAlarm(emergency: Emergency, recipientId: string): CurrentAlert['alert'] {
  const kind = getLadderAlertKind(emergency.kind, findCurrentRecipient(emergency, recipientId));
  return { kind, refId: emergency.refId, details: getAlarmDetails(emergency, listOpenCauses(emergency)[0]) };
}

export function createEmergencyComposers(engine: Engine): MessageComposer[] {
  async function composeMessage(
    context: MessageContext,
    queuedItems: EmergencyAlert[],
  ): Promise<PersonalMessage | null> {
    const { orgId, recipient, loadRecords } = context;
    const [[org], [frozenView], openEmergencies] = await Promise.all([
      loadRecords('org', [orgId]),
      loadRecords('frozenView', [recipient.id]),
      readOpenEmergencies(
        context,
        queuedItems.map(({ emergency }) => emergency),
      ),
    ]);
    if (frozenView?.frozenAt) return null;

    const alarmedIds = new Set(openEmergencies.flatMap(listSubjectIds));
    const duressIds = new Set(
      openEmergencies.filter(({ kind }) => kind === 'duress').flatMap(listSubjectIds),
    );
    const involvesAny = (ids: Set<string>, emergency: Emergency): boolean =>
      listSubjectIds(emergency).some((id) => ids.has(id));
    const exposedIds = await listExposedSubjectIds(context, openEmergencies);
    const items = sortByPriority(queuedItems)
      .filter(({ emergency }) => !exposedIds.includes(emergency.subjectId))
      .filter(
        (item) =>
          findCurrentRecipient(item.emergency, recipient.id) &&
          isStillTrue(item, recipient.id, involvesAny(alarmedIds, item.emergency)),
      )
      .map(({ alert, emergency }) => ({
        emergency,
        alert: {
          ...alert,
          details: { ...alert.details, isUnderDuress: involvesAny(duressIds, emergency) },
        },
      }));
    const emergencies = items.map(({ emergency }) => emergency);
    const describedCount = recipient.email
      ? MAX_DESCRIBED_COUNTS[context.channel]
      : MAX_DESCRIBED_WITHOUT_APP;
    const lineGetters = await Promise.all(
      engine.features.flatMap(
        (feature) => feature.loadEmergencyLines?.(context, emergencies.slice(0, describedCount)) ?? [],
      ),
    );
    const message = composeAlertMessage(
      context,
      items.map((item) => ({
        alert: item.alert,
        formatExtraLines: () =>
          formatSituation(
            item,
            org,
            lineGetters.map((getLines) => getLines(item.emergency)),
            context,
          ),
      })),
      describedCount,
    );
    return (
      message && {
        ...message,
        ...(await getAttemptHandling(engine, context, emergencies, recipient.id)),
      }
    );
  }

  const alertComposer: MessageComposer = {
    kinds: without(Object.keys(emergencyAlertKinds), 'emergency_reassigned', 'handover_answered'),
    async compose(context, alertIds) {
      const alerts = await context.loadRecords('alert', alertIds);
      const emergencies = keyBy(
        await context.loadRecords('emergency', uniq(compact(alerts.map(({ emergencyId }) => emergencyId)))),
        ({ id }) => id,
      );
      return composeMessage(
        context,
        alerts.flatMap((alert) => {
          const emergency = emergencies[alert.emergencyId ?? ''];
          if (!emergency) return [];
          // This may be the recipient's only message, so one whose cause has ended speaks of what is still open.
          const isOutdated = hasCauseEnded(emergency, alert.details.causeId);
          return [{ emergency, alert: isOutdated ? getCurrentAlarm(emergency, alert.recipientId) : alert }];
        }),
      );
    },
  };

  const repeatComposer: MessageComposer = {
    kinds: [REPEAT_KIND],
    async compose(context, emergencyIds) {
      const emergencies = listOpenEmergencies(await context.loadRecords('emergency', emergencyIds)).filter(
        ({ state }) => state === 'open',
      );
      return composeMessage(
        context,
        emergencies.map((emergency) => ({
          emergency,
          alert: getCurrentAlarm(emergency, context.recipient.id),
        })),
      );
    },
  };
  return [alertComposer, repeatComposer];
}
