import { useSession } from '@safety/client/react/session-hooks';
import { createIncidentSources } from '@safety/core/maps/incident-sources';
import { resolveMapStyle } from '@safety/core/maps/map-style';
import type { MapProps } from '@safety/core/maps/map-view';
import { createOverlay } from '@safety/core/maps/overlay';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../shell/hooks';
import { useLanguage } from '../ui/locale';
import { Text } from '../ui/text';
import { CORNER_RADIUS, createStyles, SPACING, useTheme } from '../ui/theme';
import { useBasemap } from './use-basemap';

const MAP_ATTRIBUTION = '© OpenStreetMap · GeoNames';

interface SafetyMapProps extends MapProps {
  /** A framed map of this height. Without it, the map fills its parent. */
  height?: number;
  /** Buttons, stacked in the top end corner. */
  controls?: ReactNode;
}

/** The device's map with the basemap, the overlay and the attribution. */
export function SafetyMap({
  incidents,
  annotations,
  height,
  controls,
  ...viewProps
}: SafetyMapProps): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const { serverUrl } = useSession().api;
  const { scheme: colorScheme } = useTheme();
  const language = useLanguage();
  const basemap = useBasemap();
  const hasGlyphs = basemap !== undefined;

  const mapStyle = useMemo(
    () => resolveMapStyle(basemap, serverUrl, colorScheme),
    [basemap, serverUrl, colorScheme],
  );
  const options = useMemo(() => ({ colorScheme, language, hasGlyphs }), [colorScheme, language, hasGlyphs]);
  const incidentSources = useMemo(
    () => createIncidentSources(incidents ?? [], options),
    [incidents, options],
  );
  const sources = useMemo(
    () => createOverlay(incidentSources, annotations ?? {}, options),
    [incidentSources, annotations, options],
  );

  return (
    <View style={height === undefined ? styles.fill : [styles.frame, { height }]}>
      <device.MapView {...viewProps} mapStyle={mapStyle} sources={sources} onError={device.reportError} />
      {basemap && (
        <View style={styles.attribution}>
          <Text variant="small" color="secondary" style={styles.attributionText}>
            {MAP_ATTRIBUTION}
          </Text>
        </View>
      )}
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, borderRadius: CORNER_RADIUS },
  controls: { position: 'absolute', top: SPACING.sm, end: SPACING.sm, gap: SPACING.sm },
  attribution: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 10, lineHeight: 14, writingDirection: 'ltr' },
}));
