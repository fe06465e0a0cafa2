import { randomUUID } from 'node:crypto';
import { SMS_REPORTS_PATH } from '@safety/core/channels/records';
import { idParamsSchema } from '@safety/core/fields';
import { parseInput } from '@safety/core/problem';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';
import type { JSONColumnType } from 'kysely';
import { z } from 'zod';
import type { Channel } from '../engine/deliveries/channel';
import { getPoolName, type Delivery } from '../engine/deliveries/queue';
import { saveAttemptResult } from '../engine/deliveries/results';
import type { Engine } from '../engine/engine';
import { describeRoute } from '../http/openapi';
import { registerGatewayRoute, type ReadField } from './gateway-requests';
import { VERBATIM_KIND } from './message-composer';

/** Networks give up on a text within this time. */
const REPORT_TIMEOUT_MS = 3 * DAY_MS;

/** Twilio's `MessageStatus` and Kannel's `%d`. Any other status is not final. */
const DELIVERED_STATUSES = ['delivered', '1'];
const FAILED_STATUSES = ['failed', 'undelivered', '2', '16'];

declare module '../database/tables' {
  interface Tables {
    awaitedSmsReports: {
      id: string;
      orgId: string;
      delivery: JSONColumnType<Delivery>;
      isDiscreet: boolean;
      sentAt: string;
    };
  }
}

/** Returns the id under which the gateway may report once on this attempt. The id is the report's only credential. */
export async function createReportId(
  { database, clock }: Engine,
  delivery: Delivery,
  isDiscreet = false,
): Promise<string> {
  // A verbatim payload holds words and a number, which must not outlive its attempts.
  const payloads = delivery.kind === VERBATIM_KIND ? [] : delivery.payloads;
  const row = {
    id: randomUUID(),
    orgId: delivery.orgId,
    delivery: JSON.stringify({ ...delivery, payloads }),
    isDiscreet,
    sentAt: toTimestamp(clock.getTime()),
  };
  await database.runInSystemScope(
    ({ db }) => db.insertInto('awaitedSmsReports').values(row).execute(),
    getPoolName(delivery),
  );
  return row.id;
}

async function applyReport(
  engine: Engine,
  channel: Channel,
  id: string,
  readField: ReadField,
): Promise<void> {
  const status = readField('messagestatus', 'status') ?? '';
  const hasFailed = FAILED_STATUSES.includes(status);
  if (!hasFailed && !DELIVERED_STATUSES.includes(status)) return;
  const report = await engine.database.runInSystemScope(({ db }) =>
    db.deleteFrom('awaitedSmsReports').where('id', '=', id).returningAll().executeTakeFirst(),
  );
  if (!report) return;
  // A quick report can overtake the result of its own attempt, which would then replace it.
  await engine.getChannelWorker(channel.name)?.waitForAttempts();

  const { delivery, isDiscreet } = report;
  const errorCode = Number(readField('errorcode')) || status;
  const result = {
    at: toTimestamp(engine.clock.getTime()),
    error: hasFailed ? `The network did not deliver the text (status ${errorCode})` : null,
  };
  const prepared = hasFailed ? await channel.prepare(delivery) : null;
  await engine.database.runInSystemScope(async (connection) => {
    if (!isDiscreet) await saveAttemptResult(connection, delivery, result, hasFailed);
    await prepared?.recordAttempt?.(
      { channel: channel.name, attemptNumber: delivery.attemptCount, result: 'failed' },
      connection,
    );
  });
}

export function registerSmsReportRoute(
  app: FastifyInstance,
  engine: Engine,
  channel: Channel,
): Promise<void> {
  return registerGatewayRoute(app, {
    url: `${SMS_REPORTS_PATH}/:id`,
    schema: describeRoute({
      summary: "Accept a gateway's delivery report: Twilio's `MessageStatus`, or Kannel's `%d` as `status`",
      roles: 'public',
      params: idParamsSchema,
      response: z.literal(''),
    }),
    handleRequest: (params, readField) =>
      applyReport(engine, channel, parseInput(idParamsSchema, params).id, readField),
  });
}

export async function purgeAwaitedReports({ database, clock }: Engine): Promise<void> {
  const cutoff = toTimestamp(clock.getTime() - REPORT_TIMEOUT_MS);
  await database.runInSystemScope(({ db }) =>
    db.deleteFrom('awaitedSmsReports').where('sentAt', '<', cutoff).execute(),
  );
}
