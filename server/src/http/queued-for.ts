import { DAY_MS } from '@safety/core/time';
import { clamp } from 'es-toolkit';

const MAX_QUEUED_FOR_MS = 30 * DAY_MS;

/** An absent or absurd value is clamped, never refused. */
export function parseQueuedForMs(value: unknown): number {
  return Math.round(clamp(Number(value) || 0, 0, MAX_QUEUED_FOR_MS));
}
