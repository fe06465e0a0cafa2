import { caseCommands } from '@safety/core/cases/commands';
import type { CaseEvent, CaseLink } from '@safety/core/cases/events';
import type { Case } from '@safety/core/cases/records';
import type { Emergency } from '@safety/core/emergencies/records';
import { listInvolvedUserIds, listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { Problem } from '@safety/core/problem';
import { presentRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { handleCommand } from '../../engine/writes/handlers';
import { createNotFoundProblem, type ReadTransaction } from '../../engine/writes/transaction';
import { requireCase } from '../access';
import { appendEvents, assertBelowLimit } from './log';

/** Whoever holds the phone of a person in danger must not read the case about them. */
export function assertNotInDanger(emergencies: Emergency[], userIds: string[]): void {
  const emergency = emergencies.find(
    (candidate) =>
      candidate.state !== 'closed' &&
      !candidate.drill &&
      listInvolvedUserIds(candidate).some((id) => userIds.includes(id)),
  );
  if (emergency) {
    throw new Problem(
      'conflict',
      `${emergency.subjectName} cannot take part in a case about their own open emergency, because someone else may have their phone.`,
    );
  }
}

/** An emergency that `viewer` was alerted to, or may read in the reports. */
async function requireEmergency(tx: ReadTransaction, viewer: Viewer, id: string): Promise<Emergency> {
  const emergency =
    presentRecord(viewer, 'emergency', await tx.get('emergency', id)) ??
    (await tx.readSql((connection) =>
      connection.selectVisible(viewer, 'emergency').selectAll().where('id', '=', id).executeTakeFirst(),
    ));
  if (!emergency) throw createNotFoundProblem('emergency');
  return emergency;
}

/** Linking an emergency also lists its subject among the people affected. */
export async function planLink(
  tx: ReadTransaction,
  viewer: Viewer,
  { memberIds, people, links }: Case,
  link: CaseLink,
): Promise<CaseEvent[]> {
  if (links.some(({ id }) => id === link.id)) return [];
  assertBelowLimit('links', links.length);
  const events: CaseEvent[] = [{ type: 'linked', link }];
  if (link.type === 'incident') {
    await tx.requireVisible(viewer, 'incident', link.id);
    return events;
  }

  const emergency = await requireEmergency(tx, viewer, link.id);
  const { subjectType, outcome } = emergency;
  assertNotInDanger([emergency], memberIds);
  const addedIds = listSubjectUserIds(emergency).filter((userId) => !people.some(({ id }) => id === userId));
  for (const [index, personId] of addedIds.entries()) {
    assertBelowLimit('people', people.length + index);
    events.push({ type: 'person_added', personId, name: null });
    // A journey's outcome does not say which traveller it befell.
    if (subjectType === 'user' && (outcome === 'injured' || outcome === 'died'))
      events.push({ type: 'status_set', personId, status: outcome });
  }
  return events;
}

/** A confidential case does not count: an incident that survived for its sake would give it away. */
export async function findLinkedIds(tx: ReadTransaction, recordIds: string[]): Promise<string[]> {
  const { rows } = await tx.readSql(({ db }) =>
    sql<{ id: string }>`
      SELECT link.id FROM cases, json_to_recordset(links) AS link(id uuid)
      WHERE org_id = ${tx.orgId} AND kind <> 'confidential' AND link.id = ANY(${recordIds})`.execute(db),
  );
  return rows.map(({ id }) => id);
}

export const addLink = handleCommand(caseCommands.addLink, {
  async run(tx, call) {
    const record = await requireCase(tx, call);
    const link = { type: call.body.type, id: call.params.linkId };

    await appendEvents(tx, call, await planLink(tx, call.viewer, record, link));
  },
});

export const removeLink = handleCommand(caseCommands.removeLink, {
  async run(tx, call) {
    const { links } = await requireCase(tx, call);
    const link = links.find(({ id }) => id === call.params.linkId);
    if (link) await appendEvents(tx, call, [{ type: 'unlinked', link }]);
  },
});
