import type { Readiness, ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { countBy } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import { planCover, readStaffFor } from './cover';

function toGaps(kind: ReadinessGap['kind'], targets: { id: string; name: string }[]): ReadinessGap[] {
  return targets.map(({ id, name }) => ({ kind, id, name }));
}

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
      ...toGaps('no_responder', hasResponder ? [] : [org]),
      ...toGaps(
        'unreachable_person',
        people.filter((person) => isOnLadder(person) && !staff.usersById.get(person.id)?.channels.length),
      ),
      ...toGaps(
        'team_without_responder',
        teams.filter((team) => !hasActiveUser(team.responderIds)),
      ),
      ...toGaps(
        'team_without_manager',
        teams.filter((team) => !hasActiveUser(team.managerIds)),
      ),
      ...toGaps('no_emergency_number', org.emergencyNumber ? [] : [org]),
      ...toGaps(
        'person_without_team',
        people.filter((person) => person.teamIds.length === 0 && !isOnLadder(person)),
      ),
    ],
    teams: teams.map((team) => ({
      id: team.id,
      name: team.name,
      memberCount: memberCounts[team.id] ?? 0,
      cover: planCover(staff, [team], null),
    })),
  };
}
