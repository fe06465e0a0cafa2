import { isSafeOutcome, type EmergencyKind } from '../emergencies/causes';
import type { DuressWarning, Emergency } from '../emergencies/records';
import { listSubjectUserIds } from '../emergencies/subjects';
import { getFlagKind, isFlagCurrent, type WelfareFlag } from '../emergencies/welfare-flags';
import { hasOpenAlarm } from '../journeys/board';
import type { Journey } from '../journeys/records';
import type { Sos } from '../sos/records';
import type { SafetyTimer } from '../timers/records';
import type { Answer, TeamRequest, TeamResponse } from './records';

/** An emergency that is open, or was closed without an all-clear. On a board it outranks "I'm OK" and no answer. */
export interface PersonAlarm extends Pick<WelfareFlag, 'kind' | 'outcome' | 'at'> {
  userId: string;
  /** Empty if the viewer cannot know it. */
  openedAt: string;
  /** For a call for help, the id of its request. */
  refId?: string;
}

export const ALARM_FIELDS = [
  'subjectId',
  'subjectType',
  'travellerIds',
  'kind',
  'refId',
  'outcome',
  'openedAt',
  'closedAt',
] as const;

export function toPersonAlarms(emergency: Pick<Emergency, (typeof ALARM_FIELDS)[number]>): PersonAlarm[] {
  const { refId, outcome, openedAt, closedAt } = emergency;
  const kind = getFlagKind(emergency);
  return listSubjectUserIds(emergency).map((userId) => ({
    userId,
    kind,
    refId,
    outcome,
    openedAt,
    at: closedAt ?? openedAt,
  }));
}

function createOpenAlarm(userId: string, kind: EmergencyKind, openedAt: string, refId?: string): PersonAlarm {
  return { userId, kind, refId, outcome: null, openedAt, at: openedAt };
}

interface AlarmSources {
  sos: readonly Sos[];
  timers: readonly SafetyTimer[];
  journeys: readonly Journey[];
  requests: readonly TeamRequest[];
  responses: readonly TeamResponse[];
}

export interface AlarmRecords extends AlarmSources {
  emergencies: readonly Emergency[];
  duressWarnings: readonly DuressWarning[];
  welfareFlags: readonly WelfareFlag[];
}

/** The real alarms that a person's own records show. These never reveal duress. */
export function listSourceAlarms(records: AlarmSources): PersonAlarm[] {
  const drillIds = new Set(records.requests.filter(({ drill }) => drill).map(({ id }) => id));
  return [
    ...records.sos
      .filter(({ progress, drill }) => progress?.isOpen && !drill)
      .map(({ userId, createdAt }) => createOpenAlarm(userId, 'sos', createdAt)),
    ...records.responses
      .filter(({ progress, requestId }) => progress?.isOpen && !drillIds.has(requestId))
      .map(({ userId, at, requestId }) => createOpenAlarm(userId, 'help', at, requestId)),
    ...records.timers
      .filter(({ progress }) => progress?.isOpen)
      .map(({ userId, dueAt }) => createOpenAlarm(userId, 'timer', dueAt)),
    ...records.journeys
      .filter(hasOpenAlarm)
      .flatMap(({ userIds, emergency, departedAt }) =>
        userIds.map((userId) => createOpenAlarm(userId, emergency?.kind ?? 'journey', departedAt ?? '')),
      ),
  ];
}

/** The real alarms that a client knows of. A manager whom an emergency has not alerted holds only the other records. */
export function listPersonAlarms(records: AlarmRecords): PersonAlarm[] {
  const emergencyIds = new Set(records.emergencies.map(({ id }) => id));
  return [
    ...records.duressWarnings
      .filter(({ emergencyId }) => !emergencyIds.has(emergencyId))
      .map(({ id }) => createOpenAlarm(id, 'duress', '')),
    ...records.emergencies
      .filter(({ drill, closedAt, outcome }) => !drill && (!closedAt || (outcome && !isSafeOutcome(outcome))))
      .flatMap(toPersonAlarms),
    ...records.welfareFlags.map(({ id, kind, outcome, at }) => ({
      userId: id,
      kind,
      outcome,
      openedAt: at,
      at,
    })),
    ...listSourceAlarms(records),
  ];
}

/** The one of a person's `alarms` that outranks their safe `answer` to `request`, or their lack of one. */
export function findOutrankingAlarm(
  alarms: readonly PersonAlarm[],
  { id, createdAt, closedAt }: TeamRequest,
  answer: Answer | undefined,
): PersonAlarm | undefined {
  // A call for help in this request is already among the person's answers.
  return alarms.find(
    (alarm) =>
      !(alarm.kind === 'help' && alarm.refId === id && alarm.outcome === null) &&
      (closedAt === null || alarm.openedAt <= closedAt) &&
      isFlagCurrent(alarm, answer?.at ?? createdAt),
  );
}
