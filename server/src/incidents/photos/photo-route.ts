import { incidentCommands } from '@safety/core/incidents/commands';
import { formatPhotoUrl, PHOTO_SIZES, photoParamsSchema } from '@safety/core/incidents/photos';
import { parseInput, Problem } from '@safety/core/problem';
import { ROLES } from '@safety/core/viewer';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Engine } from '../../engine/engine';
import { authenticateRequest } from '../../http/authentication';
import { describeRoute } from '../../http/openapi';
import type { PhotoFiles } from './photo-files';

const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

const schema = describeRoute({
  summary: 'Read a photo of an incident that the caller may see, as JPEG',
  roles: ROLES,
  params: photoParamsSchema,
  query: photoQuerySchema,
  response: z.file().mime('image/jpeg'),
});

export function registerPhotoRoute(app: FastifyInstance, engine: Engine, files: PhotoFiles): void {
  app.get(incidentCommands.addPhoto.path, { schema }, async (request, reply) => {
    const viewer = await authenticateRequest(engine, request, ROLES);
    const params = parseInput(photoParamsSchema, request.params);
    const { size } = parseInput(photoQuerySchema, request.query);
    const incident = await engine.readRecord(viewer, 'incident', params.id);
    const photo = { orgId: viewer.orgId, incidentId: params.id, url: formatPhotoUrl(params) };
    const bytes = incident.photoUrls.includes(photo.url) ? await files.read(photo, size) : null;
    if (!bytes) throw new Problem('not_found', 'This photo does not exist.');
    return reply.type('image/jpeg').send(bytes);
  });
}
