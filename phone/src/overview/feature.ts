import MapIcon from 'lucide-react-native/icons/map';
import type { PhoneFeature } from '../shell/feature';
import { MapTab } from './map-tab';
import { messages } from '../maps/messages';
import { PlacesButton } from './places-button';
import { SpotIncidentsScreen } from './spot-incidents-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    SpotIncidents: { incidentIds: string[] };
  }
}

export const mapsFeature: PhoneFeature = {
  tabs: [
    { name: 'Map', title: messages.tabTitle, icon: MapIcon, component: MapTab, HeaderActions: PlacesButton },
  ],
  screens: { SpotIncidents: { title: messages.incidentsAtSpot, component: SpotIncidentsScreen } },
};
