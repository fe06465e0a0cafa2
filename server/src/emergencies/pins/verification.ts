import { hash } from 'node:crypto';
import type { Cause, EmergencyKind } from '@safety/core/emergencies/causes';
import type { PinProof } from '@safety/core/emergencies/pins/commands';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { createFieldProblem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { decrypt } from 'eciesjs';
import { attempt, sortBy, windowed } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { Secrets } from '../../engine/secrets/secrets';
import type { CommandInput } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';
import { refreshSockets } from '../duress';
import { openCauses } from '../open-causes';
import { reportPhoneState, toPhoneState } from '../positions';
import { isUnreadable, openPinKeys, type PinKeys } from './pin-keys';

const WRONG_PINS_PER_ALARM = 5;
/** Enough to place an entry that arrives out of order, from another lane or device. */
const MAX_RECENT_ENTRIES = 3 * WRONG_PINS_PER_ALARM;

type PinSecret = NonNullable<PinSet['secret']>;

export interface PinEntry extends Pick<PinProof, 'position'> {
  /** Undefined if the command carries no PIN; null if its sealed PIN is not valid for this user and record. */
  pin?: string | null;
  /** The same for one entry that arrives twice, by two routes. */
  entryId?: string;
  /** It was sealed for PINs that have since been changed or removed. */
  isRetired?: boolean;
}

/** When, and on which record, a PIN was entered. */
type PinOccasion = { at: string } & Partial<Pick<Cause, 'refId' | 'task'>>;

/** A fast hash, because no work factor protects 10,000 candidates. It never leaves the server. */
export function hashPin(publicKey: string, pin: string): string {
  return hash('sha256', publicKey + pin);
}

/** True for the safe PIN and the duress PIN alike. It counts no wrong entry, so no answer may reveal its result. */
export function isPinOf(secrets: Secrets, { id, publicKey, secret }: PinSet, pin: string): boolean {
  const keys = openPinKeys(secrets, id, secret?.sealedKeys);
  return keys !== null && [keys.safeVerifier, keys.duressVerifier].includes(hashPin(publicKey, pin));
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
  const entry = { position, entryId: sealedPin };
  const [pinSet] = await engine.loadRecords(orgId, 'pinSet', [userId]);
  const currentKeys = openPinKeys(engine.secrets, userId, pinSet?.secret?.sealedKeys);
  const currentPin = unsealPin(currentKeys, params.id, sealedPin);
  if (currentPin) return { ...entry, pin: currentPin };
  const [retired] = await engine.loadRecords(orgId, 'retiredPinSet', [userId]);
  const retiredKeys = openPinKeys(engine.secrets, userId, retired?.sealedKeys);
  return { ...entry, pin: unsealPin(retiredKeys, params.id, sealedPin), isRetired: true };
}

function unsealPin(keys: PinKeys | null, recordId: string, sealedPin: string): string | null {
  if (!keys) return null;
  const [, text] = attempt(() =>
    Buffer.from(decrypt(keys.privateKey, Buffer.from(sealedPin, 'hex'))).toString(),
  );
  return text?.startsWith(recordId) ? text.slice(recordId.length) : null;
}

function hasTooManyWrongInRow(entries: PinSecret['recentEntries']): boolean {
  return windowed(entries, WRONG_PINS_PER_ALARM).some((run) => run.every(({ isRight }) => !isRight));
}

/** Counts the entry toward the run of wrong PINs, unless it has been counted before. */
async function judgePinEntry(
  tx: Transaction,
  userId: string,
  { pin, entryId, isRetired }: PinEntry & { pin: string },
  at: string,
): Promise<{ isRight: boolean; alarmKind?: EmergencyKind }> {
  if (isRetired) {
    const retired = await tx.get('retiredPinSet', userId);
    const retiredKeys = openPinKeys(tx.secrets, userId, retired?.sealedKeys);
    const isDuress = retired !== undefined && hashPin(retired.publicKey, pin) === retiredKeys?.duressVerifier;
    return { isRight: false, alarmKind: isDuress ? 'duress' : undefined };
  }
  const pinSet = await tx.get('pinSet', userId);
  const keys = openPinKeys(tx.secrets, userId, pinSet?.secret?.sealedKeys);
  if (!pinSet?.secret || !keys) return { isRight: false };
  const { secret, publicKey } = pinSet;
  const verifier = hashPin(publicKey, pin);
  const isRight = verifier === keys.safeVerifier || verifier === keys.duressVerifier;
  // It is stored unsealed, so the private key keeps a search over all PINs from matching it.
  const key = entryId && hash('sha256', keys.privateKey + entryId + verifier);
  if (key && secret.recentEntries.some((entry) => entry.key === key)) return { isRight };

  const entries = sortBy([...secret.recentEntries, { at, isRight, key }], ['at']);
  const isGuessing = hasTooManyWrongInRow(entries);
  const recentEntries = isGuessing ? [] : entries.slice(-MAX_RECENT_ENTRIES);
  tx.update('pinSet', { ...pinSet, secret: { ...secret, recentEntries } });
  if (verifier === keys.duressVerifier) return { isRight, alarmKind: 'duress' };
  return { isRight, alarmKind: isGuessing ? 'wrong_pins' : undefined };
}

/**
 * Counts the entry and raises any alarm that it calls for, even if the command is then refused.
 * Resolves to true for the safe PIN and the duress PIN alike, so no caller can treat them differently.
 */
export async function recordPinEntry(
  tx: Transaction,
  viewer: Viewer,
  entry: PinEntry,
  { at, refId = viewer.userId, task }: PinOccasion,
): Promise<boolean> {
  const { pin, position } = entry;
  if (!pin) return false;
  const { isRight, alarmKind } = await judgePinEntry(tx, viewer.userId, { ...entry, pin }, at);
  const phoneState = position && toPhoneState(position, at);
  const cause = { refId, task, subjectId: viewer.userId, openedAt: at, phoneState };
  // Duress needs both of these, and the subject's phone can observe them.
  if (phoneState) await reportPhoneState(tx, viewer.userId, phoneState);
  refreshSockets(tx, { id: viewer.userId, role: viewer.role });
  if (alarmKind) await openCauses(tx, [{ kind: alarmKind, ...cause }]);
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

  if (await recordPinEntry(tx, viewer, entry, occasion)) return;
  const isUncheckable = isUnreadable(tx.secrets, await tx.get('pinSet', viewer.userId));
  throw createFieldProblem(
    'pin',
    isUncheckable ? emergencyRefusals.pinUncheckable : emergencyRefusals.pinWrong,
  );
}
