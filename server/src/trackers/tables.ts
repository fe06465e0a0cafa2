import type { Position } from '@safety/core/geography/position';
import type { UnknownDevice } from '@safety/core/trackers/endpoints';

declare module '../database/tables' {
  interface Tables {
    trackerContacts: {
      orgId: string;
      trackerId: string;
      lastHeardAt: string;
      batteryLevel: number | null;
      position: Position | null;
    };
    unknownDevices: UnknownDevice & { orgId: string };
    appliedTrackerEvents: { orgId: string; id: string; receivedAt: string };
  }
}
