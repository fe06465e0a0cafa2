import { isEqual } from 'es-toolkit';
import { getSignedDistanceToRingM } from '../geography/geometry';
import type { Fix, Point, Ring } from '../geography/position';
import { SECOND_MS } from '../time';
import type { Geofence, GeofenceEventKind } from './records';

export const HYSTERESIS_M = 50;
const ACCURACY_WINDOW_MS = 30 * SECOND_MS;
const MAX_ACCURACY_RATIO = 2;

type Outline = Pick<Geofence, 'id' | 'polygon'>;

export interface Containment {
  geofenceId: string;
  /** The outline against which `isInside` was judged. */
  polygon: Ring;
  isInside: boolean;
}

export interface GeofenceState {
  containments: Containment[];
  /** The fixes accepted within `ACCURACY_WINDOW_MS` of the newest one, oldest first. */
  recentFixes: { time: number; accuracyM: number }[];
}

export interface Crossing {
  geofenceId: string;
  kind: GeofenceEventKind;
}

export const INITIAL_GEOFENCE_STATE: GeofenceState = { containments: [], recentFixes: [] };

/** Undefined until a fix has been judged against the geofence's current outline. */
export function findContainment(state: GeofenceState, { id, polygon }: Outline): Containment | undefined {
  return state.containments.find(
    (containment) => containment.geofenceId === id && isEqual(containment.polygon, polygon),
  );
}

function judgeIsInside(wasInside: boolean | undefined, signedDistanceM: number, accuracyM: number): boolean {
  if (wasInside === undefined) return signedDistanceM <= 0;
  if (wasInside) return signedDistanceM <= Math.max(HYSTERESIS_M, accuracyM);
  return signedDistanceM <= 0 && accuracyM <= Math.max(HYSTERESIS_M, -signedDistanceM);
}

/** Judges one fix against the geofences that watch the user. */
export function applyFix(
  state: GeofenceState,
  geofences: readonly Outline[],
  fix: Fix,
): { state: GeofenceState; crossings: Crossing[] } {
  const { time, accuracyM } = fix;
  const crossings: Crossing[] = [];
  if (accuracyM === null) return { state, crossings };

  const recentFixes = state.recentFixes.filter((recent) => time - recent.time <= ACCURACY_WINDOW_MS);
  const isSuperseded = recentFixes.some(
    (recent) => recent.time > time || accuracyM > MAX_ACCURACY_RATIO * recent.accuracyM,
  );
  if (isSuperseded) return { state, crossings };

  const containments = geofences.map((geofence) => {
    const { id: geofenceId, polygon } = geofence;
    const wasInside = findContainment(state, geofence)?.isInside;
    const isInside = judgeIsInside(wasInside, getSignedDistanceToRingM(fix, polygon), accuracyM);
    if (wasInside === !isInside) crossings.push({ geofenceId, kind: isInside ? 'enter' : 'exit' });
    return { geofenceId, polygon, isInside };
  });
  return { state: { containments, recentFixes: [...recentFixes, { time, accuracyM }] }, crossings };
}

/** Whether `position` is across the outline from where an event of `kind` left the person. */
export function hasCrossedBack(
  kind: GeofenceEventKind,
  polygon: Ring,
  position: Point & { accuracyM: number | null },
): boolean {
  if (position.accuracyM === null) return false;
  const wasInside = kind === 'enter';
  return (
    judgeIsInside(wasInside, getSignedDistanceToRingM(position, polygon), position.accuracyM) !== wasInside
  );
}
