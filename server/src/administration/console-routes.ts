import fastifyStatic from '@fastify/static';
import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import { Problem } from '@safety/core/problem';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { z } from 'zod';
import { describeRoute } from '../http/openapi';

// Resolved through the workspace link, because this module's own path differs between source and bundle.
const BUILD_DIRECTORY = join(
  createRequire(import.meta.url).resolve('@safety/console/package.json'),
  '../dist',
);

function describeFileRoute(summary: string): { schema: FastifySchema } {
  return { schema: describeRoute({ summary, roles: 'public', response: z.string() }) };
}

async function serveConsole(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { serve: false });

  for (const path of ['/', CONSOLE_BASE_PATH]) {
    app.get(path, describeFileRoute('Redirect to the console'), (_request, reply) =>
      reply.redirect(`${CONSOLE_BASE_PATH}/`),
    );
  }

  // An asset's name contains a hash of its content, so it never goes stale.
  app.get<{ Params: { filename: string } }>(
    `${CONSOLE_BASE_PATH}/assets/:filename`,
    describeFileRoute("Read one of the console's scripts, style sheets or fonts"),
    (request, reply) =>
      reply.sendFile(request.params.filename, join(BUILD_DIRECTORY, 'assets'), {
        maxAge: '1y',
        immutable: true,
      }),
  );

  app.get(`${CONSOLE_BASE_PATH}/*`, describeFileRoute('Open a page of the console'), (_request, reply) => {
    if (!existsSync(BUILD_DIRECTORY))
      throw new Problem('not_found', 'The console has not been built. Run `npm run build`.');
    return reply
      .header('cache-control', 'no-cache')
      .sendFile('index.html', BUILD_DIRECTORY, { cacheControl: false });
  });
}

/** Registers a plugin, which keeps the `sendFile` decorator out of other features' routes. */
export async function registerConsoleRoutes(app: FastifyInstance): Promise<void> {
  await app.register(serveConsole);
}
