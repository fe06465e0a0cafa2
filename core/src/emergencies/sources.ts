import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { User } from '../accounts/records';
import { idSchema, recordKeyFields } from '../fields';
import { getTeamManagersTopic, getUrgentTopic, getUserTopic, type Topic } from '../topics';
import type { FrozenViewer, Viewer } from '../viewer';
import type { Cause } from './causes';
import type { Emergency } from './records';

/** The part of a cause that is copied to its source: the SOS, timer or answer that opened it. */
export const emergencyProgressSchema = z.object({
  /** For the subject, this is `episodeId`. */
  emergencyId: idSchema,
  episodeId: idSchema,
  causeId: idSchema,
  /** Whether this cause is open. Others may keep the emergency open after it. */
  isOpen: z.boolean(),
  alertedUserIds: z.array(idSchema),
  hasReachedDevice: z.boolean(),
  acknowledgedByName: z.string().nullable(),
  /** Set once an acknowledgement has lapsed or been dropped. */
  hasLostAcknowledgement: z.boolean().optional(),
  /** Null unless someone other than the subject ended it. */
  closedByName: z.string().nullable(),
});
export type EmergencyProgress = z.infer<typeof emergencyProgressSchema>;

export function getCauseProgress(emergency: Emergency, cause: Cause): EmergencyProgress {
  const { endedBy } = cause;
  const removedIds = emergency.recipients.filter(({ removedAt }) => removedAt).map(({ userId }) => userId);
  return {
    emergencyId: emergency.id,
    episodeId: cause.episodeId,
    causeId: cause.id,
    isOpen: cause.endedAt === null,
    alertedUserIds: difference(cause.alertedUserIds, removedIds),
    hasReachedDevice: cause.hasReachedDevice,
    acknowledgedByName: cause.acknowledgedBy?.name ?? null,
    ...(cause.hasLostAcknowledgement && { hasLostAcknowledgement: true }),
    closedByName: endedBy && endedBy.userId !== emergency.subjectId ? endedBy.name : null,
  };
}

/** The fields shared by every record that can open a cause. */
export const emergencySourceSchema = z.object({
  ...recordKeyFields,
  userId: idSchema,
  userName: z.string(),
  teamIds: z.array(idSchema),
  progress: emergencyProgressSchema.nullable(),
});
export type EmergencySource = z.infer<typeof emergencySourceSchema>;

export function createEmergencySource(id: string, user: User): EmergencySource {
  return {
    id,
    orgId: user.orgId,
    userId: user.id,
    userName: user.displayName,
    teamIds: user.teamIds,
    progress: null,
  };
}

/** The audience of a source: the person, their managers and whoever was alerted. */
export function getSourceTopics(source: EmergencySource, isOpen: boolean): Topic[] {
  return [
    isOpen ? getUrgentTopic(source.userId) : getUserTopic(source.userId),
    ...source.teamIds.map(getTeamManagersTopic),
    ...(source.progress?.alertedUserIds.map(getUserTopic) ?? []),
  ];
}

/** Set by the server once a later check-in has superseded the record. */
export const isArchivedSchema = z.boolean().default(false);

/** The audience in sync of an archived source, which is its owner alone. Undefined for any other, and for an alarm. */
export function findArchiveTopics(source: EmergencySource & { isArchived: boolean }): Topic[] | undefined {
  return source.isArchived && !source.progress ? [getUserTopic(source.userId)] : undefined;
}

export function redactSource<Source extends EmergencySource>(source: Source, viewer: Viewer): Source {
  const { progress, userId } = source;
  if (userId !== viewer.userId || !progress || progress.emergencyId === progress.episodeId) return source;
  return { ...source, progress: { ...progress, emergencyId: progress.episodeId } };
}

export function isOthersAlarm({ userId, progress }: EmergencySource, frozenViewer: FrozenViewer): boolean {
  return userId !== frozenViewer.userId && progress !== null;
}
