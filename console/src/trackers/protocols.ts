import type { TrackerProtocol } from '@safety/core/trackers/endpoints';

export const PROTOCOL_LABELS: Record<TrackerProtocol, string> = {
  inreach: 'Garmin inReach',
  traccar: 'Traccar server',
  osmand: 'OsmAnd or Traccar Client',
};
