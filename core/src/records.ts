import type { z } from 'zod';
import { accountRecords } from './accounts/records';
import { alertRecords } from './alerts/records';
import { channelRecords } from './channels/records';
import { emergencyRecords } from './emergencies/records';
import { incidentRecords } from './incidents/records';
import { musterRecords } from './musters/records';
import { placeRecords } from './places/records';
import { CACHE_WINDOW_MS, type RecordRules } from './record-definition';
import { sosRecords } from './sos/records';
import { timerRecords } from './timers/records';
import { getViewerTopics, type Topic } from './topics';
import type { Viewer } from './viewer';

/** Every synced record type, by the name that a change carries. */
export const RECORDS = {
  ...accountRecords,
  ...alertRecords,
  ...channelRecords,
  ...emergencyRecords,
  ...incidentRecords,
  ...musterRecords,
  ...placeRecords,
  ...sosRecords,
  ...timerRecords,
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

/** The redacted record, or null if it does not exist or `viewer` is outside its audience. */
export function presentRecord<Type extends RecordType>(
  viewer: Viewer,
  type: Type,
  record: RecordOf<Type> | undefined,
): RecordOf<Type> | null {
  return record && canSeeRecord(viewer, type, record) ? redactRecord(viewer, type, record) : null;
}

/** The time at which the record leaves sync and client caches; `Infinity` if it stays. */
export function getCacheExpiryTime<Type extends RecordType>(type: Type, record: RecordOf<Type>): number {
  const windowStart = RULES[type].getCacheWindowStart?.(record);
  return windowStart ? Date.parse(windowStart) + CACHE_WINDOW_MS : Infinity;
}
