import { noop } from 'es-toolkit';
import { messages } from '../accounts/messages';
import type { FeatureContext, FeatureService, SignOutContext } from '../shell/feature';

const NOTIFICATION_ID = 'signed_out';

/** A forced sign-out ends tracking, prompts and pushes, and the phone may be in a pocket. */
export async function announceForcedSignOut({
  wasRevoked,
  hasOpenAlarm,
  device,
  t,
}: SignOutContext): Promise<void> {
  if (!wasRevoked) return;
  await device.notifications.schedule({
    id: NOTIFICATION_ID,
    title: t(hasOpenAlarm ? messages.interruptedAlarm : messages.revoked),
    body: t(hasOpenAlarm ? messages.interruptedAlarmHint : messages.revokedHint),
    // No siren, since the user may be hiding.
    urgency: 'high',
    payload: { kind: NOTIFICATION_ID, refId: '' },
    delayMs: 0,
  });
}

export function dismissSignOutNotification({ device }: FeatureContext): FeatureService {
  device.notifications.cancel(NOTIFICATION_ID).catch(device.reportError);
  return { stop: noop };
}
