import { channelAlertMessages } from '@safety/core/channels/alert-messages';
import { isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import { emergencyAlertMessages } from '@safety/core/emergencies/alert-messages';
import { findCurrentRecipient, type Emergency } from '@safety/core/emergencies/records';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { getTranslator, type Language, type Translate } from '@safety/core/i18n';
import { compact } from 'es-toolkit';
import type { ComposeContext } from '../channels/message-composer';
import { acknowledgeEmergency } from '../emergencies/handling';
import type { Transaction } from '../engine/writes/transaction';
import { listAwaitingEmergencies, readCallableNumber } from './awaiting-emergencies';
import { messages } from './messages';
import type { VoiceCall } from './tables';
import type { Speech } from './twilio-protocol';

/** The key acknowledges only what was read out, and nobody takes in more than this by ear. */
export const MAX_ANNOUNCED_COUNT = 5;

/** Who and what, and nothing else: voicemail hears it too, and a task or note can say where someone is. */
function formatSpokenTitle(emergency: Emergency, recipientId: string, t: Translate): string {
  const recipients = compact([findCurrentRecipient(emergency, recipientId)]);
  return formatEmergencyTitle({ ...emergency, recipients }, t);
}

/** Says why someone is called about an emergency that is already acknowledged. */
function formatQuestion(emergency: Emergency, recipientId: string, t: Translate): string | null {
  if (!emergency.acknowledgement) return null;
  const { handoverTitle, reminderTitle } = emergencyAlertMessages;
  return t(isOfferedTo(emergency, recipientId) ? handoverTitle : reminderTitle, {
    personName: emergency.subjectName,
  });
}

export function speakTest(language: Language, hasPressedKey: boolean): Speech {
  const t = getTranslator(language);
  return hasPressedKey
    ? { language, sentences: [t(messages.testPassed)] }
    : { language, sentences: [t(channelAlertMessages.test), t(messages.pressToTest)], awaitsKey: true };
}

/** Reads out what awaits the recipient at the moment that they answer. */
export async function announceEmergencies(
  context: ComposeContext,
  { id, recipientId }: VoiceCall,
  language: Language,
): Promise<Speech> {
  const t = getTranslator(language);
  const awaitingIds = (await listAwaitingEmergencies(context, recipientId)).map((emergency) => emergency.id);
  const emergencies = await context.loadRecords('emergency', awaitingIds.slice(0, MAX_ANNOUNCED_COUNT));
  const announced = emergencies.map((emergency) => ({
    id: emergency.id,
    causeCount: emergency.causes.length,
  }));
  await context.connection.db
    .updateTable('voiceCalls')
    .set({ announced: JSON.stringify(announced), isRejected: false })
    .where('id', '=', id)
    .execute();
  if (emergencies.length === 0)
    return { language, sentences: [t(messages.greeting), t(messages.nothingWaiting)] };
  const otherCount = awaitingIds.length - emergencies.length;
  const sentences = compact([
    t(messages.greeting),
    ...emergencies.flatMap((emergency) => [
      formatSpokenTitle(emergency, recipientId, t),
      formatQuestion(emergency, recipientId, t),
    ]),
    otherCount > 0 && t(messages.moreEmergencies, { count: otherCount }),
    t(messages.pressToAcknowledge),
  ]);
  return { language, sentences, awaitsKey: true };
}

/** False if the key has counted before, so that a repeated request acknowledges nothing again. */
async function markAcknowledged(tx: Transaction, callId: string): Promise<boolean> {
  const { numUpdatedRows } = await tx.writeSql(({ db }) =>
    db
      .updateTable('voiceCalls')
      .set({ isAcknowledged: true })
      .where('id', '=', callId)
      .where('isAcknowledged', '=', false)
      .executeTakeFirstOrThrow(),
  );
  return numUpdatedRows > 0;
}

/** Acknowledges what was read out. Someone else may have been first, so the answer says who holds each now. */
export async function acknowledgeAnnounced(
  tx: Transaction,
  { id: callId, recipientId, announced }: VoiceCall,
  language: Language,
): Promise<Speech> {
  const t = getTranslator(language);
  const isFirstKey = await markAcknowledged(tx, callId);
  const number = await readCallableNumber({ loadRecords: (type, ids) => tx.getMany(type, ids) }, recipientId);
  const sentences: string[] = [];
  for (const { id, causeCount } of number ? announced : []) {
    const emergency = await tx.require('emergency', id);
    const recipient = findCurrentRecipient(emergency, recipientId);
    if (!recipient) continue;
    const by = { userId: recipientId, name: recipient.name };
    if (isFirstKey) await acknowledgeEmergency(tx, emergency, { by, at: tx.timestamp, causeCount });
    // Under duress the key changes only the recipient's own copy, and must seem to work.
    const frozenCopy = (await tx.get('frozenView', recipientId))?.records[id] as Emergency | undefined;
    const shown = frozenCopy ?? (await tx.require('emergency', id));
    sentences.push(formatSpokenTitle(emergency, recipientId, t), formatEmergencyStatus(shown, t));
  }
  const closingSentence = t(sentences.length > 0 ? messages.detailsInApp : messages.nothingWaiting);
  return { language, sentences: [...sentences, closingSentence] };
}
