import { LaneRunner } from '@safety/client/outbox/lane-runner';
import { selectWatchingGeofences } from '@safety/client/places/selectors';
import { createViewSelector } from '@safety/client/view-selector';
import {
  MAX_REPORTED_GEOFENCES,
  phoneCheckEndpoints,
  type PhoneReport,
} from '@safety/core/phone-checks/endpoints';
import { getGeofenceKey } from '@safety/core/phone-checks/geofence-key';
import { ALARM_SETTINGS, type PhoneProblem } from '@safety/core/phone-checks/problems';
import { MINUTE_MS } from '@safety/core/time';
import { compact, isEqual } from 'es-toolkit';
import type { DeviceStatus } from '../shell/device-status';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { BACKGROUND_TEST_ID, FOREGROUND_TEST_ID, TEST_RESULT } from './local-values';

const RETRY_DELAYS_MS = [MINUTE_MS, 10 * MINUTE_MS];

function listProblems({ permissions, isEmergencyChannelMuted, alarmSettings }: DeviceStatus): PhoneProblem[] {
  return compact([
    permissions.notifications !== 'granted' && 'notifications',
    isEmergencyChannelMuted && 'sound',
    ...ALARM_SETTINGS.filter((name) => alarmSettings[name] === false),
  ]);
}

/** Tells the server, whenever either changes, what would stop an alarm and which geofences this phone holds. */
export function startPhoneReporter({ session, device, deviceStatus }: FeatureContext): FeatureService {
  const { api, view, localValues } = session;
  const runner = new LaneRunner(sendReport, RETRY_DELAYS_MS, device);
  const selectGeofenceKeys = createViewSelector(view, ['geofence'], () =>
    selectWatchingGeofences(view.list('geofence'), session.getUser().id)
      .slice(0, MAX_REPORTED_GEOFENCES)
      .map(getGeofenceKey),
  );
  let geofenceKeys = selectGeofenceKeys();
  let sentReport: PhoneReport | undefined;

  async function sendReport(signal: AbortSignal): Promise<boolean> {
    const status = deviceStatus.getState();
    const report = status && { problems: listProblems(status), geofenceKeys };
    if (!report || isEqual(report, sentReport)) return false;
    // The server may store a report whose answer is lost.
    sentReport = undefined;
    const testResult = await api.callEndpoint(phoneCheckEndpoints.reportPhone, { body: report, signal });
    sentReport = report;
    await localValues.set(TEST_RESULT, testResult);
    return true;
  }

  const subscriptions = [
    deviceStatus.subscribe(() => void runner.drain()),
    view.subscribe(() => {
      if (geofenceKeys === selectGeofenceKeys()) return;
      geofenceKeys = selectGeofenceKeys();
      void runner.drain();
    }),
    session.state.subscribe(({ connection }, previous) => {
      if (connection === 'online' && previous.connection !== 'online') void runner.drain();
    }),
  ];
  void runner.drain();

  return {
    async handlePush({ kind, refId }) {
      if (kind === 'phone_test')
        await localValues.set(device.isForeground() ? FOREGROUND_TEST_ID : BACKGROUND_TEST_ID, refId);
      // Keeps the background task open until the server knows that the geofence has arrived.
      if (kind === 'geofences_changed' && (await session.sync())) await runner.drain();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      runner.stop();
    },
  };
}
