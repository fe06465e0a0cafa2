import { ALERT_KINDS } from '@safety/core/alert-kinds';
import { toTimestamp } from '@safety/core/time';
import { compact, range } from 'es-toolkit';
import { expect } from 'vitest';
import { createSeededRandom } from '../faults/seeded-random';
import { ACTIONS } from './actions';
import { updateExpectations } from './expectations';
import { FEATURES, listFeatureViolations } from './features';
import { checkHistory, checkStep } from './invariants';
import { startWorld } from './world';

function chooseStep(world, random) {
  const choices = Object.entries(ACTIONS).flatMap(([name, { weight, isPossible = () => true }]) => {
    const people = world.people.filter((person) => isPossible(person, world));
    return people.length > 0 ? range(weight).map(() => ({ name, people })) : [];
  });
  const { name, people } = random.pick(choices);
  return { name, person: random.pick(people) };
}

/** Runs a seeded history, and fails at the first step that violates an invariant, with the steps that led to it. */
export async function runHistory(seed, stepCount) {
  const world = await startWorld();
  for (const feature of FEATURES) await feature.setUp?.(world);
  await world.waitUntilQuiet();
  const random = createSeededRandom(seed);
  const descriptions = [];
  let after = await world.takeSnapshot();

  const expectNoViolation = (violations) =>
    expect(violations, `Seed ${seed}:\n${descriptions.join('\n')}\n`).toEqual([]);

  async function runStep({ name, person }) {
    // No two actions share an instant, so that "newest" and "before" are always decidable.
    world.scenario.clock.advance(1);
    const intentCount = world.intents.size;
    await ACTIONS[name].run({ world, person, random, stored: after });
    const { pin, subjectId } = world.intents.size > intentCount ? [...world.intents.values()].at(-1) : {};
    descriptions.push(
      compact([
        toTimestamp(world.scenario.clock.getTime()).slice(11, 23),
        person.name,
        name,
        after.users[subjectId]?.display_name,
        pin && `PIN ${pin}`,
      ]).join(' '),
    );
    await world.waitUntilQuiet();

    const step = { world, before: after, after: await world.takeSnapshot() };
    ({ after } = step);
    updateExpectations(step);
    expectNoViolation([...(await checkStep(step)), ...(await listFeatureViolations('checkStep', step))]);
  }

  for (let index = 0; index < stepCount; index += 1) await runStep(chooseStep(world, random));
  for (const person of world.people) await runStep({ name: 'goOnline', person });
  expectNoViolation(await checkHistory({ world, after }));
  expectNoViolation(await listFeatureViolations('checkHistory', { world, after }));

  const { worker, colleague } = world;
  const ownKinds = [
    'request',
    'timer_ended',
    ...FEATURES.flatMap(({ workerAlertKinds = [] }) => workerAlertKinds),
  ];
  await world.scenario.expectAlertsAmong(
    ...world.people.map((person) =>
      person === worker || person === colleague ? [person, ...ownKinds] : [person, ...ALERT_KINDS],
    ),
  );
}
