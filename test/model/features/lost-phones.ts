import { randomUUID } from 'node:crypto';
import { registerPushToken } from '../../emergencies/support';
import { clearMark, markLost } from '../../lost-phones/support';
import { Actor } from '../../support/actor';
import { listEmergenciesOf } from '../expectations';

const isMarked = (stored, { id }) => stored.users[id].phone_lost_at !== null;
const findOpenSos = ({ phone }) => phone.listOwn('sos').find(({ resolvedAt }) => !resolvedAt);

/** A captor keeps the person's old session, and the person signs in again at once. */
async function loseAndReplacePhone({ person, world: { admin, org } }) {
  const { phone } = person;
  await phone.kill();
  await markLost(admin, person);
  person.captor = new Actor(person.user, person.token, person.getServerUrl);
  person.token = (await org.createActor(person.user)).token;
  await registerPushToken(person);
  phone.vaultValue = null;
  await phone.launch();
  await phone.signIn(person);
  await phone.startServices();
  person.isMarked = true;
}

async function* checkCaptor({ id, name, captor }, after) {
  const { status } = await captor.request('GET', '/sync?limit=1');
  if (status !== 200) {
    if (listEmergenciesOf(after, id).length > 0)
      yield `3 Position: ${name}'s lost phone is cut off in an emergency`;
    return;
  }
  const replica = await captor.sync();
  const heldRecords = ['emergency', 'alert', 'user', 'sos', 'safetyTimer', 'response'].flatMap((type) =>
    replica.list(type),
  );
  if (heldRecords.some((record) => (record.userId ?? record.id) !== id))
    yield `5 Disclosure: ${name}'s lost phone gets other people's records`;
}

export const FEATURE = {
  actions: {
    markPhoneLost: {
      weight: 1,
      isPossible: (person, { worker, manager, responder }) =>
        [worker, manager, responder].includes(person) &&
        person.phone.isOnline &&
        !person.phone.losesNextReply,
      run: loseAndReplacePhone,
    },
    clearLostMark: {
      weight: 1,
      isPossible: (person) => person.isMarked,
      async run({ person, world }) {
        await clearMark(world.admin, person);
        person.isMarked = false;
      },
    },
    raiseSosOnLostPhone: {
      weight: 1,
      isPossible: (person) => person.captor && person.phone.isOnline && !findOpenSos(person),
      async run({ person, world }) {
        const { id } = await person.captor.put(`/sos/${randomUUID()}`, {});
        world.sosPresses.set(id, world.scenario.clock.getTime());
      },
    },
    resolveSosOnLostPhone: {
      weight: 1,
      isPossible: (person) => person.captor && findOpenSos(person),
      async run({ person, world }) {
        const { status } = await person.captor.request('PATCH', `/sos/${findOpenSos(person).id}`, {
          action: 'resolve',
        });
        world.hasCaptorResolved = ![401, 503].includes(status);
      },
    },
  },
  async *checkStep({ world, before, after }) {
    if (world.hasCaptorResolved) yield '2 Safe: a lost phone was allowed to resolve an SOS';
    for (const person of world.people.filter(({ captor }) => captor)) {
      yield* checkCaptor(person, after);
      if (!isMarked(after, person)) continue;
      if (isMarked(before, person)) {
        if (after.texts.some(({ to }) => to === person.number))
          yield `5 Disclosure: ${person.name}'s lost phone was texted`;
        continue;
      }
      const { sos } = await world.colleague.get('/me/cover');
      const listed = sos.flatMap(({ people }) => people).find(({ userId }) => userId === person.id);
      if (listed?.channels.includes('sms'))
        yield `1 Cover: ${person.name} is shown as reachable on a lost phone`;
    }
  },
};
