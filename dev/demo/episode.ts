import type { DemoApi } from './demo-api';

export interface EpisodeContext {
  api: DemoApi;
  /** Moves the clock and lets the server act on the deadlines that pass. */
  advanceClock: (durationMs: number) => Promise<void>;
  getTime: () => number;
  findLatestEmergencyId: () => Promise<string>;
}

/** A piece of the demo organization's past, replayed through the API at its own time. */
export interface Episode {
  hoursAgo: number;
  replay: (context: EpisodeContext) => Promise<void>;
}
