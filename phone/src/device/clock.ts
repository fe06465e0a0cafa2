import { systemClock } from '@safety/client/system-clock';
import type { Clock } from '@safety/core/time';
import { systemServices } from './system-services';

/**
 * `performance.now()` stops while a handset sleeps, on both platforms. A timer queued offline
 * would then report too short a wait, and the server would set its deadline too late.
 */
export const clock: Clock = { ...systemClock, getMonotonicTime: () => systemServices.getTimeSinceBootMs() };
