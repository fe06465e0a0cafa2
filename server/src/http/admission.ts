import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Engine } from '../engine/engine';
import { verifyBearerToken } from './authentication';
import { getClientAddress } from './client-address';
import { identifyCaller } from './refusal-log';
import { UploadSlots, type Upload } from './upload-slots';

/** Bodies up to this size, an SOS among them, are always admitted. It is also the default limit on public routes. */
export const SMALL_BODY_BYTES = 64 * 1024;
/** A route with a larger limit streams its body to disk. */
const MAX_BUFFERED_BODY_BYTES = 8 * 1024 * 1024;

function reserveUploadSlot(
  slots: UploadSlots,
  userId: string,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const declaredBytes = request.headers['transfer-encoding']
    ? Infinity
    : Number(request.headers['content-length'] ?? 0);
  if (declaredBytes <= SMALL_BODY_BYTES) return;
  const reservedBytes = Math.min(declaredBytes, request.routeOptions.bodyLimit, MAX_BUFFERED_BODY_BYTES);
  if (reservedBytes <= SMALL_BODY_BYTES) return;

  const { raw: message, socket } = request;
  const upload: Upload = {
    userId,
    reservedBytes,
    countReceivedBytes: () => socket.bytesRead,
    isComplete: () => message.complete,
    abort: () => socket.destroy(),
  };
  slots.reserve(upload);
  reply.raw.once('close', () => slots.release(upload));
}

/**
 * Refuses a request before its body is read. A route needs a signed token unless its schema
 * declares it public or hidden, so a new route cannot be open by omission.
 */
export function registerAdmissionControl(app: FastifyInstance, engine: Engine): void {
  const uploadSlots = new UploadSlots(engine.clock);

  const admitAnonymous = (request: FastifyRequest, _reply: FastifyReply, done: () => void): void => {
    engine.rateLimiter.countRequest(getClientAddress(request));
    done();
  };
  const admitSignedIn = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const claims = await verifyBearerToken(engine, request);
    identifyCaller(request, claims);
    reserveUploadSlot(uploadSlots, claims.userId, request, reply);
  };

  app.addHook('onRoute', (route) => {
    const isPublic = route.schema?.hide === true || route.schema?.security?.length === 0;
    if (isPublic) route.bodyLimit ??= SMALL_BODY_BYTES;
    route.onRequest = [isPublic ? admitAnonymous : admitSignedIn, route.onRequest ?? []].flat();
  });
}
