import type { Language } from './i18n';

export const ROLES = ['worker', 'manager', 'responder', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The authenticated user on whose behalf data is read or written. */
export interface Viewer {
  orgId: string;
  userId: string;
  sessionId: string;
  displayName: string;
  role: Role;
  language: Language;
  teamIds: string[];
  /** The teams that the user manages or oversees. */
  managedTeamIds: string[];
  oversees?: 'all' | string[];
  /** The session predates a restore from backup, so it may have been revoked since. */
  isRestricted?: boolean;
  /**
   * Set for a session that was open when its user's phone was marked as lost. It is `tracked` while their
   * emergency is open, so that it goes on sending positions, and must otherwise wipe itself.
   */
  lostPhone?: 'tracked' | 'revoked' | null;
  /**
   * Set while the user is under duress. They then get nothing new about their colleagues' alarms and
   * positions. In place of the open ones that they held they get these copies, by id.
   */
  frozenView?: { frozenAt: string; records: Record<string, unknown> } | null;
  /** Increases when a frozen view ends, which makes the user's clients fetch what was withheld. */
  syncGeneration?: number | null;
}

export interface FrozenViewer {
  userId: string;
  frozenAt: string;
}

export function managesAnyTeam(viewer: Viewer, teamIds: readonly string[]): boolean {
  return teamIds.some((teamId) => viewer.managedTeamIds.includes(teamId));
}

/** An admin who is listed as a team's manager can do all that a manager can. */
export function hasManagerRights({ role, managedTeamIds }: Pick<Viewer, 'role' | 'managedTeamIds'>): boolean {
  return role === 'manager' || managedTeamIds.length > 0;
}
