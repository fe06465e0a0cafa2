import { incidentCommands } from '@safety/core/incidents/commands';
import { formatPhotoUrl, MAX_PHOTO_COUNT } from '@safety/core/incidents/photos';
import type { Incident } from '@safety/core/incidents/records';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { union } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import { handleCommand, type CommandHandler } from '../../engine/writes/handlers';
import { scheduleOrphanCheck } from './orphan-cleanup';
import type { PhotoFiles } from './photo-files';
import { processPhoto } from './process-photo';

/** Any status is accepted, because a report can be decided while its photos are still queued. */
function assertCanAddPhoto(viewer: Viewer, incident: Incident, url: string): void {
  if (incident.reporterId !== viewer.userId)
    throw new Problem('forbidden', 'You can add photos only to your own reports.');
  if (union(incident.photoUrls, [url]).length > MAX_PHOTO_COUNT)
    throw new Problem('invalid', `A report can have at most ${MAX_PHOTO_COUNT} photos.`);
}

export function createAddPhotoHandler(engine: Engine, files: PhotoFiles): CommandHandler {
  return handleCommand(incidentCommands.addPhoto, {
    async prepare({ viewer, params, upload }) {
      const photo = { orgId: viewer.orgId, incidentId: params.id, url: formatPhotoUrl(params) };
      const incident = await engine.readRecord(viewer, 'incident', params.id);
      assertCanAddPhoto(viewer, incident, photo.url);
      // A stored photo is immutable, so nobody can swap one that a manager has reviewed.
      if (incident.photoUrls.includes(photo.url)) return;
      const images = await processPhoto(upload);
      await engine.database.runInOrgScope(viewer.orgId, (connection) =>
        scheduleOrphanCheck(connection, photo, engine.clock.getTime()),
      );
      await files.write(photo, images);
    },
    async run(tx, { viewer, params }) {
      const url = formatPhotoUrl(params);
      const incident = await tx.requireVisible(viewer, 'incident', params.id);
      assertCanAddPhoto(viewer, incident, url);
      tx.update('incident', { ...incident, photoUrls: union(incident.photoUrls, [url]) });
    },
  });
}
