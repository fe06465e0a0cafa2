import type { Lane } from '@safety/core/command-definition';
import { MAX_WRITES_PER_REQUEST } from '@safety/core/protocol/writes';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';

export interface LanePolicy {
  /** The last delay repeats without end. */
  retryDelaysMs: number[];
  maxWritesPerRequest: number;
  timeoutMs: number;
}

const URGENT_RETRY_DELAYS_MS = [5 * SECOND_MS];
const BACKOFF_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

export const LANE_POLICIES: Record<Lane, LanePolicy> = {
  sos: { retryDelaysMs: URGENT_RETRY_DELAYS_MS, maxWritesPerRequest: 10, timeoutMs: 10 * SECOND_MS },
  safety: {
    retryDelaysMs: URGENT_RETRY_DELAYS_MS,
    maxWritesPerRequest: MAX_WRITES_PER_REQUEST,
    timeoutMs: 20 * SECOND_MS,
  },
  routine: { retryDelaysMs: BACKOFF_DELAYS_MS, maxWritesPerRequest: 10, timeoutMs: MINUTE_MS },
  photos: { retryDelaysMs: BACKOFF_DELAYS_MS, maxWritesPerRequest: 1, timeoutMs: 5 * MINUTE_MS },
};
