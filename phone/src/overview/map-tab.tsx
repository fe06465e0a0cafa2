import { usePlaces } from '@safety/client/places/hooks';
import type { Bounds } from '@safety/core/maps/bounds';
import { createOverviewCamera, createPointCamera, TOWN_ZOOM } from '@safety/core/maps/camera';
import { toSavableBounds } from '@safety/core/maps/saved-areas';
import type { MapSelection } from '@safety/core/maps/selection';
import { SECOND_MS } from '@safety/core/time';
import { pickBy } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../incidents/filter-chip';
import { useFilteredIncidents } from '../incidents/use-filtered-incidents';
import { MyPositionButton } from '../maps/my-position-button';
import { SafetyMap } from '../maps/safety-map';
import { useOwnPosition } from '../maps/use-own-position';
import { useOpenRoute } from '../shell/navigation';
import { IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { SPACING, TOUCH_TARGET } from '../ui/theme';
import { LayersSheet, type LayerName } from './layers-sheet';
import { messages } from './messages';
import { NoPinsNotice } from './no-pins-notice';
import { PlaceSheet, type PlaceSelection } from './place-sheet';
import { messages as savedAreaMessages } from './saved-areas/messages';
import { useOverviewCamera } from './use-overview-camera';

/** Each update serializes every pin for the native map, which then clusters them again. */
const PIN_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

export function MapTab(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const incidents = useFilteredIncidents(PIN_UPDATE_INTERVAL_MS);
  const drawnIncidents = useDeferredValue(incidents);
  const places = usePlaces();
  const position = useOwnPosition();
  const [camera, setCamera] = useOverviewCamera(incidents, places, position);
  const [view, setView] = useState<Bounds | null>(null);
  const [hiddenLayers, setHiddenLayers] = useState<LayerName[]>([]);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const [placeSelection, setPlaceSelection] = useState<PlaceSelection | null>(null);

  const isIncidentLayerHidden = hiddenLayers.includes('incidents');
  const annotations = useMemo(
    () => ({ ...pickBy(places, (_records, name) => !hiddenLayers.includes(name)), position }),
    [places, hiddenLayers, position],
  );

  function openSelection(selection: MapSelection | null): void {
    if (!selection) return;
    const { kind, ids } = selection;
    const [incidentId] = ids;
    if (kind === 'poi' || kind === 'assemblyPoint' || kind === 'geofence') {
      setPlaceSelection({ type: kind, ids });
    } else if (incidentId && ids.length === 1) {
      openRoute({ screen: 'IncidentDetail', params: { incidentId } });
    } else {
      openRoute({ screen: 'SpotIncidents', params: { incidentIds: ids } });
    }
  }

  return (
    <Screen layout="fill">
      <SafetyMap
        accessibilityLabel={t(messages.mainMap)}
        camera={camera}
        incidents={isIncidentLayerHidden ? undefined : drawnIncidents}
        annotations={annotations}
        onSelect={openSelection}
        onViewChange={setView}
        controls={
          <>
            <IconButton
              variant="outline"
              icon={Layers}
              label={t(messages.layersAndLegend)}
              onPress={() => setIsLayersSheetOpen(true)}
            />
            <MyPositionButton onFix={(fix) => setCamera(createPointCamera(fix, TOWN_ZOOM))} />
            {view && (
              <IconButton
                variant="outline"
                icon={Download}
                label={t(savedAreaMessages.title)}
                onPress={() => openRoute({ screen: 'SavedAreas', params: { bounds: toSavableBounds(view) } })}
              />
            )}
          </>
        }
      />
      <View style={styles.filters}>
        <FilterChip />
        <NoPinsNotice
          incidents={incidents}
          view={view}
          isLayerHidden={isIncidentLayerHidden}
          onShowAll={() => setCamera(createOverviewCamera(incidents))}
        />
      </View>
      {isLayersSheetOpen && (
        <LayersSheet
          hiddenLayers={hiddenLayers}
          onChange={setHiddenLayers}
          onClose={() => setIsLayersSheetOpen(false)}
        />
      )}
      {placeSelection && <PlaceSheet {...placeSelection} onClose={() => setPlaceSelection(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    end: TOUCH_TARGET + SPACING.lg,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
