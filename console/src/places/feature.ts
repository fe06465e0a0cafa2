import { PLACE_EDITOR_ROLES } from '@safety/core/places/commands';
import { MapPin } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const placesFeature: ConsoleFeature = {
  routes: [
    {
      path: '/places',
      roles: PLACE_EDITOR_ROLES,
      railEntry: { group: 'Live', label: 'Places', icon: MapPin },
      loadPage: async () => (await import('./places-page')).PlacesPage,
    },
  ],
};
