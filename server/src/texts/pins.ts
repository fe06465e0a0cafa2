import type { User } from '@safety/core/accounts/records';
import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { uniq } from 'es-toolkit';
import { isPinOf, recordPinEntry } from '../emergencies/pins/verification';
import type { Secrets } from '../engine/secrets/secrets';
import type { Transaction } from '../engine/writes/transaction';
import { foldDigits } from './folding';
import { parseCommand } from './parse-command';
import { toViewer } from './senders';

const MASK = '*'.repeat(PIN_LENGTH);
/** Not part of a longer number, or of a coordinate. */
const PIN_SOURCE = String.raw`(?<!\p{Nd}\.?)\p{Nd}{${PIN_LENGTH}}(?!\.?\p{Nd})`;
const PIN_PATTERN = new RegExp(PIN_SOURCE, 'gu');
/** Also as people read one out, like "48 21" or "4-8-2-1". */
const SPACED_PIN_PATTERN = new RegExp(
  String.raw`(?<!\p{Nd}\.?)\p{Nd}(?:[ -]?\p{Nd}){${PIN_LENGTH - 1}}(?!\.?\p{Nd})`,
  'gu',
);
/** A digit short or over. Only at the end, so that "OK 300 m from the gate" stays. */
const MISTYPED_PIN_SOURCE = String.raw`\p{Nd}{${PIN_LENGTH - 1},${PIN_LENGTH + 1}}$`;
/** Where a PIN is expected. A mistyped one is masked too, since it is one digit from the real one. */
const EXPECTED_PIN_PATTERN = new RegExp(
  String.raw`(?<=\b(?:ok|okay|end|fin|arrived|pin)[\s\p{P}]{0,3})(?:${PIN_SOURCE}|${MISTYPED_PIN_SOURCE})|^${PIN_SOURCE}$`,
  'giu',
);
/** The sender can read what was masked, so one text must not test many guesses. */
const MAX_CHECKED_NUMBERS = 3;

const readDigits = (number: string): string => foldDigits(number).replace(/\D/g, '');

/** Unbroken numbers come first, so that a phone number written in pairs does not use up the checks. */
export function listPinCandidates(text: string): string[] {
  const commandPin = parseCommand(text)?.pin;
  if (commandPin) return [commandPin];
  const numbers = [PIN_PATTERN, SPACED_PIN_PATTERN].flatMap((pattern) => text.match(pattern) ?? []);
  return uniq(numbers.map(readDigits)).slice(0, MAX_CHECKED_NUMBERS);
}

/** The numbers in `text` that are the safe PIN or the duress PIN of `pinSet`. */
function listOwnPins(secrets: Secrets, text: string, pinSet: PinSet | undefined): string[] {
  return pinSet ? listPinCandidates(text).filter((pin) => isPinOf(secrets, pinSet, pin)) : [];
}

/** Other numbers stay, because "room 1204" may be what saves the sender. */
export function maskPins(text: string, ownPins: string[]): string {
  if (parseCommand(text)?.pin) return text.replace(/\p{Nd}/gu, '*');
  return text
    .replace(EXPECTED_PIN_PATTERN, MASK)
    .replace(SPACED_PIN_PATTERN, (number) => (ownPins.includes(readDigits(number)) ? MASK : number));
}

/** The duress PIN raises its alarm wherever it is entered. */
export async function recordOwnPins(tx: Transaction, words: string, senders: User[]): Promise<void> {
  for (const sender of senders) {
    for (const pin of listOwnPins(tx.secrets, words, await tx.get('pinSet', sender.id)))
      await recordPinEntry(tx, toViewer(sender), { pin }, { at: tx.timestamp });
  }
}

export async function maskOwnPins(tx: Transaction, words: string, senders: User[]): Promise<string> {
  const pinSets = await tx.getMany(
    'pinSet',
    senders.map(({ id }) => id),
  );
  return maskPins(
    words,
    pinSets.flatMap((pinSet) => listOwnPins(tx.secrets, words, pinSet)),
  );
}
