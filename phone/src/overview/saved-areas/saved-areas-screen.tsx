import { useIsOffline, useSession } from '@safety/client/react/session-hooks';
import { formatCoordinates } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { Message } from '@safety/core/i18n';
import type { MapAnnotations } from '@safety/core/maps/annotations';
import { getBoundsCenter } from '@safety/core/maps/bounds';
import type { MapCamera } from '@safety/core/maps/camera';
import { mapEndpoints } from '@safety/core/maps/endpoints';
import { countTiles, MAX_AREA_TILE_COUNT, MAX_SAVED_AREA_COUNT } from '@safety/core/maps/saved-areas';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import { useMemo, type ReactNode } from 'react';
import { getDownloadStyleUrl } from '../../maps/download-style';
import { SafetyMap } from '../../maps/safety-map';
import { useBasemap } from '../../maps/use-basemap';
import { useDevice } from '../../shell/hooks';
import { describeError } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { isolateLeftToRight } from '../../ui/bidi';
import { Button } from '../../ui/button';
import { useLanguage, useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { AreaRow } from './area-row';
import { messages } from './messages';
import { useSavedAreas } from './use-saved-areas';

const PREVIEW_PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

export function SavedAreasScreen({ route }: ScreenProps<'SavedAreas'>): ReactNode {
  const { bounds } = route.params;
  const t = useTranslate();
  const language = useLanguage();
  const { api } = useSession();
  const { offlineMaps } = useDevice();
  const isOffline = useIsOffline();
  const basemap = useBasemap();
  const areas = useSavedAreas();
  const camera = useMemo((): MapCamera => ({ bounds, padding: PREVIEW_PADDING }), [bounds]);
  const annotations = useMemo((): MapAnnotations => {
    const [west, south, east, north] = bounds;
    return {
      draftRing: [
        [south, west],
        [south, east],
        [north, east],
        [north, west],
      ],
    };
  }, [bounds]);

  const saveArea = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const center = getBoundsCenter(bounds);
      const { locality } = await api.callEndpoint(mapEndpoints.findLocality, { body: center });
      const name = locality
        ? formatLocality(locality, language)
        : isolateLeftToRight(formatCoordinates(center));
      await offlineMaps.saveArea({ name, bounds }, getDownloadStyleUrl(api.serverUrl));
    },
    onError: (error) => showToast(describeError(error, t), 'danger'),
  });

  function findRefusal(): Message | undefined {
    if (isOffline || !basemap) return messages.offline;
    if (areas.length >= MAX_SAVED_AREA_COUNT) return messages.tooMany;
    const maxZoom = Math.max(...Object.values(basemap.sources).map(({ maxzoom }) => maxzoom));
    return countTiles(bounds, maxZoom) > MAX_AREA_TILE_COUNT ? messages.tooLarge : undefined;
  }

  const refusal = findRefusal();
  return (
    <Screen>
      <Stack gap="sm">
        <SafetyMap
          accessibilityLabel={t(messages.preview)}
          isStatic
          height={240}
          camera={camera}
          annotations={annotations}
        />
        {refusal && <Banner tone="caution" title={t(refusal)} />}
        <Button
          icon={Download}
          label={t(messages.save)}
          isDisabled={refusal !== undefined || areas.some((area) => isEqual(area.bounds, bounds))}
          isBusy={saveArea.isPending}
          onPress={() => saveArea.mutate()}
        />
      </Stack>
      {areas.length > 0 && (
        <Section title={t(messages.onThisPhone)} footnote={t(messages.hint)}>
          <RowGroup>
            {areas.map((area) => (
              <AreaRow key={area.id} {...area} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
