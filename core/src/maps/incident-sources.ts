import type { Feature } from 'geojson';
import { getTranslator } from '../i18n';
import { partyLabels } from '../incidents/messages';
import type { Incident } from '../incidents/records';
import { SEVERITY_COLORS } from '../palette';
import { MAX_ZOOM } from './camera';
import { createPointFeature, createPolygonFeature } from './geojson';
import { INCIDENT_LAYERS, INCIDENT_SOURCE_ID } from './incident-layers';
import {
  createCollection,
  createLabelLayer,
  type OverlayOptions,
  type OverlaySource,
} from './overlay-source';
import { createShapeLayers } from './shape-source';

export type MapIncident = Pick<Incident, 'id' | 'lat' | 'lng' | 'severity' | 'parties' | 'area'>;

export type IncidentSources = Record<'areas' | 'labels' | 'pins', OverlaySource>;

/** Labels cluster a second copy of the data. Beyond this count, the party icons stand alone. */
const MAX_LABELLED_INCIDENT_COUNT = 5000;

const CLUSTER_OPTIONS: OverlaySource['options'] = {
  cluster: true,
  clusterRadius: 56,
  // Clusters at every zoom, so that incidents at one spot never hide each other.
  clusterMaxZoom: MAX_ZOOM,
  maxzoom: MAX_ZOOM + 1,
  // The native map does not accept the short form, ['max', ['get', 'severity']].
  clusterProperties: {
    severity: [
      ['max', ['accumulated'], ['get', 'severity']],
      ['get', 'severity'],
    ],
  },
};

function createPinFeature(incident: MapIncident): Feature {
  const { id, severity, parties } = incident;
  const properties: Record<string, string | number> = { kind: 'incident', id, severity };
  for (const [index, party] of parties.entries()) properties[`party${index}`] = party;
  return createPointFeature(incident, properties);
}

function createAreaFeatures({ area, severity }: MapIncident): Feature[] {
  return area?.map((ring) => createPolygonFeature(ring, { color: SEVERITY_COLORS[severity].fill })) ?? [];
}

/** Separate from `createOverlay`, so that a caller can memoize the one large part of it. */
export function createIncidentSources(
  incidents: readonly MapIncident[],
  { colorScheme, language, hasGlyphs }: OverlayOptions,
): IncidentSources {
  const t = getTranslator(language);
  const labelledIncidents = hasGlyphs && incidents.length <= MAX_LABELLED_INCIDENT_COUNT ? incidents : [];
  const labels = labelledIncidents.map((incident) =>
    createPointFeature(incident, {
      label: incident.parties.map((party) => t(partyLabels[party])).join('\n'),
    }),
  );
  return {
    areas: {
      id: 'incident-areas',
      data: createCollection(incidents.flatMap(createAreaFeatures)),
      layers: createShapeLayers('incident-areas'),
    },
    labels: {
      id: 'incident-labels',
      data: createCollection(labels),
      options: { ...CLUSTER_OPTIONS, clusterProperties: {} },
      layers: [{ ...createLabelLayer('incident-labels', colorScheme, 0.5), minzoom: 5 }],
    },
    pins: {
      id: INCIDENT_SOURCE_ID,
      data: createCollection(incidents.map(createPinFeature)),
      options: CLUSTER_OPTIONS,
      layers: INCIDENT_LAYERS,
    },
  };
}
