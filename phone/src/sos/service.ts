import type { Session } from '@safety/client/session';
import { SosTrigger } from '@safety/client/sos/sos-trigger';
import { invariant } from 'es-toolkit';
import { canLocate } from '../shell/device-status';
import type { FeatureContext, FeatureService } from '../shell/feature';

const triggersBySession = new WeakMap<Session, SosTrigger>();

export function getSosTrigger(session: Session): SosTrigger {
  const trigger = triggersBySession.get(session);
  invariant(trigger, 'getSosTrigger requires a session whose SOS service has started');
  return trigger;
}

export function startSosService({ session, device, deviceStatus }: FeatureContext): FeatureService {
  const trigger = new SosTrigger(session, {
    getLastKnownFix: () => device.location.getLastKnownFix(),
    watchFixes: (listener) => device.location.watchFixes(listener),
    getBatteryLevel: () => device.getBatteryLevel(),
  });
  triggersBySession.set(session, trigger);
  trigger.countdown.subscribe((snapshot) => {
    if (snapshot.matches('counting')) device.vibrate('tick');
  });
  trigger.start();

  // If the system refuses the wake lock, the countdown would stall in the background.
  const unsubscribeFromForeground = device.subscribeToForeground((isForeground) => {
    if (!isForeground) trigger.sendNow();
  });
  const unsubscribeFromStatus = deviceStatus.subscribe((status, previous) => {
    if (canLocate(status) && !canLocate(previous)) trigger.positionReporter.restartSensors();
  });
  return {
    handleFixes: (fixes) => trigger.positionReporter.handleFixes(fixes),
    stop() {
      unsubscribeFromForeground();
      unsubscribeFromStatus();
      trigger.stop();
    },
  };
}
