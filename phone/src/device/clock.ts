import { systemClock } from '@safety/client/system-clock';
import type { Clock } from '@safety/core/time';
import { requireNativeModule } from 'expo';

const systemServices = requireNativeModule<{ getTimeSinceBootMs(): number }>('SystemServices');

/**
 * `performance.now()` stops while a handset sleeps, on both platforms. A timer queued offline
 * would then report too short a wait, and the server would set its deadline too late.
 */
export const clock: Clock = { ...systemClock, getMonotonicTime: () => systemServices.getTimeSinceBootMs() };
