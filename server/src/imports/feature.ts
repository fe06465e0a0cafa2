import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { RunningImports } from './running-imports';
import { registerUploadRoute } from './upload-route';

export const createImportsFeature: FeatureFactory = (engine) => {
  const runningImports = new RunningImports();
  return {
    ...NO_DATA_RULES,
    importerLoaders: {
      incidents: async () => (await import('./incidents/importer')).incidentImporter,
      people: async () => (await import('./people/importer')).peopleImporter,
      places: async () => (await import('./places/importer')).placeImporter,
    },
    registerRoutes: (app) => registerUploadRoute(app, engine, runningImports),
    close: () => runningImports.abortAll(),
  };
};
