import type { Team, User } from '@safety/core/accounts/records';
import type { Cause, EmergencyKind } from '@safety/core/emergencies/causes';
import { listNamedUserIds, type LadderStep, type Policy } from '@safety/core/emergencies/ladder';
import { listCurrentRecipients, type Emergency, type Recipient } from '@safety/core/emergencies/records';
import { listInvolvedUserIds, type EmergencySubject } from '@safety/core/emergencies/subjects';
import { compact, invariant, mapValues, uniq } from 'es-toolkit';
import type { ReadTransaction } from '../engine/writes/transaction';
import {
  listCandidates,
  listEligibleMembers,
  planStaffLadder,
  resolveStaffPolicy,
  type LadderCandidates,
} from './ladders';
import { readStaff, type Staff } from './staff';

/** The organization as it is now, for the emergencies of some subjects. Staff changes thus reroute open ones. */
export class Routing {
  private constructor(
    private readonly tx: ReadTransaction,
    private readonly staff: Staff,
  ) {}

  /** Costs the same few queries for one subject as for thousands. */
  static async load(
    tx: ReadTransaction,
    subjects: EmergencySubject[],
    causes: (Pick<Cause, 'requesterId'> & Partial<Pick<Cause, 'policy'>>)[],
  ): Promise<Routing> {
    const users = await tx.getMany('user', subjects.flatMap(listInvolvedUserIds));
    const teamIds = uniq(users.flatMap((user) => user.teamIds));
    const query = {
      orgId: tx.orgId,
      now: tx.now,
      teamIds,
      requesterIds: uniq(
        compact(causes.flatMap(({ requesterId, policy = [] }) => [requesterId, ...listNamedUserIds(policy)])),
      ),
      hasChannel: (name: string) => tx.hasChannel(name),
      secrets: tx.secrets,
    };
    const [staff] = await Promise.all([
      tx.readSql((connection) => readStaff(connection, query)),
      tx.getMany('team', teamIds),
    ]);
    return new Routing(tx, staff);
  }

  /** For a subject of type `user`, or a traveller. */
  getUser(userId: string): User {
    const user = this.tx.getLoaded('user', userId);
    invariant(user, `User ${userId} does not exist`);
    return user;
  }

  /** The teams of the subject and of everyone travelling with it. A tracker has none. */
  listTeams(subject: EmergencySubject): Team[] {
    const teamIds = uniq(listInvolvedUserIds(subject).flatMap((userId) => this.getUser(userId).teamIds));
    return compact(teamIds.map((teamId) => this.tx.getLoaded('team', teamId)));
  }

  listCandidates(subject: EmergencySubject): LadderCandidates {
    const candidates = listCandidates(this.staff, this.listTeams(subject));
    if (subject.travellerIds.length === 0) return candidates;
    return mapValues(candidates, (users) => users.filter(({ id }) => !subject.travellerIds.includes(id)));
  }

  /** The steps that a new cause of `kind` stores, and follows from then on. */
  resolvePolicy(subject: EmergencySubject, kind: EmergencyKind): Policy {
    return resolveStaffPolicy(this.staff, this.listTeams(subject), kind);
  }

  planSteps(emergency: Emergency, cause: Cause): LadderStep[] {
    return planStaffLadder(this.staff, this.listTeams(emergency), cause, listInvolvedUserIds(emergency));
  }

  /** Whether an alarm of `kind` would now reach anybody. */
  hasCover(subject: EmergencySubject, kind: EmergencyKind): boolean {
    const cause = { policy: this.resolvePolicy(subject, kind), requesterId: null };
    const steps = planStaffLadder(this.staff, this.listTeams(subject), cause, listInvolvedUserIds(subject));
    return steps.some(({ members }) => members.some(({ user }) => user.channels.length > 0));
  }

  listEligibleIds(emergency: Emergency): Set<string> {
    const members = listEligibleMembers(this.staff, this.listTeams(emergency), emergency.causes);
    return new Set(members.map(({ id }) => id).filter((id) => !emergency.travellerIds.includes(id)));
  }

  isUnderDuress(userId: string): boolean {
    return this.staff.usersById.get(userId)?.isUnderDuress ?? false;
  }

  /** Someone under duress stays a recipient, so that nothing vanishes from their phone, but is told nothing. */
  listAlertableRecipients(emergency: Emergency): Recipient[] {
    return listCurrentRecipients(emergency).filter(
      ({ userId }) => !this.isUnderDuress(userId) && !emergency.travellerIds.includes(userId),
    );
  }
}
