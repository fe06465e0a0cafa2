import { getBoundingCircle, isInsideRing, toPoint, type Circle } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { OFFSHORE_RANGE_KM, type FeedSettings } from '@safety/core/hazards/endpoints';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { getDestination } from '@safety/core/maps/geojson';
import { clamp, range } from 'es-toolkit';
import { findCountryCode } from '../../geography/geography';
import type { Hazard } from '../hazard';

/** Finds the smallest island state, whose territorial waters are 44 km across. */
const SAMPLE_SPACING_M = 25_000;
const MAX_SAMPLE_COUNT = 5000;
const GOLDEN_ANGLE_DEGREES = 137.508;

/** Evenly spread over the circle, on a Fermat spiral. */
function listSamplePoints({ lat, lng, radiusM }: Circle): Point[] {
  const count = clamp(Math.ceil(Math.PI * (radiusM / SAMPLE_SPACING_M) ** 2), 1, MAX_SAMPLE_COUNT);
  return range(count).map((index) =>
    getDestination({ lat, lng }, radiusM * Math.sqrt(index / count), index * GOLDEN_ANGLE_DEGREES),
  );
}

function affectsAnyCountry(hazard: Hazard, countryCodes: (string | null)[]): boolean {
  if (isUnplaced(hazard)) return !hazard.countryCode || countryCodes.includes(hazard.countryCode);
  const isInCountry = (point: Point): boolean => countryCodes.includes(findCountryCode(point));
  if (isInCountry(hazard)) return true;
  const isAtSea = findCountryCode(hazard) === null;
  if (isAtSea && listSamplePoints({ ...hazard, radiusM: OFFSHORE_RANGE_KM * 1000 }).some(isInCountry))
    return true;
  return (hazard.area ?? []).some(
    (ring) =>
      ring.map(toPoint).some(isInCountry) ||
      listSamplePoints(getBoundingCircle(ring)).some(
        (point) => isInCountry(point) && isInsideRing(point, ring),
      ),
  );
}

export function matchesFeedFilter(hazard: Hazard, { minSeverity, countryCodes }: FeedSettings): boolean {
  return (
    hazard.severity >= minSeverity && (countryCodes.length === 0 || affectsAnyCountry(hazard, countryCodes))
  );
}
