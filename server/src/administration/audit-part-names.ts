import { difference } from 'es-toolkit';
import type { PersonalDataRules } from '../engine/personal-data';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Names a receipt's `partId` after that device or webhook is gone. */
interface PartName {
  recordId: string;
  partId: string;
  name: string;
}

declare module '../database/tables' {
  interface Tables {
    auditPartNames: PartName & { orgId: string };
  }
}

export async function savePartName(tx: Transaction, partName: PartName): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .insertInto('auditPartNames')
      .values({ orgId: tx.orgId, ...partName })
      .onConflict((conflict) => conflict.columns(['orgId', 'recordId', 'partId']).doUpdateSet(partName))
      .execute(),
  );
}

export const saveWebhookNames = observeRecords('channelSettings', async (tx, changes) => {
  for (const { previous, current } of changes) {
    const [before, after] = [previous?.webhooks ?? [], current?.webhooks ?? []];
    for (const { id, name } of [...difference(before, after), ...difference(after, before)])
      await savePartName(tx, { recordId: tx.orgId, partId: id, name });
  }
});

/** A device's name often includes its owner's. */
export const partNameDataRules: PersonalDataRules = {
  erasureSteps: [],
  eraseRows: ({ db }, orgId, userId) =>
    db.deleteFrom('auditPartNames').where('orgId', '=', orgId).where('recordId', '=', userId).execute(),
  downloads: {},
};
