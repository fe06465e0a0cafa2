import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { toTimestamp } from '@safety/core/time';
import { noop, sumBy } from 'es-toolkit';
import { vi } from 'vitest';
import { registerPushToken, setPins } from '../emergencies/support';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { ModelPhone } from './model-phone';

const READ_STORED_STATE = `SELECT
  (SELECT coalesce(json_agg(sos), '[]') FROM sos) AS sos,
  (SELECT coalesce(json_agg(timers), '[]') FROM safety_timers AS timers) AS timers,
  (SELECT coalesce(json_agg(responses), '[]') FROM responses WHERE (progress ->> 'isOpen')::boolean) AS "helpCalls",
  (SELECT coalesce(json_agg(emergencies), '[]') FROM emergencies WHERE state <> 'closed') AS emergencies,
  (SELECT json_object_agg(id, users) FROM users) AS users,
  (SELECT json_agg(teams) -> 0 FROM teams) AS team,
  (SELECT coalesce(json_agg(alerts), '[]') FROM alerts WHERE created_at >= $2) AS alerts,
  (SELECT coalesce(json_agg(receipts ORDER BY seq, issued_at), '[]') FROM receipts WHERE seq > $1) AS receipts`;

/** One organization on the real server, whose people each have a real client. */
class World {
  /** What each queued write was meant to do, by idempotency key. */
  intents = new Map();
  /** By user id: the last fix number before the server took their duress PIN. */
  duressStarts = new Map();
  /** The time of each press, by SOS id. */
  sosPresses = new Map();
  /** By user id: the number of the newest fix that the server was given and may keep. */
  heldFixNumbers = new Map();
  /** As `{emergencyId, text}`. */
  notes = [];
  injuryEmergencyIds = new Set();
  fixCount = 0;
  #receiptSeq = 0;
  #requestCount = 0;

  /** A point that no other fix has, from which `getFixNumber` tells its order. */
  createPoint() {
    return { lat: (this.fixCount += 1) / 100, lng: 36.8 };
  }

  /** Resolves once the server has nothing to do, and every online phone has sent and received everything. */
  async waitUntilQuiet() {
    const phones = this.people.map(({ phone }) => phone).filter(({ isOnline }) => isOnline);
    await this.#waitForPhones(phones);
    do await this.scenario.settle();
    while (await this.#waitForPhones(phones));
  }

  /** Resolves to whether they sent anything since the last call. */
  async #waitForPhones(phones) {
    const { engine } = this.scenario;
    const countRequests = () => sumBy(this.people, ({ phone }) => phone.requests.length);
    const initialCount = this.#requestCount;
    do {
      await waitUntil(() => phones.every(({ activeRequestCount }) => activeRequestCount === 0));
      this.#requestCount = countRequests();
      const { seq } = await engine.reader.readHead(this.org.id);
      const isCurrent = ({ socketSeq, session }) =>
        socketSeq >= seq && session.state.getState().isCacheComplete;
      // A socket learns of a change that is not addressed to it only from a heartbeat.
      await waitUntil(
        () => phones.every(isCurrent),
        () => engine.hub.sendHeartbeats(),
      );
      await Promise.all(phones.map(({ session }) => session.outbox.flush()));
    } while (this.#requestCount !== countRequests());
    return this.#requestCount !== initialCount;
  }

  /** The database now, and everything that left the server since the last call. */
  async takeSnapshot() {
    const [stored] = await this.scenario.querySql(READ_STORED_STATE, [
      this.#receiptSeq,
      toTimestamp(this.scenario.clock.getTime()),
    ]);
    this.#receiptSeq = stored.receipts.at(-1)?.seq ?? this.#receiptSeq;
    return {
      ...stored,
      writes: stored.receipts
        .filter(({ idempotency_key: key }) => this.intents.has(key))
        .map(({ idempotency_key: key, outcome }) => ({ ...this.intents.get(key), outcome })),
      texts: this.gateway.requests.splice(0).map(({ body }) => JSON.parse(body)),
      pushes: this.scenario.pushes.splice(0),
      duressIds: [],
    };
  }
}

const QUIET_TIMEOUT_MS = 60_000;

const POLLS_PER_NUDGE = 20;

/** Calls `nudge` now and then while it waits. */
async function waitUntil(isDone, nudge = noop) {
  await yieldToEventLoop();
  let pollCount = 0;
  const poll = () => {
    if (isDone()) return true;
    if (pollCount++ % POLLS_PER_NUDGE === 0) nudge();
    return false;
  };
  if (!poll()) await vi.waitUntil(poll, { interval: 1, timeout: QUIET_TIMEOUT_MS });
}

export const getFixNumber = (point) => Math.round((point?.lat ?? 0) * 100);

export async function startWorld() {
  const { scenario, org, team, worker, manager, responder, admin } = await startStandardScenario({
    environment: ALLOW_LOOPBACK,
  });
  const gateway = await startHttpReceiver();
  await admin.put('/channels/sms', {
    method: 'POST',
    url: gateway.url,
    body: '{"to":"{to}","text":"{text}"}',
  });
  await admin.patch(`/users/${manager.id}`, { teamIds: [team.id] });
  const colleague = await org.addUser('Ana Colleague', 'worker', { teamIds: [team.id] });
  const deputy = await org.addUser('Dee Deputy', 'responder');
  for (const person of [worker, manager, responder]) {
    await setPins(person);
    person.hasPins = true;
  }

  const people = [worker, colleague, manager, responder, deputy, admin];
  await Promise.all(
    people.map(async (person, index) => {
      person.number = `+25470000010${index}`;
      await admin.patch(`/users/${person.id}`, { phone: person.number });
      await registerPushToken(person);
      person.phone = new ModelPhone(scenario);
      await person.phone.launch();
      await person.phone.signIn(person);
      await person.phone.startServices();
    }),
  );
  const world = Object.assign(new World(), {
    scenario,
    org,
    team,
    gateway,
    people,
    worker,
    colleague,
    manager,
    responder,
    deputy,
    admin,
  });
  await world.waitUntilQuiet();
  return world;
}
