import type { Bounds } from '@safety/core/maps/bounds';
import MapIcon from 'lucide-react-native/icons/map';
import { startOfflineMapService } from '../maps/offline-service';
import type { PhoneFeature } from '../shell/feature';
import { MapTab } from './map-tab';
import { messages } from './messages';
import { PlacesButton } from './places-button';
import { messages as savedAreaMessages } from './saved-areas/messages';
import { SavedAreasScreen } from './saved-areas/saved-areas-screen';
import { SpotIncidentsScreen } from './spot-incidents-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    SpotIncidents: { incidentIds: string[] };
    SavedAreas: { bounds: Bounds };
  }
}

export const overviewFeature: PhoneFeature = {
  tabs: [
    { name: 'Map', title: messages.tabTitle, icon: MapIcon, component: MapTab, HeaderActions: PlacesButton },
  ],
  screens: {
    SpotIncidents: { title: messages.incidentsAtSpot, component: SpotIncidentsScreen },
    SavedAreas: { title: savedAreaMessages.title, component: SavedAreasScreen },
  },
  startService: startOfflineMapService,
  // Stored tiles would show the next user where the last one worked.
  handleSignOut: ({ device }) => device.offlineMaps.deleteAll(),
};
