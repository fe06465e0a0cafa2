import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { createListImportsEndpoint } from './history/list-imports';
import { originalValueObservers } from './history/original-values';
import { aliasObservers } from './people/aliases';
import { RunningImports } from './running-imports';
import { undoObservers } from './undo/observe-changes';
import { createUndoImportEndpoint } from './undo/undo-import';
import { registerUploadRoute } from './upload-route';

export const createImportsFeature: FeatureFactory = (engine) => {
  const runningImports = new RunningImports();
  return {
    ...NO_DATA_RULES,
    personalData: {
      erasureSteps: [],
      // The user's aliases stay, so that an old staff list does not bring them back.
      eraseRows: ({ db }, orgId, recordId) =>
        db
          .deleteFrom('importedValues')
          .where((where) => where.and({ orgId, recordId }))
          .execute(),
      downloads: {},
    },
    endpoints: [createListImportsEndpoint(engine), createUndoImportEndpoint(engine)],
    observers: [...undoObservers, ...aliasObservers, ...originalValueObservers],
    importerLoaders: {
      incidents: async () => (await import('./incidents/importer')).incidentImporter,
      people: async () => (await import('./people/importer')).peopleImporter,
      places: async () => (await import('./places/importer')).placeImporter,
    },
    registerRoutes: (app) => registerUploadRoute(app, engine, runningImports),
    close: () => runningImports.abortAll(),
  };
};
