import { randomBytes } from 'node:crypto';
import type { TaskName } from '@safety/core/audit-labels';
import type { ChannelSettings } from '@safety/core/channels/records';
import type { Viewer } from '@safety/core/viewer';
import { difference } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

export function getChannelSettings(tx: ReadTransaction): Promise<ChannelSettings | undefined> {
  return tx.get('channelSettings', tx.orgId);
}

export async function readChannelSettings(
  engine: Engine,
  orgId: string,
): Promise<ChannelSettings | undefined> {
  const [settings] = await engine.loadRecords(orgId, 'channelSettings', [orgId]);
  return settings;
}

/** The results of a replaced gateway, voice service or webhook say nothing about the new one. */
async function deleteObsoleteResults(
  tx: Transaction,
  previous: ChannelSettings,
  current: ChannelSettings,
): Promise<void> {
  await tx.writeSql(async ({ db }) => {
    const deletion = db.deleteFrom('deliveryResults').where('orgId', '=', tx.orgId);
    if (current.sealedSmsGateway !== previous.sealedSmsGateway)
      await deletion.where('channel', '=', 'sms').execute();
    if (current.voiceService?.sealedAuthToken !== previous.voiceService?.sealedAuthToken)
      await deletion.where('channel', '=', 'voice').execute();
    for (const { id } of difference(previous.webhooks, current.webhooks)) {
      await deletion.where('channel', '=', 'webhook').where('targetId', '=', id).execute();
    }
  });
}

/** Applies an admin's change and records it in the audit log as `command`. */
export function updateChannelSettings(
  engine: Engine,
  { orgId, userId }: Viewer,
  command: TaskName,
  getChanges: (settings: ChannelSettings) => Partial<ChannelSettings>,
  webhookId?: string,
): Promise<void> {
  return engine.writer.runTask(orgId, 'routine', {
    audit: { userId, command, recordType: 'org', recordId: orgId, partId: webhookId },
    async run(tx) {
      const settings = (await getChannelSettings(tx)) ?? {
        id: orgId,
        orgId,
        sealedSmsGateway: null,
        inboundSmsSecretHash: null,
        inboundTrackersSecretHash: null,
        replyCodeKey: randomBytes(32).toString('base64'),
        webhooks: [],
        voiceService: null,
      };
      const updated = tx.upsert('channelSettings', { ...settings, ...getChanges(settings) });
      tx.update('org', {
        ...(await tx.require('org', orgId)),
        hasSmsGateway: updated.sealedSmsGateway !== null,
      });
      await deleteObsoleteResults(tx, settings, updated);
    },
  });
}
