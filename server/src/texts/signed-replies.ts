import { getTranslator, type Language } from '@safety/core/i18n';
import { musterCommands } from '@safety/core/musters/commands';
import { hasOpenHelpCall } from '@safety/core/musters/records';
import { sosCommands } from '@safety/core/sos/commands';
import type { TextCommandResult } from '../channels/text-commands';
import type { ReadTransaction } from '../engine/writes/transaction';
import { formatJourneyReply } from '../journeys/texts';
import { formatAnswerReply } from '../musters/texted-answers';
import { formatSosReply } from '../sos/texts';
import { formatTimerReply } from '../timers/texts';
import { formatRefusal } from './replies';
import type { SignedResult } from './signed-writes';

/** A real SOS counts also if it was refused, or has been closed since: its sender still says SOS. */
export async function isSignedSos(
  tx: ReadTransaction,
  { lastWrite, recordId }: SignedResult,
): Promise<boolean> {
  return lastWrite.command === sosCommands.raiseSos.name && !(await tx.get('sos', recordId))?.drill;
}

/** Says how the record stands now. Null for a call for help that is no longer open, which a person must read. */
export async function describeSignedResult(
  tx: ReadTransaction,
  { userId, recordType, recordId, lastWrite, problem }: SignedResult,
  language: Language,
): Promise<TextCommandResult | null> {
  const t = getTranslator(language);
  const response = recordType === 'response' ? await tx.get('response', recordId) : undefined;
  const asksForHelp = musterCommands.answerRequest.body.safeParse(lastWrite.body).data?.answer === 'help';
  if (asksForHelp && !(response && hasOpenHelpCall(response))) return null;
  if (problem) return { reply: formatRefusal(problem, t), isApplied: false };
  if (response) return { reply: await formatAnswerReply(tx, response, t), isApplied: true };

  if (recordType === 'sos') {
    const { progress } = await tx.require('sos', recordId);
    return progress && { reply: formatSosReply(progress, t), isApplied: true };
  }
  if (recordType === 'journey') {
    const journey = await tx.require('journey', recordId);
    const reply = await formatJourneyReply(tx, { userId, language }, journey);
    return { reply, isApplied: true, isVital: journey.endedAt !== null };
  }
  const timer = await tx.require('safetyTimer', recordId);
  return {
    reply: await formatTimerReply(tx, { userId, language }, timer),
    isApplied: true,
    isVital: timer.endedAt !== null,
  };
}
