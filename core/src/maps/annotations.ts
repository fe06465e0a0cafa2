import type { Point, Ring } from '../geography/position';
import type { AssemblyPoint, Geofence, Poi } from '../places/records';

export interface ApproximatePoint extends Point {
  accuracyM?: number | null;
}

export interface PersonMarker extends ApproximatePoint {
  /** Returned by a selection: a user's id or an emergency's. */
  id: string;
  name: string;
}

/** Everything but incidents that a map can show over its basemap. */
export interface MapAnnotations {
  pois?: readonly Poi[];
  assemblyPoints?: readonly Pick<AssemblyPoint, 'id' | 'name' | 'lat' | 'lng'>[];
  geofences?: readonly Geofence[];
  people?: readonly PersonMarker[];
  emergencies?: readonly PersonMarker[];
  /** A plain dot, such as the user's own position. */
  position?: ApproximatePoint | null;
  /** Oldest first. */
  trail?: readonly Point[];
  /** The waypoints of journeys, which are joined by straight lines. */
  routes?: readonly (readonly (Point & { name: string })[])[];
  /** A polygon being drawn, with any number of vertices. */
  draftRing?: Ring;
}
