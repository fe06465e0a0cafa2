import type { Readiness } from '@safety/core/emergencies/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { countBy } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import { planCover, readStaffFor } from './cover';
import {
  createEmergencyNumberGaps,
  createNoResponderGaps,
  createTeamlessPersonGaps,
  createTeamManagerGaps,
  createTeamResponderGaps,
  createUnreachablePersonGaps,
} from './gap-kinds';

export async function readReadiness(engine: Engine, viewer: Viewer): Promise<Readiness> {
  const { orgId } = viewer;
  const [org, [teams, people]] = await Promise.all([
    engine.readRecord(viewer, 'org', orgId),
    engine.database.runInOrgScope(orgId, ({ db }) =>
      Promise.all([
        db.selectFrom('teams').selectAll().where('orgId', '=', orgId).orderBy('name').execute(),
        db
          .selectFrom('users')
          .select(['id', 'displayName as name', 'role', 'teamIds'])
          .where('orgId', '=', orgId)
          .where('active', '=', true)
          .orderBy('displayName')
          .execute(),
      ]),
    ),
  ]);
  const staff = await readStaffFor(engine, viewer, teams);
  const featureGaps = await Promise.all(
    engine.features.flatMap((feature) => feature.listReadinessGaps?.(viewer) ?? []),
  );
  const memberCounts = countBy(
    people.flatMap(({ teamIds }) => teamIds),
    (teamId) => teamId,
  );
  const teamStaffIds = new Set(
    teams.flatMap(({ managerIds, responderIds }) => [...managerIds, ...responderIds]),
  );
  const isOnLadder = ({ id, role }: (typeof people)[number]): boolean =>
    teamStaffIds.has(id) || role === 'responder' || role === 'admin';
  const hasActiveUser = (ids: string[]): boolean => ids.some((id) => staff.usersById.has(id));
  const hasResponder = planCover(staff, teams, null).sos.some(({ group }) => group === 'allResponders');
  return {
    gaps: [
      ...createNoResponderGaps(hasResponder ? [] : [org]),
      ...createUnreachablePersonGaps(
        people.filter((person) => isOnLadder(person) && !staff.usersById.get(person.id)?.channels.length),
      ),
      ...createTeamResponderGaps(teams.filter((team) => !hasActiveUser(team.responderIds))),
      ...createTeamManagerGaps(teams.filter((team) => !hasActiveUser(team.managerIds))),
      ...createEmergencyNumberGaps(org.emergencyNumber ? [] : [org]),
      ...createTeamlessPersonGaps(
        people.filter((person) => person.teamIds.length === 0 && !isOnLadder(person)),
      ),
      ...featureGaps.flat(),
    ],
    teams: teams.map((team) => ({
      id: team.id,
      name: team.name,
      memberCount: memberCounts[team.id] ?? 0,
      cover: planCover(staff, [team], null),
    })),
  };
}
