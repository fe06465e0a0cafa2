import { placeCommands, type PlaceType } from '@safety/core/places/commands';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { layerLabels } from '../maps/messages';
import { messages } from './messages';

/** In the order of the Places screen. */
export const PLACE_TYPES: readonly PlaceType[] = ['geofence', 'assemblyPoint', 'poi'];

export const PLACE_TYPE_DETAILS = {
  geofence: {
    icon: Pentagon,
    pluralName: layerLabels.geofences,
    purpose: messages.geofencePurpose,
    editor: 'GeofenceEditor',
    deleteCommand: placeCommands.deleteGeofence,
  },
  assemblyPoint: {
    icon: Flag,
    pluralName: layerLabels.assemblyPoints,
    purpose: messages.assemblyPointPurpose,
    editor: 'AssemblyPointEditor',
    deleteCommand: placeCommands.deleteAssemblyPoint,
  },
  poi: {
    icon: MapPin,
    pluralName: layerLabels.pois,
    purpose: messages.poiPurpose,
    editor: 'PoiEditor',
    deleteCommand: placeCommands.deletePoi,
  },
} as const;
