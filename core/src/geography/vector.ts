import type { Point } from './position';

/** Earth-centred coordinates, which have no seam at 180° and no singularity at the poles. */
export type Vector = readonly [x: number, y: number, z: number];

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function toUnitVector({ lat, lng }: Point): Vector {
  const [latitude, longitude] = [toRadians(lat), toRadians(lng)];
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** In radians. */
export function getAngle(a: Vector, b: Vector): number {
  return Math.atan2(Math.hypot(...getCrossProduct(a, b)), getDotProduct(a, b));
}
