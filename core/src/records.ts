import { isEqual, omit } from 'es-toolkit';
import type { z } from 'zod';
import { accountRecords } from './accounts/records';
import { alertRecords } from './alerts/records';
import { caseRecords } from './cases/records';
import { channelRecords } from './channels/records';
import { retiredPinRecords } from './emergencies/pins/records';
import { emergencyRecords } from './emergencies/records';
import { welfareRecords } from './emergencies/welfare-flags';
import { incidentRecords } from './incidents/records';
import { journeyRecords } from './journeys/records';
import { isKeptOnLostPhone } from './lost-phones/own-records';
import { musterRecords } from './musters/records';
import { placeRecords } from './places/records';
import { privacyRecords } from './privacy/records';
import { procedureRecords } from './procedures/records';
import { CACHE_WINDOW_MS, type RecordRules } from './record-definition';
import { rotaRecords } from './rotas/records';
import { sosRecords } from './sos/records';
import { textRecords } from './texts/records';
import { timerRecords } from './timers/records';
import { getViewerTopics, type Topic } from './topics';
import { trackerRecords } from './trackers/records';
import type { FrozenViewer, Viewer } from './viewer';

/** Every synced record type, by the name that a change carries. */
export const RECORDS = {
  ...accountRecords,
  ...alertRecords,
  ...channelRecords,
  ...emergencyRecords,
  ...incidentRecords,
  ...musterRecords,
  ...placeRecords,
  ...procedureRecords,
  ...sosRecords,
  ...timerRecords,
  ...retiredPinRecords,
  ...welfareRecords,
  ...textRecords,
  ...caseRecords,
  ...journeyRecords,
  ...privacyRecords,
  ...rotaRecords,
  ...trackerRecords,
};

export type RecordType = keyof typeof RECORDS;
export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];

type RecordsByType = { [Type in RecordType]: z.output<(typeof RECORDS)[Type]['schema']> };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];
export type AnyRecord = RecordOf<RecordType>;

const RULES: { [Type in RecordType]: RecordRules<RecordOf<Type>> } = RECORDS;

export function getRecordTopics<Type extends RecordType>(type: Type, record: RecordOf<Type>): Topic[] {
  return RULES[type].getTopics(record);
}

export function canSeeRecord<Type extends RecordType>(
  viewer: Viewer,
  type: Type,
  record: RecordOf<Type>,
): boolean {
  const viewerTopics = getViewerTopics(viewer);
  return (
    record.orgId === viewer.orgId &&
    getRecordTopics(type, record).some((topic) => viewerTopics.includes(topic))
  );
}

/** Every record passes through this function on its way out: REST, sync, the socket and exports. */
export function redactRecord<Type extends RecordType>(
  viewer: Viewer,
  type: Type,
  record: RecordOf<Type>,
): RecordOf<Type> {
  return RULES[type].redact?.(record, viewer) ?? record;
}

export function isRecordWithheld<Type extends RecordType>(
  frozenViewer: FrozenViewer,
  type: Type,
  record: RecordOf<Type>,
): boolean {
  return RULES[type].isWithheld?.(record, frozenViewer) ?? false;
}

/** The record itself, unless `viewer` is under duress or on a lost phone: then it may be a frozen copy, or nothing. */
export function applyFrozenView<Type extends RecordType>(
  { userId, frozenView, lostPhone }: Viewer,
  type: Type,
  record: RecordOf<Type>,
): RecordOf<Type> | undefined {
  if (lostPhone && !isKeptOnLostPhone(userId, type, record)) return undefined;
  if (!frozenView || !isRecordWithheld({ userId, frozenAt: frozenView.frozenAt }, type, record))
    return record;
  return frozenView.records[record.id] as RecordOf<Type> | undefined;
}

/** The redacted record, or null if it does not exist or `viewer` may not receive it. */
export function presentRecord<Type extends RecordType>(
  viewer: Viewer,
  type: Type,
  record: RecordOf<Type> | undefined,
): RecordOf<Type> | null {
  const shown = record && canSeeRecord(viewer, type, record) && applyFrozenView(viewer, type, record);
  return shown ? redactRecord(viewer, type, shown) : null;
}

export function isRecordCritical<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type> | undefined,
): boolean {
  return record !== undefined && RULES[type].isCritical?.(record) === true;
}

export function isServerOnlyChange(type: RecordType, previous: AnyRecord, current: AnyRecord): boolean {
  const { serverFields } = RECORDS[type];
  const omitServerFields = (record: Record<string, unknown>): object => omit(record, serverFields ?? []);
  return serverFields !== undefined && isEqual(omitServerFields(previous), omitServerFields(current));
}

/** The time at which the record leaves sync and client caches; `Infinity` if it stays. */
export function getCacheExpiryTime<Type extends RecordType>(type: Type, record: RecordOf<Type>): number {
  const windowStart = RULES[type].getCacheWindowStart?.(record);
  return windowStart ? Date.parse(windowStart) + CACHE_WINDOW_MS : Infinity;
}
