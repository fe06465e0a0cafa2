import { compareNames } from '@safety/core/names';
import type { Override, Schedule } from '@safety/core/rotas/records';

export type DutyStatus =
  | { kind: 'own'; endsAt: string | null }
  | { kind: 'other'; name: string; endsAt: string | null }
  | { kind: 'nobody' }
  /** A hand-off has passed that this device has not heard of. */
  | { kind: 'unknown' };

const hasEnded = ({ endsAt }: { endsAt: string | null }, now: number): boolean =>
  endsAt !== null && Date.parse(endsAt) <= now;

/** Offline, the user's stored shifts still tell when their own duty starts and ends. */
export function getDutyStatus({ onDuty, nextShifts }: Schedule, userId: string, now: number): DutyStatus {
  const ownShift = nextShifts.find((shift) => Date.parse(shift.startsAt) <= now && !hasEnded(shift, now));
  if (ownShift) return { kind: 'own', endsAt: ownShift.endsAt };
  if (!onDuty) return { kind: 'nobody' };
  if (hasEnded(onDuty, now)) return { kind: 'unknown' };
  const { name, endsAt } = onDuty;
  return onDuty.userId === userId ? { kind: 'own', endsAt } : { kind: 'other', name, endsAt };
}

export function listFutureShifts({ nextShifts }: Schedule, now: number): Schedule['nextShifts'] {
  return nextShifts.filter(({ startsAt }) => Date.parse(startsAt) > now);
}

export function findActiveOverride({ overrides }: Schedule, now: number): Override | undefined {
  return overrides
    .filter((override) => Date.parse(override.startsAt) <= now && !hasEnded(override, now))
    .at(-1);
}

/** The rotas on which the user has a turn or a shift, in name order. An admin's cache holds the others too. */
export function selectOwnSchedules(schedules: readonly Schedule[], userId: string): Schedule[] {
  return schedules
    .filter(
      ({ userIds, onDuty, nextShifts }) =>
        userIds.includes(userId) || onDuty?.userId === userId || nextShifts.length > 0,
    )
    .sort((first, second) => compareNames(first.name, second.name));
}
