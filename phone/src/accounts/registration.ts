import { reportDefect } from '@safety/client/api';
import type { LocalValue } from '@safety/client/local-values';
import type { Session } from '@safety/client/session';
import { accountCommands } from '@safety/core/accounts/commands';
import { MINUTE_MS, type CancelTimeout } from '@safety/core/time';
import type { FeatureContext, FeatureService } from '../shell/feature';

/** The last push token that the server accepted from this phone. */
const REGISTERED_PUSH_TOKEN: LocalValue<string | null> = { key: 'registeredPushToken', defaultValue: null };

/** Whether the server sends this user's pushes to this phone, only to others, or to none. */
export function getPushDestination(session: Session): 'thisPhone' | 'otherPhone' | 'none' {
  if (session.getUser().pushId === null) return 'none';
  return isTokenRegistered(session, session.localValues.get(REGISTERED_PUSH_TOKEN))
    ? 'thisPhone'
    : 'otherPhone';
}

function isTokenRegistered(session: Session, pushToken: string | null): boolean {
  return session.getUser().pushRegistrations.some(({ pushId }) => pushId === pushToken);
}

/** Not queued, because a late write could take the token back from whoever signed in afterwards. */
export async function registerPhone(
  { session, device, locale }: FeatureContext,
  pushToken: string | null,
): Promise<void> {
  const pushFields = pushToken === null ? {} : { pushId: pushToken, pushPlatform: device.platform };
  const body = { language: locale.getState().language, ...pushFields };
  await session.executeCommand(accountCommands.updateMe, { params: {}, body });
  if (pushToken !== null) await session.localValues.set(REGISTERED_PUSH_TOKEN, pushToken);
}

/** Keeps the server's copy of this phone's push token and language current. */
export function startRegistration(context: FeatureContext): FeatureService {
  const { session, device, locale } = context;
  // The server binds a token to a session, so each Session sends it once even if it is unchanged.
  let sentPushToken: string | null = null;
  let cancelRetry: CancelTimeout | undefined;
  let isStopped = false;

  function needsRegistration(pushToken: string | null): boolean {
    if (isStopped || session.state.getState().isExpired) return false;
    const { language } = session.getUser();
    const isTokenStale =
      pushToken !== null && (pushToken !== sentPushToken || !isTokenRegistered(session, pushToken));
    return isTokenStale || language !== locale.getState().language;
  }

  async function updateRegistration(renewedPushToken?: string): Promise<void> {
    try {
      const pushToken = renewedPushToken ?? (await device.notifications.getPushToken());
      if (pushToken === null) scheduleRetry();
      if (!needsRegistration(pushToken)) return;
      await registerPhone(context, pushToken);
      sentPushToken = pushToken;
    } catch (error) {
      reportDefect(error, device);
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    cancelRetry?.();
    if (!isStopped) cancelRetry = device.clock.setTimeout(() => void updateRegistration(), MINUTE_MS);
  }

  const subscriptions = [
    device.notifications.subscribeToPushToken((pushToken) => void updateRegistration(pushToken)),
    device.subscribeToForeground((isForeground) => {
      if (isForeground) void updateRegistration();
    }),
    session.state.subscribe(({ connection }, previous) => {
      if (connection === 'online' && previous.connection === 'offline') void updateRegistration();
    }),
  ];
  void updateRegistration();

  return {
    stop() {
      isStopped = true;
      cancelRetry?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
