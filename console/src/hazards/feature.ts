import { Rss } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const hazardsFeature: ConsoleFeature = {
  routes: [
    {
      path: '/hazard-feeds',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Hazard feeds', icon: Rss },
      loadPage: async () => (await import('./hazard-feeds-page')).HazardFeedsPage,
    },
  ],
};
