import { mapEndpoints } from '@safety/core/maps/endpoints';
import { handleEndpoint } from '../engine/endpoint-handler';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { findLocality, loadGeography } from '../geography/geography';
import { openFileArchive } from './file-archive';
import { openRemoteArchive } from './remote-archive';
import { registerBasemapRoutes } from './routes';
import type { StreetArchive } from './street-archive';
import { createBasemapStyle } from './style/basemap-style';
import { createDownloadStyle } from './style/download-style';

export const createMapsFeature: FeatureFactory = ({ settings: { PMTILES }, clock, log }) => {
  loadGeography();
  let streets: StreetArchive | null = null;
  return {
    ...NO_DATA_RULES,
    endpoints: [
      handleEndpoint(mapEndpoints.findLocality, ({ body }) =>
        Promise.resolve({ locality: findLocality(body) }),
      ),
      handleEndpoint(mapEndpoints.getStyle, ({ params, query }) =>
        Promise.resolve(createBasemapStyle(params.colorScheme, query.language, streets?.getExtent())),
      ),
      handleEndpoint(mapEndpoints.getDownloadStyle, ({ query }) =>
        Promise.resolve(createDownloadStyle(query.serverUrl, streets?.getExtent())),
      ),
    ],
    async registerRoutes(app) {
      if (PMTILES)
        streets = await (/^https?:/i.test(PMTILES)
          ? openRemoteArchive(PMTILES, clock, log)
          : openFileArchive(PMTILES));
      registerBasemapRoutes(app, streets);
    },
    close: () => streets?.close(),
  };
};
