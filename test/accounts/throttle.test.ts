import { FAILURE_WINDOW_MS, MAX_FAILURES, SignInThrottle } from '@safety/server/accounts/sign-in-throttle';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sendHttpRequest } from '../support/actor';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

// Documentation addresses, which only ever appear in an X-Forwarded-For header sent over loopback.
const OFFICE_ADDRESS = '192.0.2.1';
const HOME_ADDRESS = '192.0.2.2';

async function signIn({ url }, email, address, password = TEST_PASSWORD) {
  const { status } = await sendHttpRequest(url, 'POST', '/auth/sign-in', {
    body: { email, password },
    headers: { 'x-forwarded-for': address },
  });
  return status;
}

/** Counts failures without spending time on password hashes. */
async function recordFailures(scenario, attempts) {
  const throttle = new SignInThrottle(scenario.engine);
  await Promise.all(attempts.map((attempt) => throttle.run(attempt, async () => false)));
}

test('parallel guesses over two processes are throttled together', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.startServer();
  const statuses = await Promise.all(
    range(40).map((index) => signIn(scenario.servers[index % 2], worker.email, OFFICE_ADDRESS, 'guess')),
  );
  const counts = countBy(statuses, String);
  expect(counts[401]).toBeLessThan(MAX_FAILURES.perAccountAndAddress + 4);
  expect(counts[401] + counts[429]).toBe(40);
});

test('the throttle lifts after its window', async () => {
  const { scenario, worker } = await startStandardScenario();
  await recordFailures(
    scenario,
    Array(MAX_FAILURES.perAccountAndAddress).fill({ email: worker.email, address: OFFICE_ADDRESS }),
  );
  expect(await signIn(scenario, worker.email, OFFICE_ADDRESS)).toBe(429);
  await scenario.advance(FAILURE_WINDOW_MS);
  expect(await signIn(scenario, worker.email, OFFICE_ADDRESS)).toBe(200);
});

test('an account attacked from many addresses allows each only two guesses, and its owner still signs in', async () => {
  const { scenario, responder } = await startStandardScenario();
  const { email } = responder;
  await recordFailures(
    scenario,
    range(MAX_FAILURES.perAccount).map((index) => ({ email, address: `198.51.100.${index}` })),
  );
  const guess = () => signIn(scenario, email, OFFICE_ADDRESS, 'guess');
  expect([await guess(), await guess(), await guess()]).toEqual([401, 401, 429]);
  expect(await signIn(scenario, email, HOME_ADDRESS)).toBe(200);
});

test('an address that guesses at many accounts is throttled, except for those who have signed in from it', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await signIn(scenario, worker.email, OFFICE_ADDRESS);
  await recordFailures(
    scenario,
    range(MAX_FAILURES.perAddress).map((index) => ({
      email: `${index}@example.org`,
      address: OFFICE_ADDRESS,
    })),
  );
  expect(await signIn(scenario, manager.email, OFFICE_ADDRESS)).toBe(429);
  expect(await signIn(scenario, worker.email, OFFICE_ADDRESS)).toBe(200);
});
