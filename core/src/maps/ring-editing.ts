import { toPoint } from '../geography/geometry';
import type { Ring } from '../geography/position';
import { MAX_POLYGON_VERTICES } from '../places/polygon';
import type { MapViewProps } from './map-view';

/** The map props with which a press adds a vertex to `ring` and a drag moves one. */
export function createRingEditingProps(
  ring: Ring,
  onChange: (ring: Ring) => void,
): Pick<MapViewProps, 'handles' | 'onPress' | 'onHandleMove'> {
  return {
    handles: ring.map(toPoint),
    onPress({ lat, lng }) {
      if (ring.length < MAX_POLYGON_VERTICES) onChange([...ring, [lat, lng]]);
    },
    onHandleMove(movedIndex, { lat, lng }) {
      onChange(ring.map((vertex, index) => (index === movedIndex ? [lat, lng] : vertex)));
    },
  };
}
