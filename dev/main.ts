import { ensureMapData } from '@safety/server/maps/ensure-map-data';
import { parseSettings } from '@safety/server/settings';
import { runEntryPoint, StartupError } from '@safety/server/startup-error';
import { compact } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { prepareDatabase } from './demo/prepare-database';
import { startGateway } from './gateway';
import { LOOPBACK_HOST } from './loopback';
import { ROOT_DIRECTORY } from './paths';
import { getScratchDatabaseUrl, listScratchDatabases } from './scratch-database';
import { startApiServer, startMetro, startVite } from './services';

/** The phone's page, bundle, assets and reload sockets. */
const METRO_PATHS = /^\/(phone|dev|node_modules|assets|_expo|hot|message|logs|symbolicate)([/?]|$)/;

type Origins = Record<'api' | 'metro' | 'console' | 'page', string>;

function selectOrigin(origins: Origins, path: string): string {
  if (/^\/console([/?]|$)/.test(path)) return origins.console;
  if (/^\/demo([/?]|$)/.test(path)) return origins.page;
  return METRO_PATHS.test(path) ? origins.metro : origins.api;
}

async function startDemoServer(port: number, publicUrl: string, shouldReset: boolean): Promise<string> {
  // Named after the port that this process holds, so that two runs never share a database.
  const databaseName = `dev_${port}`;
  const environment = {
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: LOOPBACK_HOST,
    PUBLIC_URL: publicUrl,
    DATABASE_URL: getScratchDatabaseUrl(databaseName),
    DATA_DIR: join(ROOT_DIRECTORY, '.cache', databaseName),
    SESSION_KEY: randomBytes(32).toString('hex'),
    // Fixed, because the demo database outlives .cache.
    SECRETS_KEY: 'a secrets key that only the demo uses',
    // A .env shared with a real installation must not make the demo send mail or feed its monitor.
    SMTP_URL: '',
    HEARTBEAT_URL: '',
    // Where the SMS gateway stand-in listens.
    ALLOWED_PRIVATE_RANGES: compact([process.env.ALLOWED_PRIVATE_RANGES, `${LOOPBACK_HOST}/32`]).join(','),
  };
  await ensureMapData();
  const { sessionKey } = await prepareDatabase(databaseName, parseSettings(environment), shouldReset);
  return startApiServer({ ...environment, SESSION_KEY: sessionKey });
}

await runEntryPoint(async () => {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  // Loads .env, and fails with instructions if PostgreSQL is unreachable.
  await listScratchDatabases();

  const host = process.env.HOST || LOOPBACK_HOST;
  const requestedPort = Number(process.env.PORT || 8080);
  let resolveOrigins: (origins: Origins) => void = () => undefined;
  const origins = new Promise<Origins>((resolve) => (resolveOrigins = resolve));
  const { port } = await startGateway({
    host,
    port: requestedPort,
    getTarget: async (path) => selectOrigin(await origins, path),
    intercept(request, response, forward) {
      if (request.url === '/') response.writeHead(302, { location: '/demo/' }).end();
      else forward();
    },
  }).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on ${host}:${requestedPort} (${String(error)}). Set HOST and PORT to a free address.`,
    );
  });

  console.log('Starting the server, the console and the phone app. The first start takes a minute or two.');
  const publicUrl = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const [api, metro, consoleOrigin, page] = await Promise.all([
    startDemoServer(port, publicUrl, flags.reset),
    startMetro(),
    startVite('console'),
    startVite('dev/page'),
  ]);
  resolveOrigins({ api, metro, console: consoleOrigin, page });
  console.log(`\nOpen ${publicUrl}/\n\nCtrl-C stops everything.`);
});
