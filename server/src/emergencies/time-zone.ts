import lookUpTimeZone from '@photostructure/tz-lookup';
import type { EmergencyDetails } from '@safety/core/emergencies/records';
import type { Point } from '@safety/core/geography/position';
import { IANAZone } from 'luxon';

/** Null if the zone is newer than Node's time zone data. */
export function findTimeZone({ lat, lng }: Point, now: number): EmergencyDetails['timeZone'] {
  const zone = IANAZone.create(lookUpTimeZone(lat, lng));
  return zone.isValid ? { name: zone.name, offsetMinutes: zone.offset(now) } : null;
}
