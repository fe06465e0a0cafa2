import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { Actor, sendHttpRequest } from './actor';
import { TEST_PASSWORD } from './test-org';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');
export const PRODUCTION_ENTRY = join(SERVER_DIRECTORY, 'dist/main.js');
export const TEST_SESSION_KEY = 'a key that only the tests ever use';
export const TEST_SECRETS_KEY = 'a secrets key that only the tests use';

/** Also serves as a working directory without the developer's `.env`. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'safety-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs Node to its end with only `environment`, and returns `{exitCode, stdout, stderr}`. */
export async function runNode(nodeArguments, environment, input = '') {
  const options = { cwd: await createTemporaryDirectory(), env: { PATH: process.env.PATH, ...environment } };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, nodeArguments, options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

/** What `npm run admin --` runs. */
export function runAdminCommand(commandArguments, environment, input = '') {
  return runNode(
    [join(SERVER_DIRECTORY, 'dist/admin/main.js'), ...commandArguments],
    { SECRETS_KEY: TEST_SECRETS_KEY, ...environment },
    input,
  );
}

/** The production build as a child process on loopback. */
export class ServerProcess {
  logLines = [];

  constructor(environment, directory) {
    this.environment = {
      SESSION_KEY: TEST_SESSION_KEY,
      SECRETS_KEY: TEST_SECRETS_KEY,
      PORT: '0',
      ...environment,
    };
    this.directory = directory;
    onTestFinished(() => this.stop('SIGKILL'));
  }

  async start() {
    this.child = spawn(process.execPath, [PRODUCTION_ENTRY], {
      cwd: this.directory,
      env: this.environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exit = once(this.child, 'exit');
    this.url = await new Promise((resolve, reject) => {
      this.exit.then(([exitCode]) =>
        reject(new Error(`Server exited with code ${exitCode} before listening`)),
      );
      createInterface(this.child.stdout).on('line', (line) => {
        this.logLines.push(line);
        const url = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (url) resolve(url);
      });
    });
    return this;
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Resolves to the exit code. */
  async stop(signal) {
    this.child?.kill(signal);
    return (await this.exit)?.[0];
  }

  async signIn(email) {
    const { body } = await sendHttpRequest(this.url, 'POST', '/auth/sign-in', {
      body: { email, password: TEST_PASSWORD },
    });
    return new Actor(body.user, body.token, () => this.url);
  }
}

export async function startServerProcess(environment) {
  return new ServerProcess(environment, await createTemporaryDirectory()).start();
}
