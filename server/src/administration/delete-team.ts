import { administrationCommands } from '@safety/core/administration/commands';
import { Problem } from '@safety/core/problem';
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { toTimestamp } from '@safety/core/time';
import { without } from 'es-toolkit';
import { sql } from 'kysely';
import { saveUser } from '../accounts/users';
import { handleCommand } from '../engine/writes/handlers';

/** Its members' timers and emergencies carry on, since each step is routed from the teams as they then are. */
export const deleteTeam = handleCommand(administrationCommands.deleteTeam, {
  async run(tx, { params }) {
    const team = await tx.require('team', params.id);
    const openMusters = await tx.find('request', (query) =>
      query
        .where('teamId', '=', team.id)
        .where('kind', '=', 'muster')
        .where('closedAt', 'is', null)
        .where('createdAt', '>', toTimestamp(tx.now - CACHE_WINDOW_MS)),
    );
    // The team's managers would lose the board while people may still be missing.
    if (openMusters.length > 0)
      throw new Problem('conflict', `${team.name} has a muster running. A manager must close it first.`);

    const members = await tx.find('user', (query) => query.where(sql<boolean>`${team.id} = ANY(team_ids)`));
    for (const member of members)
      await saveUser(tx, { ...member, teamIds: without(member.teamIds, team.id) });
    tx.remove('team', team);
    tx.markAccessChanged(team.managerIds);
  },
});
