import { groupBy, maxBy } from 'es-toolkit';
import type { User } from '../accounts/records';
import { findOpenTimerCause } from '../emergencies/causes';
import { listOpenEmergencies } from '../emergencies/order';
import type { DuressWarning, Emergency } from '../emergencies/records';
import { listSubjectUserIds } from '../emergencies/subjects';
import { isFlagCurrent, type WelfareFlag } from '../emergencies/welfare-flags';
import { hasOpenAlarm } from '../journeys/board';
import { isUnderWay, type Journey } from '../journeys/records';
import type { AlarmRecords } from '../musters/alarms';
import { findOwnAnswer } from '../musters/answers';
import { hasOpenHelpCall, isOpenRollCall, type Roster, type TeamResponse } from '../musters/records';
import type { Geofence, GeofenceEvent } from '../places/records';
import type { Presence } from '../presence/presence';
import type { Sos } from '../sos/records';
import { MINUTE_MS } from '../time';
import type { SafetyTimer } from '../timers/records';

export const SILENT_PHONE_MS = 30 * MINUTE_MS;
const LOW_BATTERY_LEVEL = 0.15;

/** Why a member needs a manager's attention, most urgent first. */
export const CONCERNS = [
  'duress',
  'sos',
  'needsHelp',
  'journeyAlarm',
  'timerMissed',
  'otherEmergency',
  'timerOverdue',
  'noResponse',
  'phoneLost',
  'phoneSilent',
  'geofenceOff',
  'lowBattery',
] as const;
export type Concern = (typeof CONCERNS)[number];

export const EMERGENCY_CONCERNS: readonly Concern[] = [
  'duress',
  'sos',
  'needsHelp',
  'journeyAlarm',
  'timerMissed',
  'otherEmergency',
];

export interface TeamRecords extends AlarmRecords {
  rosters: readonly Roster[];
  geofences: readonly Geofence[];
  geofenceEvents: readonly GeofenceEvent[];
}

/** What synced records say about a member. It does not depend on the time or on presence. */
export interface MemberActivity {
  user: User;
  openDuress: DuressWarning | undefined;
  /** Known only to a manager whom it has alerted. */
  openEmergency: Emergency | undefined;
  /** Undefined once a later check-in outranks it. */
  welfareFlag: WelfareFlag | undefined;
  openSos: Sos | undefined;
  openHelpCall: TeamResponse | undefined;
  activeTimer: SafetyTimer | undefined;
  /** Under way or in an alarm. */
  journey: Journey | undefined;
  /** The latest "I'm OK" or "I'm safe" that they sent themselves. */
  lastCheckInAt: string | undefined;
  /** Whether an open request, sent since the last check-in, is unanswered. */
  hasUnansweredRequest: boolean;
  latestGeofenceEvent: GeofenceEvent | undefined;
  /** The geofence of that event, unless it has been deleted. */
  latestGeofence: Geofence | undefined;
  isWatched: boolean;
}

export interface MemberStatus extends MemberActivity {
  presence: Presence | undefined;
  /** The last contact of an on-duty member's phone, once it is `SILENT_PHONE_MS` old. */
  silentSince: string | null;
  /** Most urgent first. */
  concerns: Concern[];
}

function indexByUserId<Value extends { userId: string }>(
  values: readonly Value[],
): (userId: string) => Value[] {
  const groups: Partial<Record<string, Value[]>> = groupBy(values, ({ userId }) => userId);
  return (userId) => groups[userId] ?? [];
}

export function listMemberActivities(members: readonly User[], records: TeamRecords): MemberActivity[] {
  const openRequestIds = new Set(records.requests.filter(isOpenRollCall).map(({ id }) => id));
  const getOpenMemberships = indexByUserId(
    records.rosters
      .filter(({ requestId }) => openRequestIds.has(requestId))
      .flatMap((roster) => roster.members.map(({ userId }) => ({ userId, roster }))),
  );
  const openEmergencies = listOpenEmergencies(records.emergencies);
  const getEmergencies = indexByUserId(
    openEmergencies.flatMap((emergency) =>
      listSubjectUserIds(emergency).map((userId) => ({ userId, emergency })),
    ),
  );
  const getJourneys = indexByUserId(
    [...records.journeys.filter(hasOpenAlarm), ...records.journeys.filter(isUnderWay)].flatMap((journey) =>
      journey.userIds.map((userId) => ({ userId, journey })),
    ),
  );
  const getSos = indexByUserId(records.sos);
  const getTimers = indexByUserId(records.timers);
  const getResponses = indexByUserId(records.responses);
  const getGeofenceEvents = indexByUserId(records.geofenceEvents);
  const watchedIds = new Set(records.geofences.flatMap(({ watchedUserIds }) => watchedUserIds));
  const geofencesById = new Map(records.geofences.map((geofence) => [geofence.id, geofence]));

  return members.map((user) => {
    const timers = getTimers(user.id);
    const responses = getResponses(user.id);
    const checkInTimestamps = [
      ...timers.flatMap((timer) => timer.lastCheckInAt ?? []),
      ...responses.map(findOwnAnswer).flatMap((answer) => (answer?.answer === 'ok' ? answer.at : [])),
    ];
    const lastCheckInAt = checkInTimestamps.sort().at(-1);
    const isUnanswered = ({ requestId, createdAt }: Roster): boolean =>
      createdAt >= (lastCheckInAt ?? '') && !responses.some((response) => response.requestId === requestId);
    const latestGeofenceEvent = maxBy(getGeofenceEvents(user.id), ({ at }) => Date.parse(at));
    return {
      user,
      openDuress: records.duressWarnings.find(({ id }) => id === user.id),
      openEmergency: getEmergencies(user.id)[0]?.emergency,
      welfareFlag: records.welfareFlags.find(
        (flag) => flag.id === user.id && isFlagCurrent(flag, lastCheckInAt),
      ),
      openSos: getSos(user.id).find(({ state }) => state !== 'resolved'),
      openHelpCall: responses.find(hasOpenHelpCall),
      activeTimer: timers.find(({ endedAt }) => !endedAt),
      journey: getJourneys(user.id)[0]?.journey,
      lastCheckInAt,
      hasUnansweredRequest: getOpenMemberships(user.id).some(({ roster }) => isUnanswered(roster)),
      latestGeofenceEvent,
      latestGeofence: latestGeofenceEvent && geofencesById.get(latestGeofenceEvent.geofenceId),
      isWatched: watchedIds.has(user.id),
    };
  });
}

/** Silence is judged at `presenceTime`, the latest time for which `presence` is known to be current. */
export function getMemberStatus(
  activity: MemberActivity,
  presence: Presence | undefined,
  { now, presenceTime }: { now: number; presenceTime: number },
): MemberStatus {
  const { user, activeTimer, journey, openEmergency, isWatched } = activity;
  const isWorking = !user.offDuty || activeTimer !== undefined || journey !== undefined;
  const isSilent =
    isWorking &&
    presence !== undefined &&
    presenceTime - Date.parse(presence.lastContactAt) >= SILENT_PHONE_MS;
  const hasConcern: Record<Concern, boolean> = {
    duress: activity.openDuress !== undefined,
    sos: activity.openSos !== undefined,
    needsHelp: activity.openHelpCall !== undefined,
    journeyAlarm: journey !== undefined && hasOpenAlarm(journey),
    timerMissed:
      (activeTimer !== undefined && activeTimer.state !== 'running') ||
      (openEmergency !== undefined && findOpenTimerCause(openEmergency) !== undefined),
    otherEmergency: activity.welfareFlag !== undefined,
    timerOverdue: activeTimer?.state === 'running' && Date.parse(activeTimer.dueAt) <= now,
    noResponse: activity.hasUnansweredRequest,
    phoneLost: Boolean(user.phoneLostAt),
    // A phone reports from the background only for a geofence or a timer; otherwise silence is normal.
    phoneSilent: isSilent && (isWatched || activeTimer !== undefined),
    geofenceOff: isWatched && !user.offDuty && presence?.hasBackgroundLocation === false,
    lowBattery: isWorking && (presence?.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL,
  };
  return {
    ...activity,
    presence,
    silentSince: isSilent ? presence.lastContactAt : null,
    concerns: CONCERNS.filter((concern) => hasConcern[concern]),
  };
}

function getAttentionRank({ concerns: [mainConcern], activeTimer, user }: MemberStatus): number {
  if (mainConcern) return CONCERNS.indexOf(mainConcern);
  if (activeTimer) return CONCERNS.length;
  return CONCERNS.length + (user.offDuty ? 2 : 1);
}

/** Concerns by urgency, then running timers, then everyone else, with those off duty last. */
export function compareByAttention(first: MemberStatus, second: MemberStatus): number {
  return getAttentionRank(first) - getAttentionRank(second);
}
