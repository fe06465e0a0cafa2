import { Problem } from '@safety/core/problem';
import { SECOND_MS, toTimestamp } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';
import type { Registry } from 'prom-client';
import type { Engine } from '../engine/engine';
import { areSecretsEqual } from '../hash-secret';

async function createRegistry(engine: Engine): Promise<Registry> {
  const { Gauge, Histogram, Registry } = await import('prom-client');
  const registry = new Registry();
  const registers = [registry];

  const lateness = new Histogram({
    name: 'safety_deadline_lateness_seconds',
    help: 'Time from a deadline to the commit that handled it',
    buckets: [0.01, 0.05, 0.1, 0.5, 1, 2, 10, 60],
    registers,
  });
  engine.deadlines.on('handled', (latenessMs) => lateness.observe(latenessMs / SECOND_MS));

  new Gauge({
    name: 'safety_delivery_backlog',
    help: 'Deliveries that are due and not in flight, over all processes',
    labelNames: ['channel'],
    registers,
    async collect() {
      const rows = await engine.database.runInSystemScope(({ db }) =>
        db
          .selectFrom('deliveries')
          .select(({ fn }) => ['channel', fn.countAll<number>().as('count')])
          .where('dueAt', '<=', toTimestamp(engine.clock.getTime()))
          .groupBy('channel')
          .execute(),
      );
      for (const { name } of engine.features.flatMap((feature) => feature.channels ?? []))
        this.set({ channel: name }, 0);
      for (const { channel, count } of rows) this.set({ channel }, count);
    },
  });

  new Gauge({
    name: 'safety_sockets',
    help: 'Open sockets on this process',
    registers,
    collect() {
      this.set(engine.hub.socketCount);
    },
  });
  return registry;
}

/** The route exists only if the operator has set `METRICS_TOKEN`. */
export async function registerMetricsRoute(app: FastifyInstance, engine: Engine): Promise<void> {
  const token = engine.settings.METRICS_TOKEN;
  if (!token) return;
  const registry = await createRegistry(engine);
  app.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!areSecretsEqual(request.headers.authorization ?? '', `Bearer ${token}`)) {
      throw new Problem('unauthenticated', 'Send METRICS_TOKEN as "Authorization: Bearer TOKEN".');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
