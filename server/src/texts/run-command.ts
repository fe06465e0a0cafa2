import type { User } from '@safety/core/accounts/records';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { compact } from 'es-toolkit';
import type { TextCommandResult, TextedCommand } from '../channels/text-commands';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { messages } from './messages';
import { formatRefusal } from './replies';
import { toViewer } from './senders';

async function runForSender(
  engine: Engine,
  tx: Transaction,
  command: TextedCommand,
  user: User,
): Promise<TextCommandResult> {
  const t = getTranslator(user.language);
  function toRefusal(error: unknown): TextCommandResult {
    if (!(error instanceof Problem)) throw error;
    const lacksPin = !command.pin && error.errors?.some(({ path }) => path === 'pin');
    return { reply: lacksPin ? t(messages.pinNeeded) : formatRefusal(error, t), isApplied: false };
  }

  const answers: (TextCommandResult | null)[] = [];
  for (const runTextCommand of engine.features.flatMap(({ textCommands = [] }) => textCommands))
    answers.push(await runTextCommand(tx, { command, sender: toViewer(user), t }).catch(toRefusal));
  const results = compact(answers);
  return {
    reply: results.map(({ reply }) => reply).join('\n'),
    isApplied: results.some(({ isApplied }) => isApplied),
    isVital: results.some(({ isVital }) => isVital),
  };
}

/** Where colleagues share a phone, only a code can tell which of them sent the command. */
export async function runCommand(
  engine: Engine,
  tx: Transaction,
  command: TextedCommand,
  [first, ...others]: [User, ...User[]],
): Promise<{ sender: User; result: TextCommandResult }> {
  if (others.length > 0 && !command.code)
    return {
      sender: first,
      result: { reply: getTranslator(first.language)(messages.sharedNumber), isApplied: false },
    };
  for (const sender of others) {
    const result = await runForSender(engine, tx, command, sender);
    if (result.isApplied) return { sender, result };
  }
  return { sender: first, result: await runForSender(engine, tx, command, first) };
}
