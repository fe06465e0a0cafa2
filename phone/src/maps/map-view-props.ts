import type { Point } from '@safety/core/geography/position';

export interface MapViewProps {
  center: Point;
}
