import { MAX_FRESH_FIX_AGE_MS } from '@safety/core/emergencies/position-report';
import type { Position } from '@safety/core/geography/position';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import type { Tracker } from '@safety/core/trackers/records';
import { v5 as createUuidV5 } from 'uuid';
import { parseQueuedForMs } from '../http/queued-for';
import type { DeviceReport } from './protocols/device-report';

/** A satellite link adds minutes. A report that took longer than this no longer describes the present. */
const MAX_REPORT_DELAY_MS = 10 * MINUTE_MS;

/** A report on the server's clock. */
export interface DatedReport extends Pick<DeviceReport, 'alarm' | 'text' | 'batteryLevel'> {
  identifier: string;
  /** The same when a service sends the report again. Null if it has no time to tell it from another. */
  eventId: string | null;
  /** When it was sent, as the origin of an alarm: like a queued write's, an absurd age is clamped. */
  at: string;
  /** The time that the device gave, if the report took longer than `MAX_REPORT_DELAY_MS`. */
  delayedSince: string | null;
  position: Position | null;
}

function getEventId(sourceId: string, { time, alarm, text }: DeviceReport): string | null {
  if (time === undefined || !(alarm ?? text)) return null;
  return createUuidV5(JSON.stringify(['tracker', sourceId, time, alarm, text]), createUuidV5.URL);
}

/** A time in the future counts as now, because it would otherwise beat every true one. */
export function dateReport(report: DeviceReport, tracker: Tracker | undefined, now: number): DatedReport {
  const { time = now, fix, batteryLevel, alarm, text } = report;
  const identifier = tracker?.identifier ?? report.identifiers[0];
  const fixTime = Math.min(fix?.time ?? time, now);
  const isDelayed = now - time > MAX_REPORT_DELAY_MS;
  return {
    identifier,
    eventId: getEventId(tracker?.id ?? identifier, report),
    at: toTimestamp(now - parseQueuedForMs(now - time)),
    delayedSince: isDelayed ? toTimestamp(time) : null,
    position: fix
      ? {
          lat: fix.lat,
          lng: fix.lng,
          accuracyM: fix.accuracyM,
          at: toTimestamp(fixTime),
          stale: now - fixTime > MAX_FRESH_FIX_AGE_MS,
        }
      : null,
    // A battery level is stored with the time of its arrival.
    batteryLevel: isDelayed ? undefined : batteryLevel,
    alarm,
    text,
  };
}
