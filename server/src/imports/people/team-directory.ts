import { randomUUID } from 'node:crypto';
import type { Team } from '@safety/core/accounts/records';
import { compact, uniq } from 'es-toolkit';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { getNameKey } from '../../formats/values/text';
import { resolveAliases } from '../history/aliases';
import { getTeamAlias } from './aliases';

/** The organization's teams under their present and former names, as the rows planned so far leave them. */
export class TeamDirectory {
  readonly #teamsById = new Map<string, Team>();
  readonly #idsByName = new Map<string, string>();

  private constructor(
    private readonly orgId: string,
    private readonly idsByAlias: Map<string, string>,
  ) {}

  static async load(tx: ReadTransaction, names: string[]): Promise<TeamDirectory> {
    const directory = new TeamDirectory(tx.orgId, await resolveAliases(tx, uniq(names.map(getTeamAlias))));
    for (const team of await tx.find('team', (query) => query.orderBy('id'))) directory.putTeam(team);
    return directory;
  }

  getTeams(ids: string[]): Team[] {
    return compact(ids.map((id) => this.#teamsById.get(id)));
  }

  findByName(name: string): Team | undefined {
    const id = this.#idsByName.get(getNameKey(name)) ?? this.idsByAlias.get(getTeamAlias(name));
    return id ? this.#teamsById.get(id) : undefined;
  }

  /** A team that is saved with its first member. */
  draftTeam(name: string): Team {
    return this.putTeam({
      id: randomUUID(),
      orgId: this.orgId,
      name,
      managerIds: [],
      responderIds: [],
      overseerIds: [],
      policyIds: {},
      requiresJourneyApproval: false,
      emergencyNumber: null,
      phoneCountry: null,
    });
  }

  putTeam(team: Team): Team {
    this.#teamsById.set(team.id, team);
    this.#idsByName.set(getNameKey(team.name), team.id);
    return team;
  }
}
