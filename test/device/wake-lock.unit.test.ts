import { WakeLock } from '@safety/phone/shell/wake-lock';
import { expect, test, vi } from 'vitest';

function createWakeLock() {
  const setSystemLock = vi.fn().mockResolvedValue(undefined);
  const reportError = vi.fn();
  return { wakeLock: new WakeLock(setSystemLock, reportError), setSystemLock, reportError };
}

test('the lock is held until its last reason ends', async () => {
  const { wakeLock, setSystemLock } = createWakeLock();
  wakeLock.setReason('ownAlarm', true);
  wakeLock.setReason('unsentWrite', true);
  await wakeLock.reconcile();

  wakeLock.setReason('unsentWrite', false);
  await wakeLock.reconcile();
  expect(setSystemLock.mock.calls).toEqual([[true]]);

  wakeLock.setReason('ownAlarm', false);
  await wakeLock.reconcile();
  expect(setSystemLock.mock.calls).toEqual([[true], [false]]);
});

test('the lock is not released between a reason that ends and one that begins with it', async () => {
  const { wakeLock, setSystemLock } = createWakeLock();
  wakeLock.setReason('ownAlarm', true);
  await wakeLock.reconcile();

  wakeLock.setReason('ownAlarm', false);
  wakeLock.setReason('unsentWrite', true);
  await wakeLock.reconcile();

  expect(setSystemLock.mock.calls).toEqual([[true]]);
});

test('a lock that an earlier run may have left is released', async () => {
  const { wakeLock, setSystemLock } = createWakeLock();
  await wakeLock.reconcile();
  expect(setSystemLock.mock.calls).toEqual([[false]]);
});

test('a refused lock reads as refused until a retry succeeds', async () => {
  const { wakeLock, setSystemLock } = createWakeLock();
  setSystemLock.mockRejectedValue(new Error('Not allowed in the background'));
  wakeLock.setReason('unsentWrite', true);
  await wakeLock.reconcile();
  expect(wakeLock.status.getState()).toBe('refused');

  setSystemLock.mockResolvedValue(undefined);
  await wakeLock.reconcile();
  expect(wakeLock.status.getState()).toBe('held');
});

test('renewing a lock that the system no longer allows reads as refused', async () => {
  const { wakeLock, setSystemLock } = createWakeLock();
  wakeLock.setReason('ownAlarm', true);
  await wakeLock.reconcile();

  setSystemLock.mockRejectedValue(new Error('Location is switched off'));
  await wakeLock.renew();

  expect(wakeLock.status.getState()).toBe('refused');
});

test('a failed release is reported and retried', async () => {
  const { wakeLock, setSystemLock, reportError } = createWakeLock();
  setSystemLock.mockRejectedValueOnce(new Error('The service is gone'));

  await wakeLock.reconcile();
  await wakeLock.reconcile();

  expect(reportError).toHaveBeenCalledOnce();
  expect(wakeLock.status.getState()).toBe('released');
});
