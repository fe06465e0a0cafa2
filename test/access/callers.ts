import { DAY_MS } from '@safety/core/time';
import { ROLES } from '@safety/core/viewer';
import { Tokens } from '@safety/server/engine/auth/tokens';
import { pick } from 'es-toolkit';
import { TEST_SESSION_KEY } from '../support/server-process';

/** `worker`, `teammate`, `manager` and `responder` belong to one team, and the `other` three to another. */
export const MEMBERS = [
  'worker',
  'teammate',
  'manager',
  'responder',
  'otherWorker',
  'otherManager',
  'otherResponder',
  'admin',
];
export const MANAGERS = ['manager', 'otherManager'];
export const RESPONDERS = ['responder', 'otherResponder'];

export function getMembers(fixture) {
  return pick(fixture, MEMBERS);
}

/** One person of each role in the other organization. */
export function getOutsiders({ foreign }) {
  return {
    foreignWorker: foreign.worker,
    foreignManager: foreign.manager,
    foreignResponder: foreign.responder,
    foreignAdmin: foreign.admin,
  };
}

/** Calls `run` for all callers at once, and returns its results by caller name. */
export async function mapCallers(callers, run) {
  const entries = Object.entries(callers).map(async ([name, caller]) => [name, await run(caller)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** A copy of the fixture with a new session for everyone. */
export async function renewSessions(fixture) {
  const { org, foreign } = fixture;
  const [members, outsiders] = await Promise.all([
    mapCallers(getMembers(fixture), ({ user }) => org.createActor(user)),
    mapCallers(pick(foreign, ROLES), ({ user }) => foreign.org.createActor(user)),
  ]);
  return { ...fixture, ...members, foreign: { ...foreign, ...outsiders } };
}

async function createCustomTokenActor({ scenario, org }, { user }, { key = TEST_SESSION_KEY, ageMs = 0 }) {
  const actor = await org.createActor(user);
  const claims = await scenario.engine.tokens.verify(actor.token);
  const tokens = new Tokens(key, { getTime: () => scenario.clock.getTime() - ageMs });
  return Object.assign(actor, { token: await tokens.sign({ ...claims, role: user.role }) });
}

/** `actor` with each kind of unusable token. `expired` is within its grace period, and `lapsed` is past it. */
export async function createUnauthenticatedCallers(fixture, actor) {
  const revoked = await fixture.org.createActor(actor.user);
  await revoked.post('/auth/sign-out');
  return {
    revoked,
    expired: await createCustomTokenActor(fixture, actor, { ageMs: 31 * DAY_MS }),
    lapsed: await createCustomTokenActor(fixture, actor, { ageMs: 61 * DAY_MS }),
    forged: await createCustomTokenActor(fixture, actor, { key: 'a key that the server does not hold' }),
    anonymous: { token: '', request: (...request) => fixture.scenario.request(...request) },
  };
}
