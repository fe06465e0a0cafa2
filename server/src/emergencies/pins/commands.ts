import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { getPinChecksum } from '@safety/core/emergencies/pins/cryptography';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { PrivateKey } from 'eciesjs';
import type { Engine } from '../../engine/engine';
import { handleCommand, type CommandHandler } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';
import { hashPin, readPinEntry, recordPinEntry, requirePin } from './verification';

function createPinSet(
  { userId: id, orgId }: Viewer,
  { safePin, duressPin }: { safePin: string; duressPin: string },
  privateKey: PrivateKey,
  requiredSince: string,
): PinSet {
  const publicKey = privateKey.publicKey.toHex();
  return {
    id,
    orgId,
    publicKey,
    checksums: [safePin, duressPin].map(getPinChecksum).sort((first, second) => first - second),
    secret: {
      privateKey: privateKey.toHex(),
      safeVerifier: hashPin(publicKey, safePin),
      duressVerifier: hashPin(publicKey, duressPin),
      requiredSince,
      recentEntries: [],
    },
  };
}

export function createEnterPinHandler(engine: Engine): CommandHandler {
  return handleCommand(pinCommands.enterPin, {
    prepare: (input) => readPinEntry(engine, input),
    async run(tx, { viewer, prepared: pinEntry, issuedAt: at }) {
      await recordPinEntry(tx, viewer, pinEntry, { at });
    },
  });
}

export async function removePins(tx: Transaction, userId: string): Promise<void> {
  const pinSet = await tx.get('pinSet', userId);
  if (pinSet) tx.remove('pinSet', pinSet);
}

export const setPins = handleCommand(pinCommands.setPins, {
  prepare: () => Promise.resolve(new PrivateKey()),
  async run(tx, { viewer, body: { pin, newPins }, prepared: privateKey, issuedAt: at }) {
    await requirePin(tx, viewer, { pin }, { at });
    const requiredSince = (await tx.get('pinSet', viewer.userId))?.secret?.requiredSince ?? tx.timestamp;
    if (newPins) tx.upsert('pinSet', createPinSet(viewer, newPins, privateKey, requiredSince));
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
