import type { User } from '@safety/core/accounts/records';
import type { Cause } from '@safety/core/emergencies/causes';
import { planLadder, type LadderCandidates, type LadderStep } from '@safety/core/emergencies/ladder';
import { listCurrentRecipients, type Emergency, type Recipient } from '@safety/core/emergencies/records';
import { compact, invariant, uniq } from 'es-toolkit';
import type { ReadTransaction } from '../engine/writes/transaction';
import { listCandidates, readStaff, type Staff } from './staff';

/** The organization as it is now, for the emergencies of some subjects. Staff changes thus reroute open ones. */
export class Routing {
  private constructor(
    private readonly tx: ReadTransaction,
    private readonly staff: Staff,
  ) {}

  /** Costs the same few queries for one subject as for thousands. */
  static async load(
    tx: ReadTransaction,
    subjectIds: string[],
    causes: Pick<Cause, 'requesterId'>[],
  ): Promise<Routing> {
    const subjects = await tx.getMany('user', subjectIds);
    const teamIds = uniq(subjects.flatMap((subject) => subject.teamIds));
    const query = {
      orgId: tx.orgId,
      now: tx.now,
      teamIds,
      requesterIds: uniq(compact(causes.map(({ requesterId }) => requesterId))),
      hasChannel: (name: string) => tx.hasChannel(name),
    };
    const [staff] = await Promise.all([
      tx.readSql((connection) => readStaff(connection, query)),
      tx.getMany('team', teamIds),
    ]);
    return new Routing(tx, staff);
  }

  getSubject(subjectId: string): User {
    const subject = this.tx.getLoaded('user', subjectId);
    invariant(subject, `Subject ${subjectId} does not exist`);
    return subject;
  }

  listCandidates(subjectId: string, requesterId: string | null = null): LadderCandidates {
    const teams = compact(
      this.getSubject(subjectId).teamIds.map((teamId) => this.tx.getLoaded('team', teamId)),
    );
    return listCandidates(this.staff, teams, requesterId);
  }

  planSteps({ subjectId }: Emergency, { policy, requesterId }: Cause): LadderStep[] {
    return planLadder(policy, subjectId, this.listCandidates(subjectId, requesterId));
  }

  /** Everyone whose role or team lets them handle the emergency. */
  listEligibleIds({ subjectId, causes }: Emergency): Set<string> {
    const requesterIds = uniq(causes.map(({ requesterId }) => requesterId));
    return new Set(
      requesterIds
        .flatMap((requesterId) => Object.values(this.listCandidates(subjectId, requesterId)).flat())
        .map(({ id }) => id),
    );
  }

  isUnderDuress(userId: string): boolean {
    return this.staff.usersById.get(userId)?.isUnderDuress ?? false;
  }

  /** Someone under duress stays a recipient, so that nothing vanishes from their phone, but is told nothing. */
  listAlertableRecipients(emergency: Emergency): Recipient[] {
    return listCurrentRecipients(emergency).filter(({ userId }) => !this.isUnderDuress(userId));
  }
}
