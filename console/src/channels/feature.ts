import { RadioTower } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const channelsFeature: ConsoleFeature = {
  routes: [
    {
      path: '/channels',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Channels', icon: RadioTower },
      loadPage: async () => (await import('./channels-page')).ChannelsPage,
    },
  ],
};
