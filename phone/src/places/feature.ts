import { placeTypeNames } from '@safety/core/places/messages';
import Pentagon from 'lucide-react-native/icons/pentagon';
import type { PhoneFeature } from '../shell/feature';
import { AssemblyPointEditor } from './assembly-point-editor';
import { describePlaceWrite } from './describe-write';
import { GeofenceEditor } from './geofence-editor';
import { messages } from './messages';
import { PlacesScreen } from './places-screen';
import { PoiEditor } from './poi-editor';

/** An `id` that does not exist yet becomes the id of the new place. */
type EditorParams = { id?: string } | undefined;

declare module '../shell/routes' {
  interface ScreenParams {
    Places: undefined;
    PoiEditor: EditorParams;
    AssemblyPointEditor: EditorParams;
    GeofenceEditor: EditorParams;
  }
}

export const placesFeature: PhoneFeature = {
  screens: {
    Places: { title: messages.places, component: PlacesScreen },
    PoiEditor: { title: placeTypeNames.poi, component: PoiEditor },
    AssemblyPointEditor: { title: placeTypeNames.assemblyPoint, component: AssemblyPointEditor },
    GeofenceEditor: { title: placeTypeNames.geofence, component: GeofenceEditor },
  },
  alertRoutes: { places: () => ({ screen: 'Places' }) },
  alertIcons: { geofence: Pentagon, geofence_changed: Pentagon },
  describeWrite: describePlaceWrite,
};
