import type { Session } from '@safety/client/session';
import { isCountingDown } from '@safety/client/sos/countdown';
import { isOpenRealSos } from '@safety/client/sos/sos-status';
import type { PushKind } from '@safety/core/alert-kinds';
import { defineMessages } from '@safety/core/i18n';
import type { FeatureContext, FeatureService } from '../../shell/feature';
import { RINGING_KINDS } from './ringing-kinds';

const messages = defineMessages({ open: { en: 'Open', fr: 'Ouvrir', es: 'Abrir', ar: 'فتح' } });

/** Duress plays no part, since a phone that fell silent would give it away. */
function mayBeHiding(session: Session): boolean {
  const { id } = session.getUser();
  return (
    isCountingDown(session) || session.view.list('sos').some((sos) => sos.userId === id && isOpenRealSos(sos))
  );
}

/** Makes emergencies ring, and makes every notification only vibrate during the user's own SOS. */
export function startRingingMode({ session, device, t }: FeatureContext): FeatureService {
  const { notifications, reportError } = device;
  const ids = [...RINGING_KINDS, 'phone_test' satisfies PushKind];
  let wasSilent: boolean | undefined;

  function cancelRings(): void {
    for (const id of ids) notifications.cancel(id).catch(reportError);
  }

  function setSilent(isSilent: boolean): void {
    if (isSilent === wasSilent) return;
    notifications.configureRinging({ ids, isSilent, openLabel: t(messages.open) }).catch(reportError);
    // Stops a ring that has already begun. The emergency's next repeat brings its notification back.
    if (isSilent && wasSilent === false) cancelRings();
    wasSilent = isSilent;
  }

  const updateMode = (): void => setSilent(mayBeHiding(session));
  const subscriptions = [session.view.subscribe(updateMode), session.localValues.subscribe(updateMode)];
  updateMode();
  return {
    // The mode outlasts the session, so that a forced sign-out during an SOS makes no sound.
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      // Without a session, the phone cannot learn of the acknowledgement that would end a ring.
      cancelRings();
    },
  };
}
