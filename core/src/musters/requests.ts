import { isSubset } from 'es-toolkit';
import type { User } from '../accounts/records';
import type { Language } from '../i18n';
import { MINUTE_MS } from '../time';
import type { Viewer } from '../viewer';
import type { MusterPoint, RequestTemplate, TeamRequest, Visitor } from './records';

const MIN_REMINDER_INTERVAL_MS = MINUTE_MS;

type RequiredField = 'id' | 'kind' | 'message' | 'teamIds' | 'createdAt';
export type NewRequest = Pick<TeamRequest, RequiredField> & Partial<Omit<TeamRequest, RequiredField>>;

/** Drops the fields of an assembly point that a muster does not copy. */
export function toMusterPoint({ id, name, lat, lng }: MusterPoint): MusterPoint {
  return { id, name, lat, lng };
}

export function createRequest(
  sender: Pick<User, 'id' | 'orgId' | 'displayName'>,
  input: NewRequest,
): TeamRequest {
  const { id, kind, message, teamIds, createdAt, assemblyPoints = [], expiresAt = null } = input;
  return {
    id,
    orgId: sender.orgId,
    teamId: input.teamId ?? null,
    teamIds,
    audienceTeamIds: input.audienceTeamIds ?? teamIds,
    area: input.area ?? null,
    includeUnknown: input.includeUnknown ?? true,
    incidentId: input.incidentId ?? null,
    mergedIds: [],
    kind,
    message,
    translations: input.translations ?? {},
    urgent: kind === 'notice' && input.urgent === true,
    expiresAt,
    deadlineAt: expiresAt,
    drill: input.drill ?? false,
    assemblyPointIds: assemblyPoints.map((point) => point.id),
    assemblyPoints: assemblyPoints.map(toMusterPoint),
    formerMemberIds: input.formerMemberIds ?? [],
    fallbackManagerId: input.fallbackManagerId ?? null,
    broadcastTeamIds: [],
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
  const { orgId, teamIds, fallbackManagerId, closedAt } = request;
  return {
    id,
    orgId,
    requestId: request.id,
    teamIds,
    fallbackManagerId,
    name,
    assemblyPointId,
    at,
    late: closedAt !== null,
  };
}

type Manager = Pick<Viewer, 'userId' | 'managedTeamIds'>;

/** Whether the user manages the people whom `request` asked in any of `teamIds`. */
export function managesRoster(
  { userId, managedTeamIds }: Manager,
  request: TeamRequest,
  teamIds = request.teamIds,
): boolean {
  return teamIds.some((teamId) => request.fallbackManagerId === userId || managedTeamIds.includes(teamId));
}

/** Closing and reminding affect every roster, so a manager who sees only some of them must be the sender. */
export function canControlRequest(manager: Manager, request: TeamRequest): boolean {
  return request.createdBy === manager.userId
    ? managesRoster(manager, request)
    : isSubset(manager.managedTeamIds, request.teamIds);
}

/** The request with this id, or the check-in that it was merged into. */
export function findRequest(
  requests: readonly TeamRequest[],
  id: string | undefined,
): TeamRequest | undefined {
  return (
    requests.find(({ mergedIds }) => id !== undefined && mergedIds.includes(id)) ??
    requests.find((request) => request.id === id)
  );
}

/** A phone that is offline learns of an expiry only from `now`. */
export function isInForce({ closedAt, expiresAt }: TeamRequest, now: number): boolean {
  return closedAt === null && (expiresAt === null || now < Date.parse(expiresAt));
}

export function getLocalMessage({ message, translations }: TeamRequest, language: Language): string {
  return translations[language] ?? message;
}

/** Whether it sounds, and is followed by a text to those who have not answered. */
export function isPressing({ kind, urgent }: Pick<TeamRequest, 'kind' | 'urgent'>): boolean {
  return kind !== 'notice' || urgent;
}

export function canRemind({ closedAt, remindedAt }: TeamRequest, now: number): boolean {
  return !closedAt && (!remindedAt || now - Date.parse(remindedAt) >= MIN_REMINDER_INTERVAL_MS);
}

export function wasOpenAt({ closedAt }: TeamRequest, at: string): boolean {
  return closedAt === null || at < closedAt;
}

export function canEditTemplate({ id, role }: Pick<User, 'id' | 'role'>, template: RequestTemplate): boolean {
  return role === 'admin' || template.createdBy === id;
}
