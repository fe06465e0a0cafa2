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
  managedTeamIds: string[];
}

export function managesAnyTeam(viewer: Viewer, teamIds: readonly string[]): boolean {
  return teamIds.some((teamId) => viewer.managedTeamIds.includes(teamId));
}
