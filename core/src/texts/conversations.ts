import { orderBy, sortBy } from 'es-toolkit';
import { isUnderDuress, type Emergency } from '../emergencies/records';
import { listSubjectUserIds } from '../emergencies/subjects';
import { phoneNumberSchema } from '../fields';
import type { Translate } from '../i18n';
import type { Tone } from '../palette';
import { textMessages } from './messages';
import type { TextMessage, TextThread } from './records';

const DELIVERY_TONES = { queued: 'caution', sent: 'neutral', failed: 'danger' } as const;

/** To and from the subject, its travellers or its shared tracker, oldest first. What a responder texts is a note on the timeline instead. */
export function listEmergencyTexts(texts: readonly TextMessage[], emergency: Emergency): TextMessage[] {
  const userIds = listSubjectUserIds(emergency);
  return sortBy(
    texts.filter(
      ({ emergencyId, userId, kind }) =>
        emergencyId === emergency.id && (kind === 'outgoing' || userId === null || userIds.includes(userId)),
    ),
    ['at'],
  );
}

/** False for a sender that is only a name, such as a bank's. */
export function isDialable(number: string): boolean {
  return phoneNumberSchema.safeParse(number).success;
}

/** Who gets a text from staff: the subject, or the traveller whose phone was last in `listEmergencyTexts`. */
export function findAddresseeId(
  { subjectId, subjectType }: Emergency,
  texts: readonly TextMessage[],
): string | null {
  if (subjectType === 'user') return subjectId;
  return texts.filter(({ number }) => isDialable(number)).at(-1)?.userId ?? null;
}

/** A subject without a stored number can still be answered on the phone from which they texted, unless it is lost. */
export function canTextSubject(emergency: Emergency, texts: readonly TextMessage[]): boolean {
  return (
    emergency.state !== 'closed' &&
    !isUnderDuress(emergency) &&
    (emergency.subjectPhone !== null ||
      (!emergency.isSubjectPhoneLost && texts.some(({ number }) => isDialable(number))))
  );
}

/** With the sender's earlier threads, which may hold the question that this one answers. Oldest first. */
export function listThreadTexts(
  texts: readonly TextMessage[],
  { id, number, lastTextAt }: TextThread,
): TextMessage[] {
  const isEarlier = (text: TextMessage): boolean =>
    text.threadId !== null && text.number === number && text.at <= lastTextAt;
  return sortBy(
    texts.filter((text) => text.threadId === id || isEarlier(text)),
    ['at'],
  );
}

/** The unread threads that alert, or call for help. Calls for help come first, and then the oldest. */
export function listPressingThreads(threads: readonly TextThread[]): TextThread[] {
  return orderBy(
    threads.filter(
      ({ readAt, ladderStartedAt, isCallForHelp }) => !readAt && (ladderStartedAt ?? isCallForHelp),
    ),
    [({ isCallForHelp }) => Number(isCallForHelp), 'openedAt'],
    ['desc', 'asc'],
  );
}

export function formatThreadTitle({ userName, number, isCallForHelp }: TextThread, t: Translate): string {
  return t(isCallForHelp ? textMessages.callForHelpTitle : textMessages.title, {
    sender: userName ?? number,
  });
}

/** What a reader must know about a text besides its words. */
export function describeTextStatus(
  { kind, verification, deliveryState }: TextMessage,
  t: Translate,
): { label: string; tone: Tone } | null {
  if (deliveryState) return { label: t(textMessages[deliveryState]), tone: DELIVERY_TONES[deliveryState] };
  if (verification === 'unverified') return { label: t(textMessages.unverified), tone: 'caution' };
  if (kind === 'pin_refused') return { label: t(textMessages.pinRefused), tone: 'danger' };
  if (kind === 'says_ok') return { label: t(textMessages.saysOk), tone: 'caution' };
  return verification === 'signed' ? { label: t(textMessages.signed), tone: 'neutral' } : null;
}
