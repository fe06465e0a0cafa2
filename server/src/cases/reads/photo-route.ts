import { caseCommands } from '@safety/core/cases/commands';
import { selectVisibleEntries } from '@safety/core/cases/visible-entries';
import {
  PHOTO_SIZES,
  photoParamsSchema,
  type PhotoParams,
  type PhotoSize,
} from '@safety/core/incidents/photos';
import { parseInput, Problem } from '@safety/core/problem';
import { ROLES, type Viewer } from '@safety/core/viewer';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Connection } from '../../database/connection';
import type { Engine } from '../../engine/engine';
import { authenticateRequest } from '../../http/authentication';
import { describeRoute } from '../../http/openapi';
import { readAsMember } from '../access';

const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

const schema = describeRoute({
  summary: "Read a photo in a case's log as a member, as JPEG",
  roles: ROLES,
  params: photoParamsSchema,
  query: photoQuerySchema,
  response: z.file().mime('image/jpeg'),
});

async function readPhoto(
  connection: Connection,
  viewer: Viewer,
  { id, photoId }: PhotoParams,
  size: PhotoSize,
): Promise<Buffer> {
  await readAsMember(connection, viewer, id);
  const photo = await connection.db
    .selectFrom('caseEntries')
    .innerJoin('casePhotos', (join) =>
      join.onRef('casePhotos.orgId', '=', 'caseEntries.orgId').onRef('entryId', '=', 'id'),
    )
    .selectAll('caseEntries')
    .select('bytes')
    .where((eb) => eb.and({ 'caseEntries.orgId': viewer.orgId, caseId: id, id: photoId, size }))
    .executeTakeFirst();
  if (!photo || selectVisibleEntries([photo], viewer).length === 0)
    throw new Problem('not_found', 'This photo does not exist.');
  return photo.bytes;
}

export function registerCasePhotoRoute(app: FastifyInstance, engine: Engine): void {
  app.get(caseCommands.addPhoto.path, { schema }, async (request, reply) => {
    const viewer = await authenticateRequest(engine, request, ROLES);
    const params = parseInput(photoParamsSchema, request.params);
    const { size } = parseInput(photoQuerySchema, request.query);
    const bytes = await engine.database.runInOrgScope(viewer.orgId, (connection) =>
      readPhoto(connection, viewer, params, size),
    );
    return reply.type('image/jpeg').send(bytes);
  });
}
