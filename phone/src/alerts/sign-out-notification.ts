import { messages } from '../accounts/messages';
import type { Device } from '../device/device';
import type { FeatureContext, FeatureService, SignOutContext } from '../shell/feature';

const NOTIFICATION_ID = 'signed_out';

async function showNotification(device: Device, title: string, body: string): Promise<void> {
  await device.notifications.schedule({
    id: NOTIFICATION_ID,
    title,
    body,
    // No siren, since the user may be hiding.
    urgency: 'high',
    payload: { kind: NOTIFICATION_ID, refId: '' },
    delayMs: 0,
  });
}

/** A forced sign-out ends tracking, prompts and pushes, and the phone may be in a pocket. */
export async function announceForcedSignOut({
  wasRevoked,
  hasOpenAlarm,
  device,
  t,
}: SignOutContext): Promise<void> {
  if (!wasRevoked) return;
  await showNotification(
    device,
    t(hasOpenAlarm ? messages.interruptedAlarm : messages.revoked),
    t(hasOpenAlarm ? messages.interruptedAlarmHint : messages.revokedHint),
  );
}

/** Dismisses the notification of an earlier session, and shows one when this session stops getting alerts. */
export function startExpiryNotifier({ session, device, t }: FeatureContext): FeatureService {
  function updateNotification(isExpired: boolean): Promise<void> {
    return isExpired
      ? showNotification(device, t(messages.expired), t(messages.expiredHint))
      : device.notifications.cancel(NOTIFICATION_ID);
  }

  updateNotification(session.state.getState().isExpired).catch(device.reportError);
  const stop = session.state.subscribe(({ isExpired }, previous) => {
    if (isExpired !== previous.isExpired) updateNotification(isExpired).catch(device.reportError);
  });
  return { stop };
}
