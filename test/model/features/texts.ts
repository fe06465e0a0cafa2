import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
import { SAFE_PIN } from '../../emergencies/support';
import { listEmergenciesOf } from '../expectations';

/** The gateway sends each request twice, as it does when it misses our answer. */
async function sendText({ world, person }, text) {
  const body = { from: person.number, text, id: randomUUID() };
  await world.scenario.request('POST', world.inboundPath, body);
  await world.scenario.request('POST', world.inboundPath, body);
}

const isWorker = (person, { worker, colleague }) => person === worker || person === colleague;
const hasRepeatingTimer = ({ phone }) =>
  phone.listOwn('safetyTimer').some(({ repeats, endedAt }) => repeats && !endedAt);

export const FEATURE = {
  async setUp(world) {
    world.inboundPath = (await world.admin.post('/channels/inbound-sms')).path;
    world.textedWords = [];
  },
  actions: {
    textSos: {
      weight: 1,
      // An offline phone would not learn of it, and could raise a second.
      isPossible: (person, world) => isWorker(person, world) && person.phone.isOnline,
      async run(step) {
        const { world } = step;
        await sendText(step, 'Au secours');
        for (const { id } of await world.scenario.querySql('SELECT id FROM sos')) {
          if (!world.sosPresses.has(id)) world.sosPresses.set(id, world.scenario.clock.getTime());
        }
      },
    },
    textWords: {
      weight: 1,
      isPossible: isWorker,
      run(step) {
        const words = `Not ok, the road is blocked at bend ${step.world.textedWords.length}`;
        step.world.textedWords.push(words);
        return sendText(step, words);
      },
    },
    textOk: {
      weight: 2,
      isPossible: (person) => person.phone.isOnline && hasRepeatingTimer(person),
      run(step) {
        step.world.okSender = step.person;
        return sendText(step, step.person.hasPins ? `OK ${SAFE_PIN}` : 'OK');
      },
    },
  },
  *checkStep({ world, before, after }) {
    const { okSender } = world;
    world.okSender = undefined;
    if (
      okSender &&
      listEmergenciesOf(after, okSender.id).length < listEmergenciesOf(before, okSender.id).length
    )
      yield `2 Safe: an unsigned text closed ${okSender.name}'s emergency`;
  },
  async *checkHistory({ world }) {
    const counts = countBy(await world.scenario.querySql('SELECT text FROM texts'), ({ text }) => text);
    for (const words of world.textedWords) {
      if (counts[words] !== 1) yield `6 Kept, 8 Twice: "${words}" is stored ${counts[words] ?? 0} times`;
    }
    if (Object.keys(counts).some((text) => text.includes(SAFE_PIN))) yield '4 Duress: a PIN is stored';
  },
};
