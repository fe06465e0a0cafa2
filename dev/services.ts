import { MINUTE_MS } from '@safety/core/time';
import { StartupError } from '@safety/server/startup-error';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createServer } from 'vite';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { LOOPBACK_HOST } from './loopback';
import { BROWSER_PHONE_DIRECTORY, ROOT_DIRECTORY } from './paths';

// Only the gateway listens on HOST. Each `start` function returns the origin of its service, on loopback.

const TSX_CLI_PATH = createRequire(import.meta.url).resolve('tsx/cli');
const START_TIMEOUT_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 250;

/** Runs Node in a child that ends with this process, and whose own end stops this process. */
function spawnNode(name: string, nodeArguments: string[], cwd: string, env: NodeJS.ProcessEnv): void {
  // Errors only: Metro's standard output advertises its own address, at which the app cannot reach the API.
  const child = spawn(process.execPath, nodeArguments, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => {
    console.error(`${name} stopped.`);
    process.exit(exitCode ?? 1);
  });
}

async function fetchWhenListening(name: string, url: string): Promise<Response> {
  try {
    return await retry(() => fetch(url), {
      delay: POLL_INTERVAL_MS,
      retries: START_TIMEOUT_MS / POLL_INTERVAL_MS,
    });
  } catch {
    throw new StartupError(`${name} did not start. See its messages above.`);
  }
}

export async function startApiServer(environment: NodeJS.ProcessEnv): Promise<string> {
  const port = await getPort();
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  const nodeArguments = [TSX_CLI_PATH, 'watch', '--clear-screen=false', 'dev/server.ts'];
  spawnNode('The server', nodeArguments, ROOT_DIRECTORY, { ...environment, PORT: String(port) });
  await fetchWhenListening('The server', `${origin}/health`);
  return origin;
}

/** Resolves once the first bundle is built, so that the phones draw as soon as the page opens. */
export async function startMetro(): Promise<string> {
  const port = await getPort();
  const origin = `http://localhost:${port}`;
  const nodeArguments = [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)];
  spawnNode('Metro', nodeArguments, BROWSER_PHONE_DIRECTORY, { ...process.env, ...EXPO_ENVIRONMENT });
  const html = await (await fetchWhenListening('Metro', origin)).text();
  for (const [, scriptPath = ''] of html.matchAll(/<script src="([^"]+)"/g))
    await (await fetch(origin + scriptPath)).arrayBuffer();
  return origin;
}

export async function startVite(projectPath: string): Promise<string> {
  const port = await getPort();
  const server = await createServer({
    root: join(ROOT_DIRECTORY, projectPath),
    logLevel: 'warn',
    server: { host: LOOPBACK_HOST, port, strictPort: true },
  });
  await server.listen();
  return `http://${LOOPBACK_HOST}:${port}`;
}
