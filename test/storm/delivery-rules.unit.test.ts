import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { SEND_TIMEOUT_MS } from '@safety/server/engine/deliveries/channel-worker';
import { Pacer } from '@safety/server/engine/deliveries/pacer';
import { getRetryDelayMs } from '@safety/server/engine/deliveries/retry-policy';
import { MAX_RATE_LIMITED_ATTEMPTS, SendSlots } from '@safety/server/engine/deliveries/send-slots';
import { assertAccepted } from '@safety/server/outbound/outbound-http';
import { attempt, remove } from 'es-toolkit';
import { expect, test } from 'vitest';

/** Sends through 32 slots to a gateway that answers after 100 ms, and counts its limit in whole seconds. */
function simulateGateway(ratePerSecond, messageCount) {
  const pacer = new Pacer();
  const inFlight = [];
  const acceptedCountsBySecond = [];
  let [now, waitingCount, attemptCount] = [0, messageCount, 0];
  for (; waitingCount + inFlight.length > 0; now += 10) {
    for (const { startTime, isAccepted } of remove(inFlight, ({ startTime }) => now - startTime >= 100)) {
      if (isAccepted) continue;
      pacer.recordRefusal(startTime, now, 0);
      waitingCount += 1;
    }
    while (waitingCount > 0 && inFlight.length < 32 && pacer.getAllowance(now) > 0) {
      const second = Math.floor(now / SECOND_MS);
      acceptedCountsBySecond[second] = (acceptedCountsBySecond[second] ?? 0) + 1;
      inFlight.push({ startTime: now, isAccepted: acceptedCountsBySecond[second] <= ratePerSecond });
      pacer.recordStart(now);
      waitingCount -= 1;
      attemptCount += 1;
    }
  }
  return { durationMs: now, attemptCount };
}

test.each([1, 10, 100])('a gateway that takes %i a second is kept at least 85% busy', (ratePerSecond) => {
  const { durationMs } = simulateGateway(ratePerSecond, 200 * ratePerSecond);
  expect(durationMs).toBeLessThan((200 * SECOND_MS) / 0.85);
});

test('5,000 texts at 10 a second take fewer than 6,000 attempts', () => {
  expect(simulateGateway(10, 5000).attemptCount).toBeLessThan(6000);
});

test('a Retry-After of an hour stops a gateway for one minute', () => {
  const pacer = new Pacer();
  pacer.recordRefusal(0, 0, HOUR_MS);
  expect([pacer.getAllowance(MINUTE_MS - 1), pacer.getAllowance(MINUTE_MS)]).toEqual([0, 1]);
});

test.each([
  [{ 'retry-after': '7' }, 7000],
  [{ 'retry-after': 'Mon, 04 Mar 2030 08:00:30 GMT', date: 'Mon, 04 Mar 2030 08:00:00 GMT' }, 30_000],
  [{ 'retry-after': 'soon' }, 0],
  [{}, 0],
])('a 429 with %j asks for %i ms', (headers, expectedMs) => {
  const [error] = attempt(() => assertAccepted({ statusCode: 429, headers }));
  expect(error.retryAfterMs).toBe(expectedMs);
});

test('organizations take turns at connections that they share', () => {
  const slots = new SendSlots(32, 1);
  const queues = ['busy', 'quiet'].map((orgId) => ({ orgId, endpointId: '', priority: 0 }));
  slots.takeSlot(queues[0], 1000)();
  expect(slots.sortQueues(queues)[0].orgId).toBe('quiet');
});

test('an unanswered emergency is tried every minute, even if each attempt times out', () => {
  const delayMs = getRetryDelayMs({
    attemptCount: 5000,
    ageMs: 3 * DAY_MS,
    retryWindowMs: 0,
    isUnanswered: true,
  });
  expect(delayMs).toBeGreaterThan(0);
  expect(delayMs + SEND_TIMEOUT_MS).toBeLessThan(MINUTE_MS);
});

test('any other delivery is given up at the end of its window', () => {
  expect(
    getRetryDelayMs({ attemptCount: 4, ageMs: DAY_MS, retryWindowMs: DAY_MS, isUnanswered: false }),
  ).toBeNull();
});

test('only a few grouped messages of a flood are in flight at once', () => {
  const slots = new SendSlots(32);
  const queue = { orgId: 'org', endpointId: '', priority: 0, isRateLimited: true };
  for (let count = 0; count < MAX_RATE_LIMITED_ATTEMPTS; count += 1) slots.takeSlot(queue, 0, true);
  expect(slots.countFree(queue, 0)).toBe(0);
});

test("a channel's broadcast slots apply only below an emergency's priority", () => {
  const slots = new SendSlots(32, Infinity, 500);
  const countFree = (priority) => slots.countFree({ orgId: 'org', endpointId: '', priority }, 0);
  expect([-1, 0, 1, 2].map(countFree)).toEqual([32, 32, 500, 500]);
});
