import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { expect } from 'vitest';
import { startSmsScenario, WORKER_NUMBER } from '../channels/sms-scenario';
import { registerPushToken } from '../emergencies/support';

export const DRIVER_NUMBER = '+254711000002';
export const STRANGER_NUMBER = '+254722000003';

/** The SMS scenario, with a driver in the team who has only a basic phone. */
export async function startTextsScenario() {
  const context = await startSmsScenario();
  const { scenario, admin, manager, team, receiveText, listSentTexts } = context;
  await registerPushToken(manager);
  const driver = await admin.put(`/users/${randomUUID()}`, {
    displayName: 'Dee Driver',
    phone: DRIVER_NUMBER,
    role: 'worker',
    teamIds: [team.id],
  });

  async function listTextsTo(number) {
    await scenario.settle();
    return listSentTexts().flatMap(({ to, text }) => (to === number ? text : []));
  }

  /** Resolves to the reply, or to undefined if there is none. */
  async function sendText(from, text) {
    const earlierCount = (await listTextsTo(from)).length;
    expect((await receiveText(from, text)).status).toBe(200);
    return (await listTextsTo(from))[earlierCount];
  }

  return { ...context, driver: { ...driver, name: driver.displayName }, listTextsTo, sendText };
}

/** Starts a muster, and resolves once it has been texted to the worker. */
export async function startTextedMuster({ scenario, team, manager, worker, driver, listTextsTo }) {
  const request = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire',
  });
  await scenario.expectAlerts([worker, 'request'], [driver, 'request']);
  await scenario.advance(2 * MINUTE_MS);
  return { request, code: findCode('OK', (await listTextsTo(WORKER_NUMBER)).at(-1)) };
}

export const findCode = (verb, text) => new RegExp(`${verb} (\\d{6})`).exec(text)[1];

export const listRecords = async (actor, type) => (await actor.sync()).list(type);
