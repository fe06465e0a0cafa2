import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { hashPin } from '@safety/core/emergencies/pins/cryptography';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { PrivateKey } from 'eciesjs';
import { handleCommand } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';
import { toPerson } from '../timeline';
import { raiseDuress } from './duress';
import { verifyPin } from './verification';

function createPinSet(viewer: Viewer, pins: { safePin: string; duressPin: string }): PinSet {
  const privateKey = new PrivateKey();
  const publicKey = privateKey.publicKey.toHex();
  const duressVerifier = hashPin(publicKey, pins.duressPin);
  return {
    id: viewer.userId,
    orgId: viewer.orgId,
    publicKey,
    verifiers: [hashPin(publicKey, pins.safePin), duressVerifier].sort(),
    secret: { privateKey: privateKey.toHex(), duressVerifier },
  };
}

export async function removePins(tx: Transaction, userId: string): Promise<void> {
  const pinSet = await tx.get('pinSet', userId);
  if (pinSet) tx.remove('pinSet', pinSet);
}

export const setPins = handleCommand(pinCommands.setPins, {
  prepare: ({ viewer, body }) => Promise.resolve(body.newPins && createPinSet(viewer, body.newPins)),
  async run(tx, { viewer, body, prepared: pinSet, issuedAt }) {
    const { isDuress } = await verifyPin(tx, viewer.userId, body.pin);
    if (isDuress) await raiseDuress(tx, { subject: toPerson(viewer), at: issuedAt, refId: viewer.userId });
    if (pinSet) tx.upsert('pinSet', pinSet);
    else await removePins(tx, viewer.userId);
  },
});

export const resetPins = handleCommand(pinCommands.resetPins, {
  async run(tx, { viewer, params }) {
    if (params.id === viewer.userId) throw new Problem('forbidden', 'Ask another admin to reset your PINs.');
    await tx.require('user', params.id);
    await removePins(tx, params.id);
  },
});
