import { formatCoordinates } from '../formatting';
import type { Point } from '../geography/position';

/** Both coordinates if the pin was moved, otherwise neither. It ignores the rounding of a form's text. */
export function getPointEdit(saved: Point, { lat, lng }: Point): Partial<Point> {
  return formatCoordinates(saved) === formatCoordinates({ lat, lng }) ? {} : { lat, lng };
}
