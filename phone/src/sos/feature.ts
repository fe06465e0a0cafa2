import { findLatestSos, getSosStatus } from '@safety/client/sos/sos-status';
import type { PhoneFeature } from '../shell/feature';
import { startFixPolling } from './fix-polling';
import { KeepOpenNotice } from './keep-open-warning';
import { messages } from './messages';
import { startSosService } from './service';
import { SosNotice } from './sos-notice';
import { SosScreen } from './sos-screen';
import { startWakeReasons } from './wake-reasons';
import { describeSosWrite } from './wording';

declare module '../shell/routes' {
  interface ScreenParams {
    Sos: undefined;
  }
}

export const sosFeature: PhoneFeature = {
  screens: { Sos: { title: messages.sos, component: SosScreen } },
  notices: [SosNotice, KeepOpenNotice],
  describeWrite: describeSosWrite,
  getSignOutWarnings({ session, t }) {
    const sos = findLatestSos(session.view.list('sos'), session.getUser().id);
    if (!sos || getSosStatus(sos) === 'resolved') return [];
    return [t(sos.progress ? messages.signOutWarning : messages.unsentSignOutWarning)];
  },
  startService: [startSosService, startWakeReasons, startFixPolling],
};
