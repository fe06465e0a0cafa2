import { join } from 'node:path';
import type { FeatureFactory } from '../engine/feature';
import { alertAboutRejections, alertAboutSevereReports, followReviewedReports } from './alerts';
import { followAuthorNames } from './authors';
import { createDefaultCategories, saveCategory } from './categories';
import { correctIncident, redactIncidentVersion } from './corrections';
import { incidentDataRules } from './data-rules';
import { createIncidentEndpoints } from './endpoints';
import { createAddPhotoHandler } from './photos/add-photo';
import { createOrphanCleanupLoop, createPhotoDeletionObserver } from './photos/orphan-cleanup';
import { PhotoFiles } from './photos/photo-files';
import { registerPhotoRoute } from './photos/photo-route';
import { rejectionComposer } from './rejection-composer';
import { deleteIncident, followReporterName, reportIncident } from './reports';
import { addUpdate, reviewIncident } from './review';
import { createReviewerGapLister } from './reviewers';
import { announceIncidents, incidentWebhookComposer } from './webhooks';

export const createIncidentsFeature: FeatureFactory = (engine) => {
  const photoFiles = new PhotoFiles(join(engine.settings.DATA_DIR, 'photos'));
  return {
    ...incidentDataRules,
    messageComposers: [rejectionComposer],
    webhookComposers: [incidentWebhookComposer],
    commands: [
      saveCategory,
      reportIncident,
      createAddPhotoHandler(engine, photoFiles),
      deleteIncident,
      reviewIncident,
      correctIncident,
      redactIncidentVersion,
      addUpdate,
    ],
    endpoints: createIncidentEndpoints(engine),
    observers: [
      createDefaultCategories,
      followReporterName,
      followAuthorNames,
      alertAboutSevereReports,
      followReviewedReports,
      alertAboutRejections,
      announceIncidents,
      createPhotoDeletionObserver(photoFiles),
    ],
    loops: [createOrphanCleanupLoop(engine, photoFiles)],
    listReadinessGaps: createReviewerGapLister(engine),
    registerRoutes: (app) => registerPhotoRoute(app, engine, photoFiles),
  };
};
