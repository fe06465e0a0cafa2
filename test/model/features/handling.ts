import { randomUUID } from 'node:crypto';
import { isHolder, isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { buildChecklist } from '@safety/core/procedures/checklist';
import { timerCommands } from '@safety/core/timers/commands';
import { sortBy, without } from 'es-toolkit';
import { PROFILE, PROFILE_PATH } from '../../handling/support';
import { queueWithPin, queueWrite } from '../queue-write';

/** By name, because ids differ between two runs of one seed. */
const listOpen = ({ phone }) => sortBy(listOpenEmergencies(phone.view.list('emergency')), ['subjectName']);
const findHeld = (person) => listOpen(person).find((emergency) => isHolder(emergency, person.id));
const findOffered = (person) => listOpen(person).find((emergency) => isOfferedTo(emergency, person.id));
const findRepeatingTimer = ({ phone }) =>
  phone.listOwn('safetyTimer').find(({ endedAt, repeats }) => repeats && !endedAt);

function queueUpdate(step, { id, subjectId, causes }, body, intent = {}) {
  const { updateEmergency } = emergencyCommands;
  return queueWrite(
    step,
    updateEmergency,
    { id },
    { causeCount: causes.length, ...body },
    { subjectId, ...intent },
  );
}

/** The emergency may have closed, or the colleague become unable to take it, before the write arrives. */
const MAY_CONFLICT = { allowedRefusal: 'conflict' };

const ACTIONS = {
  hold: {
    weight: 2,
    isPossible: findHeld,
    run: (step) =>
      queueUpdate(
        step,
        findHeld(step.person),
        { action: 'hold', minutes: step.random.pick([5, 720]) },
        MAY_CONFLICT,
      ),
  },
  handOver: {
    weight: 2,
    isPossible: findHeld,
    run(step) {
      const { manager, responder, deputy, admin } = step.world;
      const { id: userId } = step.random.pick(without([manager, responder, deputy, admin], step.person));
      return queueUpdate(step, findHeld(step.person), { action: 'hand_over', userId }, MAY_CONFLICT);
    },
  },
  answerHandover: {
    weight: 2,
    isPossible: findOffered,
    run: (step) =>
      queueUpdate(step, findOffered(step.person), {
        action: step.random.pick(['acknowledge', 'withdraw_handover']),
      }),
  },
  tickStep: {
    weight: 1,
    isPossible: (person) => listOpen(person).length > 0,
    run(step) {
      const emergency = step.random.pick(listOpen(step.person));
      const { id: stepId, text } = step.random.pick(buildChecklist([], emergency.kind, []));
      return queueUpdate(step, emergency, {
        action: 'tick',
        stepId,
        text,
        isDone: !emergency.doneStepIds.includes(stepId),
      });
    },
  },
  shortenInterval: {
    weight: 2,
    isPossible: findRepeatingTimer,
    run(step) {
      const { id, intervalNumber } = findRepeatingTimer(step.person);
      return queueWrite(
        step,
        timerCommands.updateTimer,
        { id },
        { action: 'shorten', minutes: 5, intervalNumber },
      );
    },
  },
  openEmergency: {
    weight: 1,
    isPossible: ({ phone }) => phone.session.getUser().role !== 'worker',
    run(step) {
      const { id: subjectId } = step.random.pick([step.world.worker, step.world.colleague]);
      // A manager is refused for someone who has left their team.
      const intent = { subjectId, allowedRefusal: 'not_found' };
      return queueWrite(
        step,
        emergencyCommands.openEmergency,
        { id: randomUUID() },
        { subjectId, note: 'Phoned in' },
        intent,
      );
    },
  },
  enterPin: {
    weight: 1,
    isPossible: ({ hasPins }) => hasPins,
    run: (step) => queueWithPin(step, pinCommands.enterPin, { id: randomUUID() }, {}),
  },
  readProfile: {
    weight: 1,
    isPossible: (person) => person.phone.isOnline && listOpen(person).length > 0,
    async run({ person, world, random }) {
      const emergency = random.pick(listOpen(person));
      const { body: profile } = await person.request('GET', `/emergencies/${emergency.id}/profile`);
      if (profile.updatedAt) world.profileReads.push({ reader: person, emergency, profile });
    },
  },
};

function* checkHolders({ before, after }) {
  for (const { id, acknowledgement } of after.emergencies) {
    const offeredId = acknowledgement?.handover?.userId;
    if (offeredId && (after.duressIds.includes(offeredId) || after.users[offeredId].role === 'worker'))
      yield '1 Cover: a holder waits for someone who cannot take over';

    const earlier = before.emergencies.find((emergency) => emergency.id === id)?.acknowledgement;
    const hasNewHolder = acknowledgement && earlier?.handover?.userId === acknowledgement.userId;
    if (
      hasNewHolder &&
      !after.receipts.some(
        ({ command, user_id }) => command === 'voice.acknowledge' && user_id === acknowledgement.userId,
      ) &&
      !after.writes.some(
        ({ person, body }) => person.id === acknowledgement.userId && body.action === 'acknowledge',
      )
    )
      yield '1 Cover: an emergency passed to someone who did not accept it';
  }
}

function* checkShortenings({ before, after }) {
  const [write, ...otherWrites] = after.writes;
  if (write?.body.action !== 'shorten' || otherWrites.length > 0) return;
  const [earlier, timer] = [before, after].map(({ timers }) =>
    timers.find(({ id }) => id === write.params.id),
  );
  if (earlier && timer.due_at > earlier.due_at) yield '1 Cover: a shortening postponed a timer';
}

async function* checkProfileReads({ world, after }) {
  for (const { reader, emergency, profile } of world.profileReads.splice(0)) {
    if (after.duressIds.includes(reader.id)) continue;
    const subject = world.people.find(({ id }) => id === emergency.subjectId);
    if (after.duressIds.includes(subject.id) && (profile.callSign || profile.otherNumbers.length > 0))
      yield `4 Duress: ${subject.name}'s profile offers a way to contact them`;
    if (['duress', 'wrong_pins'].includes(emergency.kind)) continue;
    const { items } = await subject.get(`${PROFILE_PATH}/reads`);
    if (!items.some(({ readerName }) => readerName === reader.name))
      yield `5 Disclosure: ${reader.name} read ${subject.name}'s profile and is not on their list`;
  }
}

export const FEATURE = {
  actions: ACTIONS,
  async setUp(world) {
    world.profileReads = [];
    for (const person of [world.worker, world.colleague]) await person.put(PROFILE_PATH, PROFILE);
  },
  async *checkStep(step) {
    yield* checkHolders(step);
    yield* checkShortenings(step);
    yield* checkProfileReads(step);
  },
};
