import { join } from 'node:path';
import type { FeatureFactory } from '../engine/feature';
import { alertAboutRetractions, alertAboutSevereReports, closeReviewAlerts } from './alerts';
import { createDefaultCategories, saveCategory } from './categories';
import { incidentDataRules } from './data-rules';
import { createIncidentEndpoints } from './endpoints';
import { createAddPhotoHandler } from './photos/add-photo';
import { createOrphanCleanupLoop, createPhotoDeletionObserver } from './photos/orphan-cleanup';
import { PhotoFiles } from './photos/photo-files';
import { registerPhotoRoute } from './photos/photo-route';
import { deleteIncident, followReporterName, reportIncident } from './reports';
import { addUpdate, correctIncident, reviewIncident } from './review';
import { announceIncidents, incidentWebhookComposer } from './webhooks';

export const createIncidentsFeature: FeatureFactory = (engine) => {
  const photoFiles = new PhotoFiles(join(engine.settings.DATA_DIR, 'photos'));
  return {
    ...incidentDataRules,
    webhookComposers: [incidentWebhookComposer],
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
      announceIncidents,
      createPhotoDeletionObserver(photoFiles),
    ],
    loops: [createOrphanCleanupLoop(engine, photoFiles)],
    registerRoutes: (app) => registerPhotoRoute(app, engine, photoFiles),
  };
};
