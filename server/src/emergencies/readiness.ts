import type { Readiness } from '@safety/core/emergencies/endpoints';
import { listNamedUserIds } from '@safety/core/emergencies/ladder';
import type { Viewer } from '@safety/core/viewer';
import { countBy, uniqBy } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import { planCover, readStaffFor } from './cover';
import { listDutyGaps, listUsedPolicies } from './duty-gaps';
import {
  createEmergencyNumberGaps,
  createNoResponderGaps,
  createTeamlessPersonGaps,
  createTeamManagerGaps,
  createTeamResponderGaps,
  createUnreachablePersonGaps,
} from './gap-kinds';
import { listCandidates } from './ladders';

/** `at` changes only the teams' cover. The gaps are always those from now on. */
export async function readReadiness(engine: Engine, viewer: Viewer, at?: string): Promise<Readiness> {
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
  const staffAtChosenTime = at ? await readStaffFor(engine, viewer, teams, at) : staff;
  const featureGaps = await Promise.all(
    engine.features.flatMap((feature) => feature.listReadinessGaps?.(viewer) ?? []),
  );
  const memberCounts = countBy(
    people.flatMap(({ teamIds }) => teamIds),
    (teamId) => teamId,
  );
  const teamStaffIds = new Set([
    ...teams.flatMap(({ managerIds, responderIds }) => [...managerIds, ...responderIds]),
    ...listUsedPolicies(staff, teams).flatMap(({ steps }) => listNamedUserIds(steps)),
  ]);
  const isOnLadder = ({ id, role }: (typeof people)[number]): boolean =>
    teamStaffIds.has(id) || role === 'responder' || role === 'admin';
  const hasActiveUser = (ids: string[]): boolean => ids.some((id) => staff.usersById.has(id));
  const hasResponder = listCandidates(staff, teams).allResponders.some(({ isUnderDuress }) => !isUnderDuress);
  const unreachablePeople = people.filter(
    (person) => isOnLadder(person) && !staff.usersById.get(person.id)?.channels.length,
  );
  return {
    gaps: [
      ...createNoResponderGaps(hasResponder ? [] : [org]),
      ...uniqBy(
        [
          ...listDutyGaps(staff, teams, engine.clock.getTime()),
          ...createUnreachablePersonGaps(unreachablePeople),
        ],
        ({ kind, id }) => kind + id,
      ),
      ...createTeamResponderGaps(
        teams.filter((team) => !team.policyIds.help && !hasActiveUser(team.responderIds)),
      ),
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
      cover: planCover(staffAtChosenTime, [team]),
    })),
  };
}
