import { SatelliteDish } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const trackersFeature: ConsoleFeature = {
  routes: [
    {
      path: '/trackers',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Trackers', icon: SatelliteDish },
      loadPage: async () => (await import('./trackers-page')).TrackersPage,
    },
  ],
};
