import { LocationService } from '@safety/client/presence/location-service';
import { isEmergencyReason, type TrackingPlan } from '@safety/client/presence/tracking-plan';
import type { Translate } from '@safety/core/i18n';
import type { BackgroundTracking } from '../device/device';
import type { FeatureContext, FeatureService, PhoneFeature } from '../shell/feature';
import { messages, trackingNoticeMessages } from './messages';
import { readStatusReport } from './status-report';

function toBackgroundTracking({ reason, wakeRegions }: TrackingPlan, t: Translate): BackgroundTracking {
  return {
    mode: isEmergencyReason(reason) ? 'emergency' : 'standard',
    notice: { title: t(messages.trackingTitle), body: t(trackingNoticeMessages[reason]) },
    wakeRegions,
  };
}

function startLocationService(context: FeatureContext): FeatureService {
  const { session, device, deviceStatus, t } = context;
  const service = new LocationService(session, {
    getLastKnownFix: () => device.location.getLastKnownFix(),
    watchFixes: (listener) => device.location.watchFixes(listener),
    setTracking: (plan) => device.location.setBackgroundTracking(plan && toBackgroundTracking(plan, t)),
    readStatusReport: () => readStatusReport(context),
  });

  function handleForeground(isForeground: boolean): void {
    service.setForeground(isForeground);
    if (isForeground) void service.resume();
  }

  const subscriptions = [
    device.subscribeToForeground(handleForeground),
    deviceStatus.subscribe((_status, previousStatus) => {
      if (previousStatus) void service.resume();
    }),
  ];
  service.start();
  handleForeground(device.isForeground());
  return {
    handleFixes: (fixes) => service.handleFixes(fixes),
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      service.stop();
    },
  };
}

export const presenceFeature: PhoneFeature = { startService: startLocationService };
