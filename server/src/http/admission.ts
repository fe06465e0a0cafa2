import { Problem } from '@safety/core/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Engine } from '../engine/engine';
import { verifyBearerToken } from './authentication';
import { getClientAddress } from './client-address';

/** Bodies up to this size, an SOS among them, are always admitted. It is also the limit on public routes. */
export const SMALL_BODY_BYTES = 64 * 1024;
/** The larger bodies that one process, and one user on it, may have in flight. */
export const BODY_BUDGET_BYTES = { total: 128 * 1024 * 1024, perUser: 32 * 1024 * 1024 };
/** A route with a larger limit streams its body to disk. */
const MAX_BUFFERED_BODY_BYTES = 8 * 1024 * 1024;

/** Caps the memory that request bodies can occupy. */
class BodyBudget {
  #totalBytes = 0;
  readonly #bytesByUserId = new Map<string, number>();

  reserve(userId: string, request: FastifyRequest, reply: FastifyReply): void {
    const declaredBytes = request.headers['transfer-encoding']
      ? Infinity
      : Number(request.headers['content-length'] ?? 0);
    if (declaredBytes <= SMALL_BODY_BYTES) return;
    const bytes = Math.min(declaredBytes, request.routeOptions.bodyLimit, MAX_BUFFERED_BODY_BYTES);
    if (bytes <= SMALL_BODY_BYTES) return;
    if ((this.#bytesByUserId.get(userId) ?? 0) + bytes > BODY_BUDGET_BYTES.perUser) {
      throw new Problem('rate_limited', 'You have too many uploads in progress. Try again when they finish.');
    }
    if (this.#totalBytes + bytes > BODY_BUDGET_BYTES.total) {
      throw new Problem('unavailable', 'The server has too many uploads in progress. Try again shortly.');
    }
    this.#add(userId, bytes);
    reply.raw.once('close', () => this.#add(userId, -bytes));
  }

  #add(userId: string, bytes: number): void {
    this.#totalBytes += bytes;
    const userBytes = (this.#bytesByUserId.get(userId) ?? 0) + bytes;
    if (userBytes > 0) this.#bytesByUserId.set(userId, userBytes);
    else this.#bytesByUserId.delete(userId);
  }
}

/**
 * Refuses a request before its body is read. A route needs a signed token unless its schema
 * declares it public or hidden, so a new route cannot be open by omission.
 */
export function registerAdmissionControl(app: FastifyInstance, engine: Engine): void {
  const bodyBudget = new BodyBudget();

  const admitAnonymous = (request: FastifyRequest, _reply: FastifyReply, done: () => void): void => {
    engine.rateLimiter.countRequest(getClientAddress(request));
    done();
  };
  const admitSignedIn = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const { userId } = await verifyBearerToken(engine, request);
    bodyBudget.reserve(userId, request, reply);
  };

  app.addHook('onRoute', (route) => {
    const isPublic = route.schema?.hide === true || route.schema?.security?.length === 0;
    if (isPublic) route.bodyLimit = SMALL_BODY_BYTES;
    route.onRequest = [isPublic ? admitAnonymous : admitSignedIn, route.onRequest ?? []].flat();
  });
}
