import { parseInput } from '@safety/core/problem';
import { z } from 'zod';
import {
  identifierSchema,
  makeLenient,
  readAlarm,
  readBatteryLevel,
  readFix,
  readTime,
  type DeviceReport,
} from './device-report';

const partSchema = makeLenient(z.looseObject({ attributes: makeLenient(z.record(z.string(), z.unknown())) }));

const bodySchema = z.object({
  device: z.object({ uniqueId: identifierSchema }),
  position: partSchema,
  event: partSchema,
});

/** Traccar's JSON forwarding of positions and of events. */
export function readTraccarReports(body: unknown): DeviceReport[] {
  const { device, position, event } = parseInput(bodySchema, body);
  const alarm = readAlarm(position?.attributes?.alarm, event?.attributes?.alarm);
  // An event such as deviceOffline comes from Traccar, and is no sign of life from the device.
  if (!position && !alarm) return [];
  const fix =
    position?.valid === false
      ? undefined
      : readFix(position?.latitude, position?.longitude, position?.accuracy);
  return [
    {
      identifiers: [device.uniqueId],
      // One SOS can be forwarded both as a position and as an event, and the position's time is in both.
      time: readTime(position?.deviceTime ?? event?.eventTime ?? position?.fixTime),
      fix: fix && { ...fix, time: readTime(position?.fixTime) },
      batteryLevel: readBatteryLevel(position?.attributes?.batteryLevel, 100),
      alarm,
    },
  ];
}
