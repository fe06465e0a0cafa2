import type { Viewer } from '../viewer';
import type { Journey } from './records';

type Reader = Pick<Viewer, 'userId' | 'managedTeamIds'>;

function managesTravellers({ managedTeamIds }: Reader, { teamIds }: Pick<Journey, 'teamIds'>): boolean {
  return teamIds.some((teamId) => managedTeamIds.includes(teamId));
}

/** Staff who may read the trail and report for the travellers. After the journey only managers remain. */
export function watchesJourney(
  reader: Reader,
  journey: Pick<Journey, 'teamIds' | 'onDutyIds' | 'endedAt' | 'emergency'>,
): boolean {
  const { endedAt, onDutyIds, emergency } = journey;
  return (
    managesTravellers(reader, journey) ||
    (!endedAt && onDutyIds.includes(reader.userId)) ||
    (emergency?.isOpen === true && emergency.recipientIds.includes(reader.userId))
  );
}

export function canApproveJourney(reader: Reader, journey: Journey): boolean {
  return managesTravellers(reader, journey) && !journey.userIds.includes(reader.userId);
}

export function awaitsApproval({ needsApproval, approvedBy, endedAt }: Journey): boolean {
  return needsApproval && !approvedBy && !endedAt;
}
