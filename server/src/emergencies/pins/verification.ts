import { hash } from 'node:crypto';
import type { Cause } from '@safety/core/emergencies/causes';
import type { PinProof } from '@safety/core/emergencies/pins/commands';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { createFieldProblem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { decrypt } from 'eciesjs';
import { attempt, sortBy, windowed } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { CommandInput } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';
import { refreshSockets } from '../duress';
import { openCauses } from '../open-causes';
import { reportPhoneState, toPhoneState } from '../positions';

export const WRONG_PINS_PER_ALARM = 5;
/** Enough to place an entry that arrives out of order, from another lane or device. */
const MAX_RECENT_ENTRIES = 3 * WRONG_PINS_PER_ALARM;

type PinSecret = NonNullable<PinSet['secret']>;

export interface PinEntry extends Pick<PinProof, 'position'> {
  /** Undefined if the command carries no PIN; null if its sealed PIN is not valid for this user and record. */
  pin?: string | null;
}

/** When, and on which record, a PIN was entered. */
type PinOccasion = { at: string } & Partial<Pick<Cause, 'refId' | 'task'>>;

/** A fast hash, because no work factor protects 10,000 candidates. It never leaves the server. */
export function hashPin(publicKey: string, pin: string): string {
  return hash('sha256', publicKey + pin);
}

/** A command's `prepare` step: decryption is too slow to run under the organization's lock. */
export async function readPinEntry(
  engine: Engine,
  {
    viewer: { orgId, userId },
    params,
    body: { pin, sealedPin, position },
  }: CommandInput<{ id: string }, PinProof>,
): Promise<PinEntry> {
  if (sealedPin === undefined) return { pin, position };
  const [pinSet] = await engine.loadRecords(orgId, 'pinSet', [userId]);
  const privateKey = pinSet?.secret?.privateKey;
  if (!privateKey) return { pin: null };
  const [, text] = attempt(() => Buffer.from(decrypt(privateKey, Buffer.from(sealedPin, 'hex'))).toString());
  return { pin: text?.startsWith(params.id) ? text.slice(params.id.length) : null, position };
}

function hasTooManyWrongInRow(entries: PinSecret['recentEntries']): boolean {
  return windowed(entries, WRONG_PINS_PER_ALARM).some((run) => run.every(({ isRight }) => !isRight));
}

/**
 * Counts the entry and raises any alarm that it calls for, even if the command is then refused.
 * Resolves to true for the safe PIN and the duress PIN alike, so no caller can treat them differently.
 */
export async function recordPinEntry(
  tx: Transaction,
  viewer: Viewer,
  { pin, position }: PinEntry,
  { at, refId = viewer.userId, task }: PinOccasion,
): Promise<boolean> {
  const pinSet = await tx.get('pinSet', viewer.userId);
  if (!pinSet?.secret || !pin) return false;
  const { secret, publicKey } = pinSet;
  const verifier = hashPin(publicKey, pin);
  const isRight = verifier === secret.safeVerifier || verifier === secret.duressVerifier;
  const entries = sortBy([...secret.recentEntries, { at, isRight }], ['at']);
  const isGuessing = hasTooManyWrongInRow(entries);
  tx.update('pinSet', {
    ...pinSet,
    secret: { ...secret, recentEntries: isGuessing ? [] : entries.slice(-MAX_RECENT_ENTRIES) },
  });

  const phoneState = position && toPhoneState(position, at);
  const cause = { refId, task, subjectId: viewer.userId, openedAt: at, phoneState };
  // Duress needs both of these, and the subject's phone can observe them.
  if (phoneState) await reportPhoneState(tx, viewer.userId, phoneState);
  refreshSockets(tx, { id: viewer.userId, role: viewer.role });
  if (verifier === secret.duressVerifier) await openCauses(tx, [{ kind: 'duress', ...cause }]);
  if (isGuessing) await openCauses(tx, [{ kind: 'wrong_pins', ...cause }]);
  tx.keepWritesOnRefusal();
  return isRight;
}

/** Refuses a wrong or missing PIN. It may change the viewer's emergency, so read that afterwards. */
export async function requirePin(
  tx: Transaction,
  viewer: Viewer,
  entry: PinEntry,
  occasion: PinOccasion,
): Promise<void> {
  if (entry.pin === undefined) {
    if (await tx.get('pinSet', viewer.userId)) throw createFieldProblem('pin', emergencyRefusals.pinMissing);
    return;
  }
  // A PIN from a set that has since been removed may have been the duress PIN, so it is refused too.
  if (!(await recordPinEntry(tx, viewer, entry, occasion))) throw createFieldProblem('pin', emergencyRefusals.pinWrong);
}
