import { Api } from '@safety/client/api';
import { sendWrite } from '@safety/client/outbox/send-writes';
import { systemClock } from '@safety/client/system-clock';
import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { RecordType } from '@safety/core/records';
import { findCredentials } from '@safety/server/accounts/credentials';
import { createSession } from '@safety/server/accounts/sessions';
import type { RunningServer } from '@safety/server/server';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { v5 as createUuidV5 } from 'uuid';
import type { z } from 'zod';
import { getEmail } from './accounts';
import { jsonTransport } from './json-transport';

const DEVICE_NAME = 'Simulated phone';

/** The id of the demo person, team or place with this name. */
export const getDemoId = (name: string): string => createUuidV5(name, createUuidV5.URL);

/** Calls the real API as any demo person, so the demo data obeys every rule that real data does. */
export class DemoApi {
  constructor(private readonly server: RunningServer) {}

  readonly connectAs = memoize((name: string) => this.#createApi(name));

  async #createApi(name: string): Promise<Api> {
    const { engine, url: serverUrl } = this.server;
    const { orgId, userId } = (await findCredentials(engine.database, getEmail(name))) ?? {};
    if (!orgId || !userId) throw new Error(`No account of an organization has the email ${getEmail(name)}`);

    const session = await engine.database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', userId)
        .where('deviceName', '=', DEVICE_NAME)
        .executeTakeFirst(),
    );
    const claims = await engine.writer.runTask(orgId, 'routine', {
      run: async (tx) => ({
        role: (await tx.require('user', userId)).role,
        sessionId: session?.id ?? (await createSession(tx, userId, DEVICE_NAME)),
      }),
    });
    const token = await engine.tokens.sign({ orgId, userId, ...claims });
    return new Api({ serverUrl, transport: jsonTransport, clock: systemClock, getToken: () => token });
  }

  async sendCommand<Params extends ParamsSchema, Body extends z.ZodType, Type extends RecordType>(
    name: string,
    command: Command<Params, Body, Type>,
    params: z.output<Params>,
    body: z.input<Body>,
  ): Promise<void> {
    const write = { params, body, idempotencyKey: randomUUID(), queuedForMs: 0 };
    await sendWrite(await this.connectAs(name), command, write);
  }
}
