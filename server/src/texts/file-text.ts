import type { User } from '@safety/core/accounts/records';
import { findUnsignedSosId } from '@safety/core/channels/sos-text';
import { isHiddenKind, listOpenCauses } from '@safety/core/emergencies/causes';
import { positionReportSchema, type PositionReport } from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { getTranslator } from '@safety/core/i18n';
import { findPosition } from '@safety/core/texts/positions';
import type { TextMessage } from '@safety/core/texts/records';
import type { TextedWrite } from '@safety/core/texts/signed-texts';
import { findTravellersEmergencies } from '../emergencies/fellow-travellers';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { reportPhoneState, toPhoneState } from '../emergencies/positions';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { formatSosReply, raiseTextedSos } from '../sos/texts';
import { forwardText, getEmergencyFields } from './emergency-texts';
import { foldDigits } from './folding';
import { messages } from './messages';
import type { Reply } from './replies';
import { addTextedNote } from './responders';
import { toViewer } from './senders';
import { addToThread } from './threads';

async function findOwnEmergency(tx: ReadTransaction, userId: string): Promise<Emergency | undefined> {
  return (await findOpenEmergencies(tx, [userId])).find(({ drill }) => !drill);
}

async function findJourneyEmergency(tx: ReadTransaction, userId: string): Promise<Emergency | undefined> {
  return (await findTravellersEmergencies(tx, [userId])).find(({ subjectType }) => subjectType === 'journey');
}

const readPosition = ({ text }: TextMessage): PositionReport => findPosition(foldDigits(text)) ?? {};

export async function addToEmergency(
  tx: Transaction,
  text: TextMessage,
  emergency: Emergency,
): Promise<void> {
  await forwardText(tx, tx.insert('text', { ...text, ...getEmergencyFields(emergency) }));
  // `reportSignedPosition` takes a prefilled text's position, with its true age.
  if (listSubjectUserIds(emergency).some((id) => id === text.userId) && text.verification !== 'signed')
    await reportPhoneState(tx, emergency.subjectId, toPhoneState(readPosition(text), text.at));
}

/** A position in the words of a signed text that has no `locatedAt` was typed by its sender, just now. */
export async function reportSignedPosition(
  tx: Transaction,
  userId: string,
  text: TextMessage,
  { locatedAt = text.at }: TextedWrite,
): Promise<void> {
  if (!(await findOwnEmergency(tx, userId))) return;
  await reportPhoneState(
    tx,
    userId,
    toPhoneState(readPosition(text), locatedAt < text.at ? locatedAt : text.at),
  );
}

/** Unlike the position in the words, it has its true age. */
function readSignedPosition({ body, issuedAt }: TextedWrite, now: number): PositionReport {
  return { ...positionReportSchema.parse(body), fixAgeMs: Math.max(0, now - Date.parse(issuedAt)) };
}

export async function fileSos(
  tx: Transaction,
  sender: User,
  text: TextMessage,
  signedWrite?: TextedWrite,
): Promise<Reply> {
  const position = signedWrite ? readSignedPosition(signedWrite, tx.now) : readPosition(text);
  const { progress, isNew } = await raiseTextedSos(
    tx,
    sender.id,
    position,
    findUnsignedSosId(text.text, sender.id),
  );
  const stored = tx.insert('text', {
    ...text,
    ...getEmergencyFields(await tx.require('emergency', progress.emergencyId)),
  });
  // The messages about a new SOS carry the words already.
  if (!isNew) await forwardText(tx, stored);
  return {
    text: formatSosReply(progress, getTranslator(sender.language)),
    replyClass: isNew ? 'vital' : 'result',
  };
}

/** A command concerns nobody else, unless its sender or their journey has an open emergency. */
export async function fileCommand(tx: Transaction, sender: User, text: TextMessage): Promise<void> {
  const emergency = await findOwnEmergency(tx, sender.id);
  if (emergency) {
    const kind = text.kind === 'says_ok' && isHiddenKind(emergency.kind) ? 'command' : text.kind;
    return addToEmergency(tx, { ...text, kind }, emergency);
  }
  const journeyEmergency =
    text.verification === 'signed' ? undefined : await findJourneyEmergency(tx, sender.id);
  if (journeyEmergency) {
    // A typed report leaves the alarm open, so staff get its words. One traveller's OK does not speak for all.
    const kind = text.kind === 'pin_refused' ? text.kind : 'message';
    return addToEmergency(tx, { ...text, kind }, journeyEmergency);
  }
  tx.insert('text', { ...text, kind: 'command' });
}

/** Puts words before a person, and returns the reply. Under a hidden cause it is the one that they would get without it. */
export async function fileMessage(
  engine: Engine,
  tx: Transaction,
  sender: User,
  text: TextMessage,
): Promise<string> {
  const t = getTranslator(sender.language);
  const ownEmergency = await findOwnEmergency(tx, sender.id);
  if (ownEmergency && listOpenCauses(ownEmergency).some(({ kind }) => !isHiddenKind(kind))) {
    await addToEmergency(tx, text, ownEmergency);
    return t(messages.addedToAlarm);
  }

  const notedEmergency =
    sender.phoneLostAt || sender.isNumberLost
      ? undefined
      : await addTextedNote(engine, tx, toViewer(sender), text.text);
  const emergency = ownEmergency ?? notedEmergency ?? (await findJourneyEmergency(tx, sender.id));
  if (emergency) {
    await addToEmergency(tx, text, emergency);
    return notedEmergency
      ? t(messages.addedAsNote, { name: notedEmergency.subjectName })
      : t(messages.passedOn);
  }

  const { recipientIds } = await addToThread(tx, text);
  return t(recipientIds.length > 0 ? messages.passedOn : messages.nobodyAlerted);
}
