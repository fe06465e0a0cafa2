import { compact } from 'es-toolkit';
import type { Formatter } from '../formatting';
import type { Translate } from '../i18n';
import type { MemberStatus } from './member-status';
import { memberMessages } from './messages';

export interface MemberDetail {
  kind: 'silence' | 'timer' | 'checkIn' | 'geofence' | 'position' | 'battery';
  text: string;
}

export function listMemberDetails(
  status: MemberStatus,
  { now, isPresenceLoaded }: { now: number; isPresenceLoaded: boolean },
  t: Translate,
  { formatAge, formatRecentTime }: Formatter,
): MemberDetail[] {
  const { user, activeTimer, lastCheckInAt, latestGeofenceEvent: event, silentSince, presence } = status;
  const positionAt = presence?.lastLocation?.at;
  const batteryLevel = presence?.batteryLevel ?? null;
  return compact<MemberDetail | false | undefined>([
    silentSince !== null && {
      kind: 'silence',
      text: t(memberMessages.silentSince, { time: formatRecentTime(silentSince, now) }),
    },
    activeTimer && {
      kind: 'timer',
      text: t(memberMessages.timer, {
        task: activeTimer.task,
        time: formatRecentTime(activeTimer.dueAt, now),
      }),
    },
    {
      kind: 'checkIn',
      text: lastCheckInAt
        ? t(memberMessages.lastCheckIn, { age: formatAge(lastCheckInAt, now) })
        : t(memberMessages.noCheckIn),
    },
    event && {
      kind: 'geofence',
      text: t(memberMessages.geofenceEvent, {
        kind: event.kind,
        name: event.geofenceName,
        age: formatAge(event.at, now),
      }),
    },
    isPresenceLoaded &&
      !user.offDuty && {
        kind: 'position',
        text: positionAt
          ? t(memberMessages.position, { age: formatAge(positionAt, now) })
          : t(memberMessages.noPosition),
      },
    batteryLevel !== null && { kind: 'battery', text: t(memberMessages.battery, { level: batteryLevel }) },
  ]);
}
