import type { Device } from '../device/device';
import { Runtime } from '../shell/runtime';
import { FEATURES } from './features';

export function createRuntime(device: Device): Runtime {
  const runtime = new Runtime(device, FEATURES);
  runtime.start();
  return runtime;
}
