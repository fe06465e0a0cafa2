import { mapEndpoints } from '@safety/core/maps/endpoints';
import { handleEndpoint } from '../engine/endpoint-handler';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { findLocality, loadGeography } from '../geography/geography';
import { registerBasemapRoutes } from './routes';
import { openStreetArchive, type StreetArchive } from './street-archive';
import { createBasemapStyle } from './style/basemap-style';

export const createMapsFeature: FeatureFactory = ({ settings }) => {
  loadGeography();
  let streets: StreetArchive | null = null;
  return {
    ...NO_DATA_RULES,
    endpoints: [
      handleEndpoint(mapEndpoints.findLocality, ({ body }) =>
        Promise.resolve({ locality: findLocality(body) }),
      ),
      handleEndpoint(mapEndpoints.getStyle, ({ params, query }) =>
        Promise.resolve(createBasemapStyle(params.colorScheme, query.language, streets?.header)),
      ),
    ],
    async registerRoutes(app) {
      if (settings.PMTILES) streets = await openStreetArchive(settings.PMTILES);
      registerBasemapRoutes(app, streets);
    },
    close: () => streets?.close(),
  };
};
