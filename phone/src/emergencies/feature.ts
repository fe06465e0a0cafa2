import { startConfirmingArrivals } from '@safety/client/emergencies/confirm-arrivals';
import type { Session } from '@safety/client/session';
import type { PushPayload } from '@safety/core/alert-kinds';
import { isHolder } from '@safety/core/emergencies/acknowledgement';
import { alarmAlertKinds } from '@safety/core/emergencies/alert-kinds';
import type { Person } from '@safety/core/emergencies/causes';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { compact, uniq } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PhoneFeature } from '../shell/feature';
import type { Route } from '../shell/routes';
import { describeEmergencyWrite } from './describe-write';
import { EmergencyNotice } from './emergency-notice';
import { EmergencyScreen } from './emergency-screen';
import { KIND_ICONS } from './kind-annunciator';
import { messages } from './messages';
import { OpenEmergencyScreen } from './opening/open-emergency-screen';
import { messages as pinMessages } from './pins/messages';
import { PinsScreen } from './pins/pins-screen';
import { PinsSection } from './pins/pins-section';
import { UnreadablePinsNotice } from './pins/unreadable-pins-notice';

declare module '../shell/routes' {
  interface ScreenParams {
    Emergency: { emergencyId: string };
    OpenEmergency: { subject: Person } | undefined;
    Pins: undefined;
  }
}

/** Undefined, which leads to the Alerts tab, unless exactly one emergency is meant. */
function findEmergencyRoute({ kind, refId }: PushPayload, { view }: Session): Route | undefined {
  const alerts = view.list('alert').filter((alert) => alert.kind === kind && alert.refId === refId);
  const emergencies = uniq(
    compact(alerts.map(({ emergencyId }) => emergencyId && view.get('emergency', emergencyId))),
  );
  // A closed emergency in the cache may be an earlier one of the same timer or request.
  const mustBeOpen = kind in alarmAlertKinds && kind !== 'sos';
  const [first, second] = mustBeOpen ? listOpenEmergencies(emergencies) : emergencies;
  return first && !second ? { screen: 'Emergency', params: { emergencyId: first.id } } : undefined;
}

export const emergenciesFeature: PhoneFeature = {
  screens: {
    Emergency: { title: messages.emergency, component: EmergencyScreen },
    OpenEmergency: { title: messages.openForSomeone, component: OpenEmergencyScreen },
    Pins: { title: pinMessages.pins, component: PinsScreen },
  },
  notices: [EmergencyNotice, UnreadablePinsNotice],
  settingsSections: [PinsSection],
  alertRoutes: { emergency: findEmergencyRoute },
  alertIcons: {
    sos: KIND_ICONS.sos,
    timer_missed: KIND_ICONS.timer,
    escalation: KIND_ICONS.timer,
    help: KIND_ICONS.help,
    duress: KIND_ICONS.duress,
    wrong_pins: KIND_ICONS.wrong_pins,
    staff_opened: KIND_ICONS.staff,
    emergency_reminder: BellRing,
    handover: Handshake,
    handover_answered: Handshake,
    all_clear: ShieldCheck,
  },
  describeWrite: describeEmergencyWrite,
  getSignOutWarnings: ({ session, t }) =>
    listOpenEmergencies(session.view.list('emergency'))
      .filter((emergency) => isHolder(emergency, session.getUser().id))
      .map(({ subjectName }) => t(messages.signOutWarning, { name: subjectName })),
  startService: ({ session }) => ({ stop: startConfirmingArrivals(session) }),
};
