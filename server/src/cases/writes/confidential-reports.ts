import { caseCommands, type Addressees, type ConfidentialReportInput } from '@safety/core/cases/commands';
import { caseKindNames } from '@safety/core/cases/messages';
import { caseRefusals } from '@safety/core/cases/refusals';
import { Problem } from '@safety/core/problem';
import { compact, difference, intersection, isSubset } from 'es-toolkit';
import { handleCommand } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { isReporter, requireCase } from '../access';
import { appendEvents, insertCase } from './log';

/** Those whom the reporter chose and who are still handlers. Nobody ever stands in for the others. */
async function selectEligible(
  tx: ReadTransaction,
  reporterId: string,
  { handlerIds: chosenIds, excludedUserIds: excludedIds }: Pick<ConfidentialReportInput, keyof Addressees>,
): Promise<{ handlerIds: string[]; excludedIds: string[] }> {
  const { confidentialHandlerIds: namedIds } = await tx.require('org', tx.orgId);
  const handlerIds = difference(intersection(chosenIds ?? namedIds, namedIds), [reporterId, ...excludedIds]);
  return { handlerIds, excludedIds };
}

function formatReport({ title, notes, lat, lng, occurredAt }: ConfidentialReportInput): string {
  const position = lat !== undefined && lng !== undefined && `${lat}, ${lng}`;
  return compact([title, notes, position, occurredAt]).join('\n\n');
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
      { type: 'message', text: formatReport(body) },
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
