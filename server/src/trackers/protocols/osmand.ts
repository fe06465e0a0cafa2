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

const partSchema = makeLenient(z.record(z.string(), z.unknown()));

const jsonSchema = z.object({
  device_id: identifierSchema,
  location: makeLenient(z.looseObject({ coords: partSchema, battery: partSchema, extras: partSchema })),
});

function readJsonReport(fields: Record<string, unknown>): DeviceReport {
  const { device_id: identifier, location } = parseInput(jsonSchema, fields);
  const { coords, battery, extras, timestamp } = location ?? {};
  return {
    identifiers: [identifier],
    time: readTime(timestamp),
    fix: readFix(coords?.latitude, coords?.longitude, coords?.accuracy),
    batteryLevel: readBatteryLevel(battery?.level, 1),
    alarm: readAlarm(extras?.alarm, location?.alarm),
  };
}

function readFormReport(fields: Record<string, unknown>): DeviceReport {
  const { id } = parseInput(z.object({ id: identifierSchema }), { id: fields.id ?? fields.deviceid });
  const [lat, lng] =
    typeof fields.location === 'string' ? fields.location.split(',') : [fields.lat, fields.lon];
  const isValid = fields.valid !== 'false' && fields.valid !== '0';
  return {
    identifiers: [id],
    time: readTime(fields.timestamp),
    fix: isValid ? readFix(lat, lng, fields.accuracy) : undefined,
    batteryLevel: readBatteryLevel(fields.batt, 100),
    alarm: readAlarm(fields.alarm),
  };
}

/** The OsmAnd protocol, as Traccar Client sends it. `fields` are those of the query, and of a form or JSON body. */
export function readOsmandReports(fields: Record<string, unknown>): DeviceReport[] {
  return ['device_id' in fields ? readJsonReport(fields) : readFormReport(fields)];
}
