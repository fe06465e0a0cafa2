import { caseCommands } from '@safety/core/cases/commands';
import { isHeld } from '@safety/core/cases/records';
import { difference, union, without } from 'es-toolkit';
import { sql } from 'kysely';
import { assertCanHandleReports, canSignIn } from '../accounts/report-handlers';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { matchMember } from './access';
import { sendCaseAlert } from './alerts';
import { appendDeparture } from './writes/log';

export const addHandler = handleCommand(caseCommands.addHandler, {
  async run(tx, { params: { id } }) {
    const org = await tx.require('org', tx.orgId);
    const confidentialHandlerIds = union(org.confidentialHandlerIds, [id]);
    await assertCanHandleReports(tx, confidentialHandlerIds);
    tx.update('org', { ...org, confidentialHandlerIds });
  },
});

async function dropHandler(tx: Transaction, userId: string): Promise<void> {
  const org = await tx.require('org', tx.orgId);
  tx.update('org', { ...org, confidentialHandlerIds: without(org.confidentialHandlerIds, userId) });
}

/** It never refuses for the last handler of a report, which would tell the admin that there is one. */
export const removeHandler = handleCommand(caseCommands.removeHandler, {
  run: (tx, { params }) => dropHandler(tx, params.id),
});

/** Someone who cannot sign in stops being a handler, so no reporter is told that they have the report. */
export const followHandlerAccounts = observeRecords('user', async (tx, changes) => {
  const changedIds = changes
    .filter(
      ({ previous, current }) =>
        previous &&
        (previous.displayName !== current?.displayName || canSignIn(previous) !== canSignIn(current)),
    )
    .map(({ id }) => id);
  for (const handler of await tx.getMany('reportHandler', changedIds)) {
    const user = await tx.require('user', handler.id);
    if (canSignIn(user)) tx.update('reportHandler', { ...handler, name: user.displayName });
    else await dropHandler(tx, handler.id);
  }
});

async function removeFromReports(tx: Transaction, handlerId: string): Promise<void> {
  const records = await tx.find('case', (query) =>
    query.where('kind', '=', 'confidential').where(matchMember(handlerId)),
  );
  for (const { id } of records) await appendDeparture(tx, id, handlerId);
}

/** A new handler gets no held report. Its reporter is told, and decides. */
async function alertWaitingReporters(tx: Transaction, handlerId: string): Promise<void> {
  const records = await tx.find('case', (query) => query.where(sql<boolean>`member_ids = '{}'`));
  for (const { id, reporterId, excludedIds } of records.filter(isHeld)) {
    if (!reporterId || [reporterId, ...excludedIds].includes(handlerId)) continue;
    await sendCaseAlert(tx, {
      kind: 'case_reply',
      recipientId: reporterId,
      refId: id,
      details: { reason: 'held' },
    });
  }
}

/** Keeps a `reportHandler` record for each of the organization's handlers, which gives everyone their name. */
export const followHandlers = observeRecords('org', async (tx, changes) => {
  for (const { previous, current } of changes) {
    const previousIds = previous?.confidentialHandlerIds ?? [];
    const currentIds = current?.confidentialHandlerIds ?? [];
    for (const id of difference(previousIds, currentIds)) {
      tx.remove('reportHandler', await tx.require('reportHandler', id));
      await removeFromReports(tx, id);
    }
    for (const { id, displayName } of await tx.getMany('user', difference(currentIds, previousIds))) {
      tx.insert('reportHandler', { id, orgId: tx.orgId, name: displayName });
      await alertWaitingReporters(tx, id);
    }
  }
});
