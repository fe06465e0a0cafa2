import { randomUUID } from 'node:crypto';
import { normalizePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import { findUnsignedSosId, hasUnsignedSosCode } from '@safety/core/channels/sos-text';
import { getTranslator } from '@safety/core/i18n';
import { isDialable } from '@safety/core/texts/conversations';
import { createText, type TextMessage } from '@safety/core/texts/records';
import { splitSignedText } from '@safety/core/texts/signed-texts';
import { compact } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import type { TextCommandResult, TextedCommand } from '../channels/text-commands';
import type { Engine } from '../engine/engine';
import type { Priority, TaskAudit } from '../engine/writes/jobs';
import type { Transaction } from '../engine/writes/transaction';
import { isCallForHelp } from './calls-for-help';
import { fileCommand, fileMessage, fileSos, reportSignedPosition } from './file-text';
import { messages } from './messages';
import { parseCommand, startsWithCommandWord } from './parse-command';
import { maskOwnPins, recordOwnPins } from './pins';
import { sendReply, type Reply } from './replies';
import { runCommand, type CommandOutcome } from './run-command';
import { findSenders } from './senders';
import { describeSignedResult, isSignedSos } from './signed-replies';
import { runSignedWrites, type SignedResult } from './signed-writes';
import { addToThread, findLatestAuthorId } from './threads';

export interface InboundText {
  orgId: string;
  from: string;
  text: string;
  /** The gateway's own id, which is the same when it repeats a request. */
  gatewayId?: string;
}

/** What is known of a text before the organization's lock is taken. */
interface ParsedText extends InboundText {
  /** `text` without its signed code. */
  words: string;
  /** The signer, or else the members who have the number. */
  senders: User[];
  /** In the form in which it is stored. */
  number: string;
  verification: TextMessage['verification'];
  signed: SignedResult | null;
  command: TextedCommand | null;
  callsForHelp: boolean;
  /** Set if the source gives each text a unique one. */
  id?: string;
}

/** A timer's task is free text, so it can say SOS. */
function readCommand(words: string, callsForHelp: boolean): TextedCommand | null {
  const command = parseCommand(words);
  return command?.verb === 'start' && callsForHelp ? null : command;
}

async function parseText(engine: Engine, inbound: InboundText): Promise<ParsedText> {
  const { orgId, from } = inbound;
  const { words, code } = splitSignedText(inbound.text);
  const [owners, signed] = await Promise.all([
    findSenders(engine, orgId, from),
    code && runSignedWrites(engine, orgId, code, words),
  ]);
  const shared = {
    ...inbound,
    words,
    signed,
    number: owners[0]?.phone ?? normalizePhoneNumber(from) ?? from,
  };
  if (signed) {
    const senders = await engine.loadRecords(orgId, 'user', [signed.userId]);
    // Unless the sender changed the words, the writes say what they mean: a drill's text says SOS too.
    return {
      ...shared,
      senders,
      verification: 'signed',
      command: null,
      callsForHelp: signed.isEdited && isCallForHelp(words),
    };
  }

  const hasSosCode = hasUnsignedSosCode(words);
  const hasFalseCode =
    code !== null || (hasSosCode && !owners.some(({ id }) => findUnsignedSosId(words, id)));
  const callsForHelp = hasSosCode || isCallForHelp(words);
  // Whoever holds a lost phone can raise an alarm, but can end, answer or acknowledge none.
  const isLost = owners.some(({ isNumberLost }) => isNumberLost);
  return {
    ...shared,
    senders: owners,
    verification: hasFalseCode || isLost ? 'unverified' : 'number',
    command: isLost ? null : readCommand(words, callsForHelp),
    callsForHelp,
  };
}

function getReplyClass(result: TextCommandResult | null): Reply['replyClass'] {
  if (!result?.isApplied) return 'notice';
  return result.isVital ? 'vital' : 'result';
}

/** Whether a command also needs a person: its sender asks for help, added words, or may be answering a question. */
async function needsReader(
  tx: Transaction,
  { signed, command, number, senders }: ParsedText,
  { isApplied }: TextCommandResult,
): Promise<boolean> {
  if (signed) return signed.isEdited;
  // A deactivated member who sends commands is still in the field.
  if (senders.some(({ active }) => !active)) return true;
  // A device gets no reply, so its sender would never learn of a refusal.
  if (!isApplied && !isDialable(number)) return true;
  return !isApplied && (command?.verb === 'help' || (await findLatestAuthorId(tx, number)) !== undefined);
}

async function applyCommand(
  engine: Engine,
  tx: Transaction,
  { signed, command }: ParsedText,
  senders: [User, ...User[]],
): Promise<{ sender: User; result: CommandOutcome | null }> {
  const [sender] = senders;
  if (signed) return { sender, result: await describeSignedResult(tx, signed, sender.language) };
  return command ? runCommand(engine, tx, command, senders) : { sender, result: null };
}

const withSender = (text: TextMessage, { id, displayName }: User): TextMessage => ({
  ...text,
  userId: id,
  userName: displayName,
});

function getCommandKind({ command }: ParsedText, { isPinRefused }: CommandOutcome): TextMessage['kind'] {
  if (isPinRefused) return 'pin_refused';
  return command?.verb === 'ok' || command?.verb === 'end' ? 'says_ok' : 'command';
}

/** Stores a text that is no SOS, and returns the lines of its reply. */
async function fileText(
  engine: Engine,
  tx: Transaction,
  parsed: ParsedText,
  text: TextMessage,
  { sender, result }: { sender: User; result: CommandOutcome | null },
): Promise<string[]> {
  if (!result) {
    const isInexact = !parsed.signed && startsWithCommandWord(parsed.words);
    const reply = await fileMessage(engine, tx, sender, text);
    return compact([isInexact && getTranslator(sender.language)(messages.inexactCommand), reply]);
  }
  if (await needsReader(tx, parsed, result)) {
    const kind = result.isPinRefused ? 'pin_refused' : 'message';
    return [result.reply, await fileMessage(engine, tx, sender, { ...text, kind })];
  }
  await fileCommand(tx, sender, { ...text, kind: getCommandKind(parsed, result) });
  // On a shared phone, the reply says whose code it was.
  return compact([result.isApplied && parsed.senders.length > 1 && sender.displayName, result.reply]);
}

async function handleMemberText(
  engine: Engine,
  tx: Transaction,
  parsed: ParsedText,
  text: TextMessage,
  senders: [User, ...User[]],
): Promise<void> {
  const { words, signed, command, callsForHelp } = parsed;
  const { sender, result } = await applyCommand(engine, tx, parsed, senders);
  const appliedCommand = result?.isApplied ? command : null;
  if (!appliedCommand?.pin || appliedCommand.verb === 'ack') await recordOwnPins(tx, words, senders);

  if ((callsForHelp && !appliedCommand) || (signed && (await isSignedSos(tx, signed)))) {
    const kind = signed && !signed.isEdited ? 'command' : 'message';
    for (const [index, user] of senders.entries()) {
      const id = index === 0 ? text.id : randomUUID();
      await sendReply(
        tx,
        id,
        await fileSos(tx, user, withSender({ ...text, id, kind }, user), signed?.lastWrite),
      );
    }
    return;
  }

  if (signed) await reportSignedPosition(tx, sender.id, text, signed.lastWrite);
  const lines = await fileText(engine, tx, parsed, withSender(text, sender), { sender, result });
  await sendReply(tx, text.id, { text: lines.join('\n'), replyClass: getReplyClass(result) });
}

async function handleText(engine: Engine, tx: Transaction, parsed: ParsedText): Promise<void> {
  const { orgId, gatewayId, number, words, senders, verification, callsForHelp } = parsed;
  const maskedWords = await maskOwnPins(tx, words, senders);
  // A call for help is never taken for a repeat, since a gateway's ids need not be unique.
  const isRepeatable = gatewayId !== undefined && !callsForHelp && !parsed.signed;
  const id =
    parsed.id ??
    (isRepeatable
      ? createUuidV5(JSON.stringify([number, gatewayId, maskedWords]), createUuidV5.URL)
      : randomUUID());
  if (await tx.get('text', id)) return;

  const text = createText({
    id,
    orgId,
    number,
    userId: null,
    userName: null,
    kind: 'message',
    text: maskedWords,
    at: tx.timestamp,
    verification,
  });
  const [sender, ...otherSenders] = senders;
  if (!sender) {
    await addToThread(tx, text, { isCallForHelp: callsForHelp });
    return;
  }
  // A task is stored with its timer, so it comes from the masked words.
  const command = parsed.command?.verb === 'start' ? parseCommand(maskedWords) : parsed.command;
  await handleMemberText(engine, tx, { ...parsed, command }, text, [sender, ...otherSenders]);
}

/** Spam waits behind every member's text. */
function getPriority({ senders, callsForHelp }: ParsedText): Priority {
  if (senders.length === 0) return 'routine';
  return callsForHelp ? 'sos' : 'safety';
}

/** A signed write has a receipt of its own. */
function getAudit({ senders: [sender], command, callsForHelp }: ParsedText): TaskAudit | undefined {
  if (!sender || (!command && !callsForHelp)) return undefined;
  return {
    userId: sender.id,
    command: command ? 'sms.sendCommand' : 'sms.raiseSos',
    recordType: 'user',
    recordId: sender.id,
  };
}

function applyText(engine: Engine, parsed: ParsedText): Promise<void> {
  return engine.writer.runTask(parsed.orgId, getPriority(parsed), {
    audit: getAudit(parsed),
    run: (tx) => handleText(engine, tx, parsed),
  });
}

/** Resolves once the text is stored, with its alerts and its reply. */
export async function receiveText(engine: Engine, inbound: InboundText): Promise<void> {
  await applyText(engine, await parseText(engine, inbound));
}

interface DeviceText extends Pick<ParsedText, 'from' | 'text' | 'callsForHelp'> {
  id: string;
  /** It is then no command, since an OK says only that its sender was safe when they wrote it. */
  isDelayed: boolean;
}

/** Like `receiveText`, for a message from a device that is registered to `owner`. `from` must not be dialable. */
export function receiveDeviceText(
  engine: Engine,
  owner: User,
  { isDelayed, ...fields }: DeviceText,
): Promise<void> {
  const { from, text, callsForHelp } = fields;
  return applyText(engine, {
    ...fields,
    orgId: owner.orgId,
    words: text,
    senders: [owner],
    number: from,
    verification: 'number',
    signed: null,
    command: isDelayed ? null : readCommand(text, callsForHelp),
  });
}
