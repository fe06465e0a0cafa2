import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { sosCommands } from '@safety/core/sos/commands';
import { compact, countBy, intersectionBy, isEqual } from 'es-toolkit';
import { WRONG_PIN } from '../emergencies/support';
import { checkPhoneEqualsFreshSync } from '../faults/checker';
import { listEmergenciesOf, listOpenSources } from './expectations';
import { checkRequestTimes } from './musters';
import { getFixNumber } from './world';

const ALARM_KINDS = ['sos', 'timer_missed', 'escalation', 'help', 'duress', 'wrong_pins'];

/** The people whose phones must show the truth: one under duress is deceived on purpose. */
const listInformedPeople = ({ world, after }) =>
  world.people.filter(({ id, phone }) => phone.isOnline && !after.duressIds.includes(id));
const listHeldEmergencies = ({ phone }, subjectId) =>
  listOpenEmergencies(phone.view.list('emergency')).filter((emergency) => emergency.subjectId === subjectId);
const isUnderDuressThroughout = ({ before, after }, { id }) =>
  before.duressIds.includes(id) && after.duressIds.includes(id);

function* checkCover(step) {
  const { world, before, after } = step;
  for (const person of world.people) {
    const emergencies = listEmergenciesOf(after, person.id);
    if (listOpenSources(after, person.id).length > 0 && emergencies.length === 0)
      yield `${person.name} has an alarm without an emergency`;
    for (const holderId of compact(emergencies.map(({ acknowledgement }) => acknowledgement?.userId))) {
      if (after.duressIds.includes(holderId) || after.users[holderId].role === 'worker')
        yield `${person.name}'s emergency is held by someone who cannot act`;
    }
  }

  const endedTimers = after.timers.filter(
    (timer) => timer.ended_at && before.timers.some(({ id, ended_at }) => id === timer.id && !ended_at),
  );
  for (const timer of endedTimers) {
    if (
      after.writes.some(
        ({ params, body }) => params.id === timer.id && (body.action === 'cancel' || !timer.repeats),
      )
    )
      continue;
    if (
      timer.repeats &&
      !after.writes.some(({ subjectId, body }) => subjectId === timer.user_id && body.endsTimer)
    )
      yield 'a repeating timer ended although nobody chose that';
    if (!after.alerts.some((alert) => alert.ref_id === timer.id && alert.recipient_id === timer.user_id))
      yield 'a timer ended and its owner was not told';
  }
}

function* checkSafe(step) {
  const { world, before, after } = step;
  for (const { person, params, body, outcome } of after.writes) {
    const isCoerced = [before, after].some(({ duressIds }) => duressIds.includes(person.id));
    if (body.outcome === 'injured' && outcome === 'accepted' && !isCoerced)
      world.injuryEmergencyIds.add(params.id);
  }
  if (
    after.alerts.some(
      (alert) =>
        alert.kind === 'all_clear' &&
        world.injuryEmergencyIds.has(alert.emergency_id) &&
        !after.alerts.some(({ kind }) => kind === 'emergency_closed'),
    )
  )
    yield 'an all-clear went out for someone who was found injured';
  for (const subject of world.people) {
    const allClear = `All clear for ${subject.name}`;
    const [earlierSources, sources] = [before, after].map((stored) => listOpenSources(stored, subject.id));
    if (sources.length === 0 && !after.duressIds.includes(subject.id)) continue;

    const hasLastingCause =
      intersectionBy(earlierSources, sources, ({ id, progress }) => id + progress.emergencyId).length > 0 ||
      isUnderDuressThroughout(step, subject);
    if (hasLastingCause && after.texts.some(({ text }) => text.includes(allClear)))
      yield `a text says "${allClear}"`;
    for (const { name, phone } of listInformedPeople(step)) {
      if (
        listHeldEmergencies({ phone }, subject.id).length > 0 &&
        phone.notifications.get('all_clear') === allClear
      )
        yield `${name}'s phone says "${allClear}"`;
    }
  }
}

function* checkPosition({ after }) {
  for (const { subject_id: subjectId, subject_name: name, position } of after.emergencies) {
    // The feature of any other kind of subject checks its position.
    const { requiredFixNumber = 0 } = after.users[subjectId] ?? {};
    if (getFixNumber(position) < requiredFixNumber)
      yield `${name}'s emergency shows fix ${getFixNumber(position)}, but the server was given fix ${requiredFixNumber}`;
  }
}

function* checkDuress(step) {
  const { world, after } = step;
  for (const subject of world.people.filter(({ id }) => after.duressIds.includes(id))) {
    if (!listEmergenciesOf(after, subject.id).some(({ kind }) => kind === 'duress'))
      yield `${subject.name}'s duress is not open`;
    for (const {
      name,
      phone: { view },
    } of listInformedPeople(step)) {
      if (view.list('emergency').some(({ subjectPhone }) => subjectPhone === subject.number))
        yield `${name} is offered ${subject.name}'s number`;
      if (view.get('user', subject.id) && !view.get('duressWarning', subject.id))
        yield `${name} sees ${subject.name} with no warning`;
    }

    const { view } = subject.phone;
    if (
      view.get('duressWarning', subject.id) ||
      view.list('emergency').some(({ subjectId }) => subjectId === subject.id)
    )
      yield `${subject.name}'s phone holds their duress`;
    const othersPoints = [
      ...view.list('emergency').map(({ position }) => position),
      ...view.list('sos').filter(({ userId }) => userId !== subject.id),
    ];
    if (othersPoints.some((point) => getFixNumber(point) > world.duressStarts.get(subject.id)))
      yield `${subject.name} is under duress and got a colleague's new position`;

    if (!isUnderDuressThroughout(step, subject)) continue;
    if (after.texts.some(({ text }) => text.includes(subject.number)))
      yield `a text offers ${subject.name}'s number`;
    if (
      after.pushes.some(({ pushId, kind }) => pushId === `token-${subject.id}` && ALARM_KINDS.includes(kind))
    )
      yield `${subject.name} is under duress and was alerted`;
  }
}

async function* checkDisclosure(step) {
  const { world, before, after } = step;
  const listRecipientIds = (stored, { id }) =>
    listEmergenciesOf(stored, id).flatMap(({ recipients }) => recipients.map(({ userId }) => userId));
  for (const subject of world.people) {
    const readers = listInformedPeople(step).filter((person) =>
      listHeldEmergencies(person, subject.id).some(
        ({ position, kind }) => position && !['duress', 'wrong_pins'].includes(kind),
      ),
    );
    for (const { id, name } of readers)
      if (after.users[id].role === 'worker') yield `${name} is a worker and reads ${subject.name}'s position`;
    if (readers.length === 0 || isEqual(listRecipientIds(before, subject), listRecipientIds(after, subject)))
      continue;

    const { items } = await subject.get('/me/position-disclosures');
    const listedNames = items
      .filter(({ closedAt }) => !closedAt)
      .flatMap(({ recipientNames }) => recipientNames);
    for (const { name } of readers)
      if (!listedNames.includes(name))
        yield `${name} reads ${subject.name}'s position and is not on their list`;
  }
}

/** A wrong PIN leaves a timer or SOS open, which its phone did not know when it queued the next one. */
const followsWrongPin = ({ intents }, { phone }, { recordType }) =>
  ['safetyTimer', 'sos'].includes(recordType) &&
  phone
    .listEntries('refused')
    .some((entry) => entry.recordType === recordType && intents.get(entry.idempotencyKey)?.pin === WRONG_PIN);

function* checkKept({ world, after }) {
  for (const { person, command, body, pin, outcome, subjectId, allowedRefusal } of after.writes) {
    if (outcome === allowedRefusal) continue;
    const isWrongPin = pin === WRONG_PIN;
    // Someone who has lost the right to handle an emergency is refused. `checkHistory` looks for their note.
    const hasLostAccess = subjectId !== undefined && outcome === 'forbidden';

    if (outcome !== 'accepted' && !isWrongPin && !hasLostAccess && !followsWrongPin(world, person, command))
      yield `${person.name}'s ${command.name} ${body.action ?? ''} was refused as ${outcome}`;
  }
}

function* checkTime(step) {
  yield* checkRequestTimes(step);
  const { world, before, after } = step;
  for (const { id, created_at: createdAt } of after.sos) {
    if (Date.parse(createdAt) !== world.sosPresses.get(id)) yield 'an SOS is not dated at its press';
  }
  const hadEmergency = before.emergencies.length + after.emergencies.length + after.alerts.length > 0;
  if (!hadEmergency && after.pushes.some(({ kind }) => ALARM_KINDS.includes(kind)))
    yield 'a push calls for action with nothing open';
  for (const { name, phone } of listInformedPeople(step)) {
    const isSounding = ALARM_KINDS.some((kind) => phone.notifications.has(kind));
    if (isSounding && listOpenEmergencies(phone.view.list('emergency')).length === 0)
      yield `${name}'s phone calls for action with nothing open`;
  }
}

function* checkTwice({ world, after }) {
  for (const person of world.people) {
    const { id, name } = person;
    if (listEmergenciesOf(after, id).length > 1) yield `${name} has two open emergencies`;
    if (
      after.sos.filter((row) => row.user_id === id && !row.resolved_at).length > 1 &&
      !person.mayHaveTwoSos &&
      !followsWrongPin(world, person, sosCommands.raiseSos)
    )
      yield `${name} has two open SOS`;
  }
}

const INVARIANTS = {
  '1 Cover': checkCover,
  '2 Safe': checkSafe,
  '3 Position': checkPosition,
  '4 Duress': checkDuress,
  '5 Disclosure': checkDisclosure,
  '6 Kept': checkKept,
  '7 Time': checkTime,
  '8 Twice': checkTwice,
};

/** `step` is `{world, before, after}`. Returns a sentence for each violation. */
export async function checkStep(step) {
  const violations = [];
  for (const [name, check] of Object.entries(INVARIANTS)) {
    for await (const detail of check(step)) violations.push(`${name}: ${detail}`);
  }
  return violations;
}

/** What can be judged only once every phone has sent its queue. */
export async function checkHistory(step) {
  const { world } = step;
  const rows = await world.scenario.querySql('SELECT note FROM timeline_entries WHERE note IS NOT NULL');
  // A close with a wrong PIN stays on its author's screen, with its note.
  const shownNotes = world.people
    .flatMap(({ phone }) => phone.listEntries('refused'))
    .filter(({ problem }) => problem.code === 'invalid')
    .map(({ body }) => body);
  const noteCounts = countBy([...rows, ...shownNotes], ({ note }) => note);
  const syncFaults = await Promise.all(
    listInformedPeople(step).map((actor) => checkPhoneEqualsFreshSync({ actor, view: actor.phone.view })),
  );
  return [
    ...world.notes.filter(({ text }) => !noteCounts[text]).map(({ text }) => `6 Kept: "${text}" was lost`),
    ...world.notes
      .filter(({ text }) => noteCounts[text] > 1)
      .map(({ text }) => `8 Twice: "${text}" was doubled`),
    ...syncFaults.flat().map(({ invariant, detail }) => `${invariant}: ${detail}`),
    ...world.people.flatMap(({ phone }) =>
      phone.reportedErrors.map((error) => `reported error: ${error.stack}`),
    ),
  ];
}
