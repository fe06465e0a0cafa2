import type { User } from '@safety/core/accounts/records';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { compact, partition } from 'es-toolkit';
import type { TextCommandResult, TextedCommand } from '../channels/text-commands';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { messages } from './messages';
import { formatRefusal } from './replies';
import { toViewer } from './senders';

export interface CommandOutcome extends TextCommandResult {
  isPinRefused?: boolean;
}

async function runForSender(
  engine: Engine,
  tx: Transaction,
  command: TextedCommand,
  user: User,
): Promise<CommandOutcome> {
  const t = getTranslator(user.language);
  function toRefusal(error: unknown): CommandOutcome {
    if (!(error instanceof Problem)) throw error;
    const isPinRefused = error.errors?.some(({ path }) => path === 'pin');
    const reply = isPinRefused && !command.pin ? t(messages.pinNeeded) : formatRefusal(error, t);
    return { reply, isApplied: false, isPinRefused };
  }

  const answers: (CommandOutcome | null)[] = [];
  for (const runTextCommand of engine.features.flatMap(({ textCommands = [] }) => textCommands))
    answers.push(await runTextCommand(tx, { command, sender: toViewer(user), t }).catch(toRefusal));
  const [fallbacks, others] = partition(compact(answers), ({ isFallback }) => isFallback);
  const results = others.length > 0 ? others : fallbacks;
  return {
    reply: results.map(({ reply }) => reply).join('\n'),
    isApplied: results.some(({ isApplied }) => isApplied),
    isVital: results.some(({ isVital }) => isVital),
    isPinRefused: results.some(({ isPinRefused }) => isPinRefused),
  };
}

/** Where colleagues share a phone, only a code can tell which of them sent the command. */
export async function runCommand(
  engine: Engine,
  tx: Transaction,
  command: TextedCommand,
  [first, ...others]: [User, ...User[]],
): Promise<{ sender: User; result: CommandOutcome }> {
  const t = getTranslator(first.language);
  if (!first.active) return { sender: first, result: { reply: t(messages.deactivated), isApplied: false } };
  if (others.length > 0 && !command.code)
    return { sender: first, result: { reply: t(messages.sharedNumber), isApplied: false } };
  for (const sender of others) {
    const result = await runForSender(engine, tx, command, sender);
    if (result.isApplied) return { sender, result };
  }
  return { sender: first, result: await runForSender(engine, tx, command, first) };
}
