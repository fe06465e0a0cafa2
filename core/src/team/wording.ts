import { compact } from 'es-toolkit';
import { formatWelfareFlag } from '../emergencies/welfare-flags';
import type { Formatter } from '../formatting';
import type { Translate } from '../i18n';
import { hasCrossedBack } from '../places/geofence-rule';
import { formatTimerTask } from '../timers/records';
import type { MemberStatus } from './member-status';
import { memberMessages } from './messages';

export interface MemberDetail {
  kind: 'welfare' | 'silence' | 'timer' | 'journey' | 'checkIn' | 'geofence' | 'position' | 'battery';
  text: string;
}

/** A phone reports no crossing while its owner is off duty, so the latest event can be out of date. */
function formatGeofenceStatus(
  { user, latestGeofenceEvent: event, latestGeofence: geofence, presence }: MemberStatus,
  t: Translate,
  formatAge: (at: string) => string,
): string | undefined {
  if (!event || !geofence || user.offDuty) return undefined;
  const { kind, at } = event;
  const { name, polygon } = geofence;
  const position = presence?.lastLocation;
  return position && position.at > at && hasCrossedBack(kind, polygon, position)
    ? t(kind === 'enter' ? memberMessages.outsideGeofence : memberMessages.insideGeofence, { name })
    : t(memberMessages.geofenceEvent, { kind, name, age: formatAge(at) });
}

export function listMemberDetails(
  status: MemberStatus,
  { now, isPresenceLoaded }: { now: number; isPresenceLoaded: boolean },
  t: Translate,
  { formatAge, formatRecentTime }: Formatter,
): MemberDetail[] {
  const { user, activeTimer, lastCheckInAt, silentSince, presence } = status;
  const positionAt = presence?.lastLocation?.at;
  const batteryLevel = presence?.batteryLevel ?? null;
  const geofenceText = formatGeofenceStatus(status, t, (at) => formatAge(at, now));
  return compact<MemberDetail | false | undefined>([
    status.welfareFlag && { kind: 'welfare', text: formatWelfareFlag(status.welfareFlag, t) },
    silentSince !== null && {
      kind: 'silence',
      text: t(memberMessages.silentSince, { time: formatRecentTime(silentSince, now) }),
    },
    activeTimer && {
      kind: 'timer',
      text: t(memberMessages.timer, {
        task: formatTimerTask(activeTimer),
        time: formatRecentTime(activeTimer.dueAt, now),
      }),
    },
    status.journey && { kind: 'journey', text: t(memberMessages.journey, { title: status.journey.title }) },
    {
      kind: 'checkIn',
      text: lastCheckInAt
        ? t(memberMessages.lastCheckIn, { age: formatAge(lastCheckInAt, now) })
        : t(memberMessages.noCheckIn),
    },
    geofenceText !== undefined && { kind: 'geofence', text: geofenceText },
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
