import { RESUBSCRIBE_DELAY_MS, subscribeWithRetry } from '@safety/phone/device/retrying-subscription';
import { expect, test, vi } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';

function startSubscription(createResult) {
  const clock = new MovableClock(createFrozenClock(0));
  const remove = vi.fn();
  const subscribe = vi.fn(() => createResult({ remove }));
  const unsubscribe = subscribeWithRetry(clock, subscribe);
  const waitForAttempts = () => Promise.allSettled(subscribe.mock.results.map(({ value }) => value));
  return { clock, remove, subscribe, unsubscribe, waitForAttempts };
}

const acceptSubscription = (subscription) => Promise.resolve(subscription);
const rejectSubscription = () => Promise.reject(new Error('Location is denied'));

test('a rejected subscription is tried again', async () => {
  const { clock, subscribe, waitForAttempts } = startSubscription(rejectSubscription);
  await waitForAttempts();
  clock.advance(RESUBSCRIBE_DELAY_MS);
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('a subscription that reports errors is removed and replaced once', async () => {
  const { clock, remove, subscribe, waitForAttempts } = startSubscription(acceptSubscription);
  await waitForAttempts();
  const [onError] = subscribe.mock.lastCall;
  onError();
  onError();
  clock.advance(RESUBSCRIBE_DELAY_MS);
  expect(remove).toHaveBeenCalledOnce();
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('a subscription that arrives after unsubscribing is removed', async () => {
  const { remove, unsubscribe, waitForAttempts } = startSubscription(acceptSubscription);
  unsubscribe();
  await waitForAttempts();
  expect(remove).toHaveBeenCalledOnce();
});

test('unsubscribing cancels a pending retry', async () => {
  const { clock, subscribe, unsubscribe, waitForAttempts } = startSubscription(rejectSubscription);
  await waitForAttempts();
  unsubscribe();
  clock.advance(RESUBSCRIBE_DELAY_MS);
  expect(subscribe).toHaveBeenCalledOnce();
});
