import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createCoalescer } from '../engine/coalescer';
import type { Engine } from '../engine/engine';
import { describeRoute } from './openapi';

const healthSchema = z.object({
  status: z.enum(['ok', 'failing']),
  checks: z.record(z.string(), z.boolean()),
});

export function registerHealthRoute(app: FastifyInstance, engine: Engine): void {
  // Coalesced, so that this public route can occupy at most one database connection.
  const pingDatabase = createCoalescer<undefined, unknown>(() =>
    engine.database.runInSystemScope((connection) => connection.executeScript('SELECT')),
  );
  const schema = describeRoute({
    summary: 'Answer 200 while reads, writes, deadlines, deliveries and live updates work, and 503 otherwise',
    roles: 'public',
    response: healthSchema,
  });
  app.get('/health', { schema }, async (_request, reply) => {
    const database = await pingDatabase('health', undefined).then(
      () => true,
      () => false,
    );
    const checks = { database, ...engine.getHealth() };
    const isHealthy = Object.values(checks).every(Boolean);
    return reply.code(isHealthy ? 200 : 503).send({ status: isHealthy ? 'ok' : 'failing', checks });
  });
}
