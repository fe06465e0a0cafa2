import type { User } from '../accounts/records';
import { MINUTE_MS } from '../time';
import type { Viewer } from '../viewer';
import type { MusterPoint, TeamRequest, Visitor } from './records';

export const MIN_REMINDER_INTERVAL_MS = MINUTE_MS;

export type NewRequest = Pick<TeamRequest, 'id' | 'kind' | 'message' | 'teamIds' | 'createdAt'> &
  Partial<Pick<TeamRequest, 'teamId' | 'incidentId' | 'drill' | 'assemblyPoints' | 'formerMemberIds'>>;

/** Drops the fields of an assembly point that a muster does not copy. */
export function toMusterPoint({ id, name, lat, lng }: MusterPoint): MusterPoint {
  return { id, name, lat, lng };
}

export function createRequest(
  sender: Pick<User, 'id' | 'orgId' | 'displayName'>,
  input: NewRequest,
): TeamRequest {
  const { id, kind, message, teamIds, createdAt, assemblyPoints = [] } = input;
  return {
    id,
    orgId: sender.orgId,
    teamId: input.teamId ?? null,
    teamIds,
    incidentId: input.incidentId ?? null,
    kind,
    message,
    drill: input.drill ?? false,
    assemblyPointIds: assemblyPoints.map((point) => point.id),
    assemblyPoints: assemblyPoints.map(toMusterPoint),
    formerMemberIds: input.formerMemberIds ?? [],
    createdBy: sender.id,
    createdByName: sender.displayName,
    createdAt,
    remindedAt: null,
    closedAt: null,
  };
}

export function createVisitor(
  id: string,
  request: TeamRequest,
  { name, assemblyPointId = null }: { name: string; assemblyPointId?: string | null },
  at: string,
): Visitor {
  const { orgId, teamIds, closedAt } = request;
  return { id, orgId, requestId: request.id, teamIds, name, assemblyPointId, at, late: closedAt !== null };
}

/** Closing and reminding affect every roster, so a manager who sees only some of them must be the sender. */
export function canControlRequest(
  { userId, managedTeamIds }: Pick<Viewer, 'userId' | 'managedTeamIds'>,
  { createdBy, teamIds }: TeamRequest,
): boolean {
  const isManaged = (teamId: string): boolean => managedTeamIds.includes(teamId);
  return createdBy === userId ? teamIds.some(isManaged) : teamIds.every(isManaged);
}

export function canRemind({ closedAt, remindedAt }: TeamRequest, now: number): boolean {
  return !closedAt && (!remindedAt || now - Date.parse(remindedAt) >= MIN_REMINDER_INTERVAL_MS);
}

export function wasOpenAt({ closedAt }: TeamRequest, at: string): boolean {
  return closedAt === null || at < closedAt;
}
