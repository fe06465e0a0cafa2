import type { PinProof } from '@safety/core/emergencies/pins/commands';
import { hashPin, isKnownPin } from '@safety/core/emergencies/pins/cryptography';
import { Problem } from '@safety/core/problem';
import { decrypt } from 'eciesjs';
import { attempt } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { CommandInput } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';

/** Undefined if the command carries no PIN; null if its sealed PIN is not valid for this user and record. */
export type EnteredPin = string | null | undefined;

/** A command's `prepare` step: decryption is too slow to run under the organization's lock. */
export async function readEnteredPin(
  engine: Engine,
  { viewer: { orgId, userId }, params, body: { pin, sealedPin } }: CommandInput<{ id: string }, PinProof>,
): Promise<EnteredPin> {
  if (sealedPin === undefined) return pin;
  const [pinSet] = await engine.loadRecords(orgId, 'pinSet', [userId]);
  const privateKey = pinSet?.secret?.privateKey;
  if (!privateKey) return null;
  const [, text] = attempt(() => Buffer.from(decrypt(privateKey, Buffer.from(sealedPin, 'hex'))).toString());
  return text?.startsWith(params.id) ? text.slice(params.id.length) : null;
}

/** Refuses a wrong or missing PIN, so it must run before the command's first write. */
export async function verifyPin(
  tx: Transaction,
  userId: string,
  pin: EnteredPin,
): Promise<{ isDuress: boolean }> {
  const pinSet = await tx.get('pinSet', userId);
  if (pin === undefined) {
    if (pinSet) throw new Problem('invalid', 'Enter your PIN to do this.');
    return { isDuress: false };
  }
  // A PIN from a set that has since been removed may have been the duress PIN, so it is refused too.
  if (!pinSet || pin === null || !isKnownPin(pinSet, pin))
    throw new Problem('invalid', 'That PIN is not right.');
  return { isDuress: hashPin(pinSet.publicKey, pin) === pinSet.secret?.duressVerifier };
}
