import { listCurrentRecipients } from '@safety/core/emergencies/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { listInvolvedUserIds } from '@safety/core/emergencies/subjects';
import { Problem } from '@safety/core/problem';
import { buildChecklist } from '@safety/core/procedures/checklist';
import type { Briefing } from '@safety/core/procedures/endpoints';
import { getProcedureId } from '@safety/core/procedures/records';
import type { Viewer } from '@safety/core/viewer';
import { difference, union, uniq } from 'es-toolkit';
import { requireHeldEmergency } from '../emergencies/read-details';
import { readDuressFilter } from '../emergency-profiles/duress-filter';
import type { Engine } from '../engine/engine';

export async function readBriefing(engine: Engine, viewer: Viewer, emergencyId: string): Promise<Briefing> {
  const { database, secrets, store } = engine;
  const { orgId } = viewer;
  const { shown: emergency } = await requireHeldEmergency(engine, viewer, emergencyId);
  if (emergency.closedAt) throw new Problem('forbidden', emergencyRefusals.alreadyClosed);

  return database.runInOrgScope(orgId, async (connection) => {
    const involvedIds = listInvolvedUserIds(emergency);
    const [involvedUsers, { isUnderDuress, filterNumber, filterText }] = await Promise.all([
      store.load(connection, orgId, 'user', involvedIds),
      readDuressFilter(connection, secrets, viewer),
    ]);
    const teamIds = uniq(involvedUsers.flatMap((user) => user.teamIds));
    const teams = await store.load(connection, orgId, 'team', teamIds);
    // The checklist of a drill or a journey says to call, so duress elsewhere must replace it.
    const kind = involvedIds.some(isUnderDuress) ? 'duress' : emergency.kind;
    const managerIds = teams.flatMap((team) => team.managerIds);
    const recipientIds = listCurrentRecipients(emergency).map(({ userId }) => userId);
    const [procedures, colleagues] = await Promise.all([
      store.load(
        connection,
        orgId,
        'procedure',
        [orgId, ...teamIds].map((ownerId) => getProcedureId(ownerId, kind)),
      ),
      store.load(
        connection,
        orgId,
        'user',
        difference(union(managerIds, recipientIds), [viewer.userId, ...involvedIds]),
      ),
    ]);
    return {
      teamNames: teams.map(({ name }) => name),
      steps: buildChecklist(procedures, kind, teamIds).map((step) => ({
        ...step,
        text: filterText(step.text),
        phone: filterNumber(step.phone),
      })),
      colleagues: colleagues
        .filter(({ active }) => active)
        .map(({ id, displayName, phone, isNumberLost }) => ({
          userId: id,
          name: displayName,
          phone: isNumberLost ? null : filterNumber(phone),
          isTeamManager: managerIds.includes(id),
        })),
    };
  });
}
