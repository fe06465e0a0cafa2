import { hasManagerRights, type Role, type Viewer } from './viewer';

/** An audience. A viewer sees a record if they hold at least one of its topics. */
export type Topic = string;

export const EVERYONE_TOPIC: Topic = 'everyone';
/** Held by everyone. Separate from `EVERYONE_TOPIC` so that a first sync sends these records last. */
export const VERIFIED_INCIDENTS_TOPIC: Topic = 'incidents';
/** Held by managers, and by admins who manage a team. */
export const UNVERIFIED_INCIDENTS_TOPIC: Topic = 'reports';

/** Held by one user, like `getUserTopic`, but a first sync sends these records first. */
export const getUrgentTopic = (userId: string): Topic => `urgent:${userId}`;
export const getUserTopic = (userId: string): Topic => `user:${userId}`;
/** Held by one user, like `getUserTopic`, but a first sync sends these records with the other reports. */
export const getReporterTopic = (userId: string): Topic => `reporter:${userId}`;
export const getRoleTopic = (role: Role): Topic => `role:${role}`;
export const getTeamMembersTopic = (teamId: string): Topic => `members:${teamId}`;
export const getTeamManagersTopic = (teamId: string): Topic => `managers:${teamId}`;

/** The audience of personal data: the person and the managers of their teams. */
export function getPersonalTopics(userId: string, teamIds: readonly string[]): Topic[] {
  return [getUserTopic(userId), ...teamIds.map(getTeamManagersTopic)];
}

/** The viewer's topics, in the order in which a first sync sends them. */
export function getViewerTopics(viewer: Viewer): Topic[] {
  return [
    getUrgentTopic(viewer.userId),
    getUserTopic(viewer.userId),
    ...viewer.teamIds.map(getTeamMembersTopic),
    EVERYONE_TOPIC,
    ...viewer.managedTeamIds.map(getTeamManagersTopic),
    getRoleTopic(viewer.role),
    getReporterTopic(viewer.userId),
    ...(hasManagerRights(viewer) ? [UNVERIFIED_INCIDENTS_TOPIC] : []),
    VERIFIED_INCIDENTS_TOPIC,
  ];
}

/**
 * The parts of a first sync, in order: the viewer's own and the organization's shared records,
 * the records of the people whom they manage or administer, unverified reports, verified incidents.
 */
export const SYNC_STAGES = ['essentials', 'people', 'reports', 'incidents'] as const;
export type SyncStage = (typeof SYNC_STAGES)[number];

export function getSyncStage(viewer: Viewer, topic: Topic): SyncStage {
  if (topic === VERIFIED_INCIDENTS_TOPIC) return 'incidents';
  if (topic === UNVERIFIED_INCIDENTS_TOPIC || topic === getReporterTopic(viewer.userId)) return 'reports';
  const topics = getViewerTopics(viewer);
  return topics.indexOf(topic) > topics.indexOf(EVERYONE_TOPIC) ? 'people' : 'essentials';
}
