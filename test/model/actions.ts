import { ROLL_CALL_KINDS } from '@safety/core/musters/records';
import { randomUUID } from 'node:crypto';
import { accountCommands } from '@safety/core/accounts/commands';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { musterCommands } from '@safety/core/musters/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { SECOND_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import { sortBy, xor } from 'es-toolkit';
import { FEATURES } from './features';
import { MUSTER_ACTIONS } from './musters';
import { queueWithPin, queueWrite } from './queue-write';

const findOpenSos = ({ phone }) => phone.listOwn('sos').find(({ resolvedAt }) => !resolvedAt);
const findOpenTimer = ({ phone }) => phone.listOwn('safetyTimer').find(({ endedAt }) => !endedAt);
/** By name, because ids differ between two runs of one seed. */
const listOpen = ({ phone }) => sortBy(listOpenEmergencies(phone.view.list('emergency')), ['subjectName']);
const findRequest = ({ phone: { view } }) =>
  sortBy(
    view
      .list('alert')
      .filter(
        ({ kind, refId }) => kind === 'request' && ROLL_CALL_KINDS.includes(view.get('request', refId)?.kind),
      ),
    ['createdAt'],
  ).at(-1)?.refId;
const isInField = (person, { admin, deputy }) => person !== admin && person !== deputy;

function updateTimer(step, action) {
  const { id, intervalNumber, extensions } = findOpenTimer(step.person);
  return queueWithPin(
    step,
    timerCommands.updateTimer,
    { id },
    { action, intervalNumber, extensionNumber: extensions + 1 },
  );
}

function updateEmergency(step, body, queue = queueWrite) {
  const { id, subjectId, causes } = step.random.pick(listOpen(step.person));
  const note = ['note', 'close'].includes(body.action) ? `Note ${step.world.notes.length}` : undefined;
  if (note) step.world.notes.push({ emergencyId: id, text: note });
  return queue(
    step,
    emergencyCommands.updateEmergency,
    { id },
    { ...body, note, causeCount: causes?.length },
    { subjectId },
  );
}

/**
 * What can happen next. A new feature adds its commands in `features/`.
 * `isPossible(person, world)` looks only at that person's phone, as its screens would.
 */
export const ACTIONS = {
  ...Object.assign({}, ...FEATURES.map(({ actions }) => actions)),
  ...MUSTER_ACTIONS,
  pressSos: {
    weight: 3,
    isPossible: isInField,
    run({ person: { phone }, world }) {
      phone.sosTrigger.press();
      phone.sosTrigger.press();
      phone.sosTrigger.sendNow();
      const { id } = findOpenSos({ phone });
      if (!world.sosPresses.has(id)) world.sosPresses.set(id, world.scenario.clock.getTime());
    },
  },
  resolveSos: {
    weight: 4,
    isPossible: findOpenSos,
    run: (step) =>
      queueWithPin(step, sosCommands.updateSos, { id: findOpenSos(step.person).id }, { action: 'resolve' }),
  },
  startTimer: {
    weight: 6,
    isPossible: (person, world) => isInField(person, world) && !findOpenTimer(person),
    run: (step) =>
      queueWrite(
        step,
        timerCommands.startTimer,
        { id: randomUUID() },
        {
          task: 'Survey',
          minutes: step.random.pick([5, 15]),
          repeats: step.random.pick([true, true, false]),
        },
      ),
  },
  checkIn: { weight: 5, isPossible: findOpenTimer, run: (step) => updateTimer(step, 'check_in') },
  extendTimer: {
    weight: 1,
    isPossible: (person) => findOpenTimer(person)?.extensions < MAX_EXTENSIONS,
    run: (step) => updateTimer(step, 'extend'),
  },
  cancelTimer: { weight: 1, isPossible: findOpenTimer, run: (step) => updateTimer(step, 'cancel') },
  sendCheckIn: {
    weight: 1,
    isPossible: (person, { manager }) => person === manager,
    run: (step) =>
      queueWrite(
        step,
        musterCommands.sendRequest,
        { id: randomUUID() },
        { teamId: step.world.team.id, kind: 'checkin', message: 'Are you OK?' },
      ),
  },
  answerHelp: {
    weight: 2,
    isPossible: findRequest,
    run: (step) =>
      queueWrite(
        step,
        musterCommands.answerRequest,
        { id: findRequest(step.person), userId: step.person.id },
        { answer: 'help' },
      ),
  },
  answerOk: {
    weight: 2,
    isPossible: findRequest,
    run: (step) =>
      queueWithPin(
        step,
        musterCommands.answerWithPin,
        { id: findRequest(step.person), userId: step.person.id },
        { answer: 'ok' },
      ),
  },

  acknowledge: {
    weight: 4,
    isPossible: (person) => listOpen(person).length > 0,
    run: (step) => updateEmergency(step, { action: 'acknowledge' }),
  },
  escalate: {
    weight: 1,
    isPossible: (person) => person.phone.isOnline && listOpen(person).length > 0,
    run: (step) => updateEmergency(step, { action: 'escalate' }),
  },
  addNote: {
    weight: 2,
    isPossible: (person) => listOpen(person).length > 0,
    run: (step) => updateEmergency(step, { action: 'note' }),
  },
  close: {
    weight: 7,
    isPossible: (person) => listOpen(person).length > 0,
    run: (step) =>
      updateEmergency(
        step,
        {
          action: 'close',
          outcome: step.random.pick(['assisted', 'assisted', 'assisted', 'injured']),
          endsTimer: step.random.pick([undefined, undefined, true]),
        },
        queueWithPin,
      ),
  },

  move: {
    weight: 7,
    isPossible: isInField,
    run: ({ person, world }) => person.phone.moveTo(world.createPoint()),
  },
  toggleDuty: {
    weight: 3,
    run: (step) =>
      queueWrite(
        step,
        accountCommands.updateMe,
        {},
        { offDuty: !step.person.phone.session.getUser().offDuty },
      ),
  },
  goOffline: {
    weight: 3,
    isPossible: ({ phone }) => phone.isOnline,
    run({ person: { phone } }) {
      phone.isOnline = false;
      phone.cutNetwork();
    },
  },
  goOnline: {
    weight: 5,
    isPossible: ({ phone }) => !phone.isOnline,
    run({ person: { phone } }) {
      phone.isOnline = true;
      return phone.goOnline();
    },
  },
  loseNextReply: { weight: 3, run: ({ person }) => void (person.phone.losesNextReply = true) },
  relaunch: { weight: 2, run: ({ person }) => person.phone.relaunch() },

  wait: {
    weight: 7,
    run: ({ world, random }) => world.scenario.clock.advance(random.pick([20, 20, 60, 180, 480]) * SECOND_MS),
  },
  toggleRole: {
    weight: 1,
    isPossible: (person, { responder, deputy }) => person === responder || person === deputy,
    run: ({ person, world, stored }) =>
      world.admin.patch(`/users/${person.id}`, {
        role: stored.users[person.id].role === 'worker' ? 'responder' : 'worker',
      }),
  },
  toggleTeam: {
    weight: 1,
    isPossible: (person, { worker, colleague }) => person === worker || person === colleague,
    run: ({ person, world, stored }) =>
      world.admin.patch(`/users/${person.id}`, {
        teamIds: xor(stored.users[person.id].team_ids, [world.team.id]),
      }),
  },
};
