import { CALL_INTERVAL_MS, MAX_CALLS_PER_EMERGENCY } from '@safety/core/channels/voice-settings';
import { connectVoiceService } from '../../voice/support';

const READ_PLACED_CALLS = `
  SELECT id, recipient_id, emergency_ids, placed_at FROM voice_calls WHERE NOT is_rejected ORDER BY placed_at`;

/** A call stops ringing long before the next one may be placed. */
function findRingingCall({ number }, { ringingCalls, scenario }) {
  const { call, time } = ringingCalls.get(number) ?? {};
  return scenario.clock.getTime() - time < CALL_INTERVAL_MS ? call : undefined;
}

/** Why the user may not be called, if they may not. */
function findProhibition({ users, duressIds }, userId) {
  if (duressIds.includes(userId)) return 'is under duress';
  return users[userId].phone_lost_at ? 'has lost their phone' : undefined;
}

function* checkCallees({ world, before, after }) {
  for (const call of world.newCalls.splice(0)) {
    const { id, name } = world.people.find(({ number }) => number === call.to) ?? {};
    world.ringingCalls.set(call.to, { call, time: world.scenario.clock.getTime() });
    if (id && findProhibition(before, id) && findProhibition(after, id))
      yield `4 Duress: ${name} ${findProhibition(after, id)} and was called`;
  }
}

function* checkSpeech({ world, after }) {
  for (const { person, sentences } of world.announcements.splice(0)) {
    const prohibition = findProhibition(after, person.id);
    if (prohibition && world.people.some(({ name }) => sentences.join().includes(name)))
      yield `4 Duress: ${person.name} ${prohibition} and heard of an emergency`;
  }
}

async function* checkLimits({ world, after }) {
  const calls = await world.scenario.querySql(READ_PLACED_CALLS);
  for (const [index, call] of calls.entries()) {
    const name = after.users[call.recipient_id].display_name;
    const earlierCalls = calls
      .slice(0, index)
      .filter(({ recipient_id }) => recipient_id === call.recipient_id);
    if (
      earlierCalls.some(({ placed_at }) => new Date(call.placed_at) - new Date(placed_at) < CALL_INTERVAL_MS)
    )
      yield `8 Twice: ${name} was called twice within five minutes`;
    const countCalls = (id) => earlierCalls.filter(({ emergency_ids }) => emergency_ids.includes(id)).length;
    if (call.emergency_ids.every((id) => countCalls(id) >= MAX_CALLS_PER_EMERGENCY))
      yield `8 Twice: ${name} was called a fourth time about the same emergencies`;
  }
}

export const FEATURE = {
  async setUp(world) {
    const { calls } = await connectVoiceService(world.admin);
    Object.assign(world, { newCalls: calls, ringingCalls: new Map(), announcements: [] });
  },
  actions: {
    answerCall: {
      weight: 2,
      isPossible: findRingingCall,
      async run({ world, person, random }) {
        const call = findRingingCall(person, world);
        world.ringingCalls.delete(call.to);
        world.announcements.push({ person, sentences: await call.answer() });
        if (random.pick([true, false]) && call.awaitsKey) await call.press('1');
        await call.end();
      },
    },
  },
  async *checkStep(step) {
    yield* checkCallees(step);
    yield* checkSpeech(step);
    yield* checkLimits(step);
  },
};
