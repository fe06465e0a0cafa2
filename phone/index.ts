// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so their polyfills load before everything else.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/app';
import { createRuntime } from './src/app/create-runtime';
import { defineLocationTasks } from './src/device/background-location';
import { createNativeDevice } from './src/device/native-device';
import { definePushTask } from './src/device/notifications';
import { defineWakeLockTask } from './src/device/wake-lock';

const device = createNativeDevice();
const runtime = createRuntime(device);

// At module scope, because the system may start the app for a task and mount no view.
defineLocationTasks(runtime, device.reportError);
definePushTask(runtime, device.reportError);
defineWakeLockTask(runtime);

registerRootComponent(() => createElement(App, { runtime }));
