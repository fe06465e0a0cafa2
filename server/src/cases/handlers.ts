import { caseCommands } from '@safety/core/cases/commands';
import { MAX_HANDLER_COUNT } from '@safety/core/cases/limits';
import { isHeld } from '@safety/core/cases/records';
import { Problem } from '@safety/core/problem';
import { sql } from 'kysely';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { canSignIn, matchMember } from './access';
import { sendCaseAlert } from './alerts';
import { appendDeparture } from './writes/log';

export const addHandler = handleCommand(caseCommands.addHandler, {
  async run(tx, { params: { id } }) {
    const user = await tx.require('user', id);
    if (await tx.get('reportHandler', id)) return;
    if (!canSignIn(user))
      throw new Problem('conflict', `${user.displayName} cannot sign in, and so could not read a report.`);
    if ((await tx.find('reportHandler')).length >= MAX_HANDLER_COUNT)
      throw new Problem('conflict', `An organization can name at most ${MAX_HANDLER_COUNT} handlers.`);
    tx.insert('reportHandler', { id, orgId: tx.orgId, name: user.displayName });
  },
});

/** It never refuses for the last handler of a report, which would tell the admin that there is one. */
export const removeHandler = handleCommand(caseCommands.removeHandler, {
  async run(tx, { params }) {
    const handler = await tx.get('reportHandler', params.id);
    if (handler) tx.remove('reportHandler', handler);
  },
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
    else tx.remove('reportHandler', handler);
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

export const followHandlers = observeRecords('reportHandler', async (tx, changes) => {
  for (const { id, previous, current } of changes) {
    if (!current) await removeFromReports(tx, id);
    else if (!previous) await alertWaitingReporters(tx, id);
  }
});
