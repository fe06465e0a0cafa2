import { caseCommands, type Addressees } from '@safety/core/cases/commands';
import { caseKindNames } from '@safety/core/cases/messages';
import { caseRefusals } from '@safety/core/cases/refusals';
import { Problem } from '@safety/core/problem';
import { difference, isSubset } from 'es-toolkit';
import { handleCommand } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { isReporter, requireCase } from '../access';
import { appendEvents, insertCase } from './log';

/** Those whom the reporter chose and who are still handlers. Nobody ever stands in for the others. */
async function selectEligible(
  tx: ReadTransaction,
  reporterId: string,
  { handlerIds, excludedIds }: Addressees,
): Promise<Addressees> {
  const handlers = await tx.getMany('reportHandler', difference(handlerIds, [reporterId, ...excludedIds]));
  return { handlerIds: handlers.map(({ id }) => id), excludedIds };
}

export const sendReport = handleCommand(caseCommands.sendReport, {
  async run(tx, call) {
    const { viewer, params, body } = call;
    if (await tx.get('case', params.id)) {
      await requireCase(tx, call, isReporter);
      return;
    }
    await insertCase(tx, call, { kind: 'confidential', reporterId: viewer.userId }, [
      { type: 'opened', title: caseKindNames.confidential[viewer.language] },
      { type: 'addressed', ...(await selectEligible(tx, viewer.userId, body)) },
      { type: 'message', text: body.text },
    ]);
  },
});

export const addressReport = handleCommand(caseCommands.addressReport, {
  async run(tx, call) {
    const { memberIds } = await requireCase(tx, call, isReporter);
    const addressees = await selectEligible(tx, call.viewer.userId, call.body);
    if (addressees.handlerIds.length === 0) throw new Problem('conflict', caseRefusals.stillHeld);
    if (isSubset(memberIds, addressees.handlerIds)) return;
    if (memberIds.length > 0) throw new Problem('conflict', caseRefusals.hasHandler);
    await appendEvents(tx, call, [{ type: 'addressed', ...addressees }]);
  },
});
