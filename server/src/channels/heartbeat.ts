import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import type { LoopDefinition } from '../engine/loop';
import { runWithTimeout } from '../engine/run-with-timeout';

const OUTSIDE_HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const TIMEOUT_MS = 10 * SECOND_MS;

/** Calls the operator's monitor only while alarms are being raised and sent, so a missed call signals a fault. */
export function createHeartbeatLoop(engine: Engine, url: string): LoopDefinition {
  return {
    name: 'outside heartbeat',
    intervalMs: OUTSIDE_HEARTBEAT_INTERVAL_MS,
    async runPass() {
      if (!(await engine.probeAlarmLoops())) {
        engine.log.warn(engine.getHealth(), 'Heartbeat withheld');
        return;
      }
      const response = await runWithTimeout(engine.clock, TIMEOUT_MS, (signal) => fetch(url, { signal }));
      await response.body?.cancel();
      if (!response.ok) throw new Error(`HEARTBEAT_URL answered with status ${response.status}`);
    },
  };
}
