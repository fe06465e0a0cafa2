import type { Org, Team, User } from '@safety/core/accounts/records';
import type { EmergencyProgress } from '@safety/core/emergencies/sources';

/** The most that the subject's phone can truthfully say about their open emergency. */
export type AlarmStatus = 'unsent' | 'nobodyAlerted' | 'notified' | 'reached' | 'acknowledged';

export function getAlarmStatus(progress: EmergencyProgress | null): AlarmStatus {
  if (!progress) return 'unsent';
  if (progress.acknowledgedByName !== null) return 'acknowledged';
  if (progress.hasReachedDevice) return 'reached';
  return progress.alertedUserIds.length > 0 ? 'notified' : 'nobodyAlerted';
}

/** The number of the user's first team that has one, or else the organization's. */
export function findEmergencyNumber(user: User, teams: readonly Team[], org: Org): string | null {
  const teamNumbers = user.teamIds.map((teamId) => teams.find(({ id }) => id === teamId)?.emergencyNumber);
  return teamNumbers.find(Boolean) ?? org.emergencyNumber;
}
