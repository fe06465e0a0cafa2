import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { getPinChecksum } from '@safety/core/emergencies/pins/cryptography';
import type { PinSet } from '@safety/core/emergencies/pins/records';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { PrivateKey } from 'eciesjs';
import { pick } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { Secrets } from '../../engine/secrets/secrets';
import { handleCommand, type CommandHandler } from '../../engine/writes/handlers';
import type { Transaction } from '../../engine/writes/transaction';
import { isUnreadable, PIN_KEYS } from './pin-keys';
import { hashPin, readPinEntry, recordPinEntry, requirePin } from './verification';

function createPinSet(
  secrets: Secrets,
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
    isUnreadable: false,
    secret: {
      sealedKeys: secrets.seal(PIN_KEYS, id, {
        privateKey: privateKey.toHex(),
        safeVerifier: hashPin(publicKey, safePin),
        duressVerifier: hashPin(publicKey, duressPin),
      }),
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
  const [pinSet, retired] = await Promise.all([tx.get('pinSet', userId), tx.get('retiredPinSet', userId)]);
  if (pinSet) tx.remove('pinSet', pinSet);
  if (retired) tx.remove('retiredPinSet', retired);
}

/** A null `replacement` leaves the user without PINs. */
async function replacePins(tx: Transaction, userId: string, replacement: PinSet | null): Promise<void> {
  const [pinSet] = await Promise.all([tx.get('pinSet', userId), tx.get('retiredPinSet', userId)]);
  if (pinSet?.secret)
    tx.upsert('retiredPinSet', {
      ...pick(pinSet, ['id', 'orgId', 'publicKey']),
      sealedKeys: pinSet.secret.sealedKeys,
    });
  if (replacement) tx.upsert('pinSet', replacement);
  else if (pinSet) tx.remove('pinSet', pinSet);
}

export const setPins = handleCommand(pinCommands.setPins, {
  prepare: () => Promise.resolve(new PrivateKey()),
  async run(tx, { viewer, body: { pin, entryId, newPins }, prepared: privateKey, issuedAt: at }) {
    await requirePin(tx, viewer, { pin, entryId }, { at });
    const requiredSince = (await tx.get('pinSet', viewer.userId))?.secret?.requiredSince ?? tx.timestamp;
    await replacePins(
      tx,
      viewer.userId,
      newPins && createPinSet(tx.secrets, viewer, newPins, privateKey, requiredSince),
    );
  },
});

export const resetPins = handleCommand(pinCommands.resetPins, {
  async run(tx, { viewer, params }) {
    // Unreadable PINs protect nobody, and their owner may be the only admin.
    if (params.id === viewer.userId && !isUnreadable(tx.secrets, await tx.get('pinSet', params.id)))
      throw new Problem('forbidden', 'Ask another admin to reset your PINs.');
    await tx.require('user', params.id);
    await replacePins(tx, params.id, null);
  },
});
