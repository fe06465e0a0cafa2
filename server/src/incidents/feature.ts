import { join } from 'node:path';
import type { FeatureFactory } from '../engine/feature';
import { alertAboutRetractions, alertAboutSevereReports, closeReviewAlerts } from './alerts';
import { createDefaultCategories, saveCategory } from './categories';
import { createIncidentEndpoints } from './endpoints';
import { createAddPhotoHandler } from './photos/add-photo';
import { createOrphanCleanupLoop, createPhotoDeletionObserver } from './photos/orphan-cleanup';
import { PhotoFiles } from './photos/photo-files';
import { registerPhotoRoute } from './photos/photo-route';
import { deleteIncident, followReporterName, reportIncident } from './reports';
import { addUpdate, correctIncident, reviewIncident } from './review';

export const createIncidentsFeature: FeatureFactory = (engine) => {
  const photoFiles = new PhotoFiles(join(engine.settings.DATA_DIR, 'photos'));
  return {
    commands: [
      saveCategory,
      reportIncident,
      createAddPhotoHandler(engine, photoFiles),
      deleteIncident,
      reviewIncident,
      correctIncident,
      addUpdate,
    ],
    endpoints: createIncidentEndpoints(engine),
    observers: [
      createDefaultCategories,
      followReporterName,
      alertAboutSevereReports,
      closeReviewAlerts,
      alertAboutRetractions,
      createPhotoDeletionObserver(photoFiles),
    ],
    loops: [createOrphanCleanupLoop(engine, photoFiles)],
    registerRoutes: (app) => registerPhotoRoute(app, engine, photoFiles),
  };
};
