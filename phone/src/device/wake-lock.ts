import { invariant } from 'es-toolkit';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';
import { isForeground } from './app-state';
import { stopTask } from './background-location';
import type { BackgroundTasks, ServiceNotice } from './device';
import { systemServices } from './system-services';

/** `WakeLockService.kt` starts the task of this name. */
const TASK_NAME = 'WakeLock';

let isServiceRequested = false;
const taskResolvers: (() => void)[] = [];

/** Call it at module scope. */
export function defineWakeLockTask(tasks: BackgroundTasks): void {
  if (Platform.OS === 'ios') {
    // Its fixes are discarded, since the user may be off duty.
    defineTask(TASK_NAME, () => tasks.handleWakeLockStart());
    return;
  }
  // React Native runs timers in the background only while a headless task is unresolved.
  AppRegistry.registerHeadlessTask(TASK_NAME, () => async () => {
    await tasks.handleWakeLockStart();
    if (isServiceRequested) await new Promise<void>((resolve) => taskResolvers.push(resolve));
  });
}

async function setAndroidWakeLock(notice: ServiceNotice | null): Promise<void> {
  isServiceRequested = notice !== null;
  if (notice) {
    const hasStarted = await systemServices.startWakeLockService(notice.title, notice.body);
    invariant(hasStarted, 'WakeLockService did not start');
    return;
  }
  await systemServices.stopWakeLockService();
  for (const resolve of taskResolvers.splice(0)) resolve();
}

/** iOS keeps an app running only for a location session. With "While using", it must start in the foreground. */
async function setIosWakeLock(notice: ServiceNotice | null): Promise<void> {
  if (!notice) return stopTask(TASK_NAME);
  invariant(
    isForeground() || (await Location.getBackgroundPermissionsAsync()).granted,
    'A location session cannot start in the background without the "Always" permission',
  );
  // Since iOS 16.4, a coarse session is suspended unless it shows the indicator.
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.Balanced,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
}

export const setWakeLock = Platform.OS === 'ios' ? setIosWakeLock : setAndroidWakeLock;
