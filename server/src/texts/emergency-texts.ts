import { awaitsAnswerFrom } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import {
  findCurrentRecipient,
  listCurrentRecipients,
  type Emergency,
} from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { createFormatter } from '@safety/core/formatting';
import { textMessages } from '@safety/core/texts/messages';
import type { TextMessage } from '@safety/core/texts/records';
import { compact, isEqual, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { MessageComposer, MessageContext } from '../channels/message-composer';
import { enqueueMessages } from '../channels/personal-channel';
import { getReplyCode } from '../channels/text-commands';
import type { EmergencyLines } from '../emergencies/compose-messages';
import { getAttemptHandling } from '../emergencies/delivery-attempts';
import { listExposedSubjectIds } from '../emergencies/shared-numbers';
import type { Engine } from '../engine/engine';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { EXCERPT_TEXT_COUNT, shortenText } from './excerpts';
import { countTextsInLastHour, FORWARDS_PER_HOUR } from './limits';
import { messages } from './messages';

const FORWARD_KIND = 'emergency_text';
const FORWARD_CHANNELS = ['push', 'sms'] as const;

export function getEmergencyFields(
  emergency: Emergency,
): Pick<TextMessage, 'emergencyId' | 'isEmergencyClosed' | 'readerIds'> {
  return {
    emergencyId: emergency.id,
    isEmergencyClosed: emergency.state === 'closed',
    readerIds: listCurrentRecipients(emergency).map(({ userId }) => userId),
  };
}

/** Whoever holds an emergency can read its texts, and nobody else. */
export const followEmergencies = observeRecords('emergency', async (tx, changes) => {
  const changedIds = changes
    .filter(
      ({ previous, current }) =>
        previous && current && !isEqual(getEmergencyFields(previous), getEmergencyFields(current)),
    )
    .map(({ id }) => id);
  if (changedIds.length === 0) return;
  for (const text of await tx.find('text', (query) =>
    query.where(sql<boolean>`emergency_id = ANY(${changedIds})`),
  )) {
    if (text.emergencyId)
      tx.update('text', { ...text, ...getEmergencyFields(await tx.require('emergency', text.emergencyId)) });
  }
});

/** Sends a stored text on to the people whom its emergency has alerted. */
export async function forwardText(
  tx: Transaction,
  { id, kind, userId, emergencyId, readerIds }: TextMessage,
): Promise<void> {
  if (
    kind === 'command' ||
    (await countTextsInLastHour(tx, { userId, emergencyId, kind })) > FORWARDS_PER_HOUR
  )
    return;
  const recipientIds = readerIds.filter((readerId) => readerId !== userId);
  await enqueueMessages(
    tx,
    FORWARD_CHANNELS.flatMap((channel) =>
      recipientIds.map((recipientId) => ({
        channel,
        urgency: 'high' as const,
        kind: FORWARD_KIND,
        recipientId,
        id,
      })),
    ),
  );
}

function formatTextLine(
  text: TextMessage,
  { subjectId }: Emergency,
  { t, now, recipient }: MessageContext,
): string {
  const age = createFormatter(recipient.language).formatAge(text.at, now);
  if (text.kind === 'says_ok') return `${t(textMessages.saysOk)} (${age})`;
  if (text.kind === 'pin_refused')
    return t(messages.quotedText, { age, text: `${shortenText(text.text)} (${t(textMessages.pinRefused)})` });
  const warning = text.verification === 'unverified' && t(textMessages.unverified);
  const author = text.userId !== subjectId && text.userName;
  return t(messages.quotedText, { age, text: compact([warning, author, shortenText(text.text)]).join(': ') });
}

export function createForwardComposer(engine: Engine): MessageComposer {
  return {
    kinds: [FORWARD_KIND],
    async compose(context, textIds) {
      const { recipient, loadRecords, t } = context;
      const [texts, [frozenView]] = await Promise.all([
        loadRecords('text', textIds),
        loadRecords('frozenView', [recipient.id]),
      ]);
      const heldEmergencies = (
        await loadRecords('emergency', uniq(compact(texts.map(({ emergencyId }) => emergencyId))))
      ).filter((emergency) => emergency.state !== 'closed' && findCurrentRecipient(emergency, recipient.id));
      const exposedIds = await listExposedSubjectIds(context, heldEmergencies);
      const emergencies = heldEmergencies.filter(({ subjectId }) => !exposedIds.includes(subjectId));
      const [first] = emergencies;
      if (!first || frozenView?.frozenAt) return null;

      const lines = emergencies.flatMap((emergency) => [
        formatEmergencyTitle(emergency, t),
        ...texts
          .filter(({ emergencyId }) => emergencyId === emergency.id)
          .slice(-EXCERPT_TEXT_COUNT)
          .map((text) => formatTextLine(text, emergency, context)),
      ]);
      return {
        title: formatEmergencyTitle(first, t),
        text: lines.join('\n'),
        push: {
          kind: 'text',
          refId: first.id,
          urgency: 'high',
          text: t(textMessages.lockScreen),
          count: texts.length,
        },
        ...(await getAttemptHandling(engine, context, emergencies, recipient.id)),
      };
    },
  };
}

/** Puts the subject's own words, and the code that acknowledges, in each SMS and email about their emergency. */
export async function loadEmergencyLines(
  context: MessageContext,
  emergencies: Emergency[],
): Promise<(emergency: Emergency) => EmergencyLines> {
  const { orgId, channel, recipient, connection, t } = context;
  const [settings] = emergencies.length === 0 ? [] : await context.loadRecords('channelSettings', [orgId]);
  if (!settings?.inboundSmsSecretHash) return () => ({ leading: [], trailing: [] });
  const texts = await connection.db
    .selectFrom('texts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(sql<boolean>`emergency_id = ANY(${emergencies.map(({ id }) => id)})`)
    .where('kind', 'in', ['message', 'says_ok', 'pin_refused'])
    .orderBy('at')
    .execute();

  return (emergency) => ({
    leading: texts
      .filter(
        ({ emergencyId, userId }) =>
          emergencyId === emergency.id && listSubjectUserIds(emergency).some((id) => id === userId),
      )
      .slice(-EXCERPT_TEXT_COUNT)
      .map((text) => formatTextLine(text, emergency, context)),
    // The code belongs to the latest cause, so an ACK never covers one that its sender has not heard of.
    trailing: (channel === 'sms' && awaitsAnswerFrom(emergency, recipient.id)
      ? emergency.causes.slice(-1)
      : []
    ).map(({ id }) =>
      t(messages.acknowledgeInstructions, { code: getReplyCode(settings, id, recipient.id) }),
    ),
  });
}
