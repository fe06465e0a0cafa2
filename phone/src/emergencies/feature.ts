import { startConfirmingArrivals } from '@safety/client/emergencies/confirm-arrivals';
import type { Session } from '@safety/client/session';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { PhoneFeature } from '../shell/feature';
import type { Route } from '../shell/routes';
import { describeEmergencyWrite } from './describe-write';
import { EmergencyNotice } from './emergency-notice';
import { EmergencyScreen } from './emergency-screen';
import { messages } from './messages';
import { messages as pinMessages } from './pins/messages';
import { PinsScreen } from './pins/pins-screen';
import { PinsSection } from './pins/pins-section';

declare module '../shell/routes' {
  interface ScreenParams {
    Emergency: { emergencyId: string };
    Pins: undefined;
  }
}

/** Undefined, which leads to the Alerts tab, unless exactly one emergency is meant. */
function findEmergencyRoute(refId: string, session: Session): Route | undefined {
  const emergencies = session.view.list('emergency').filter((emergency) => emergency.refId === refId);
  const openEmergencies = listOpenEmergencies(emergencies);
  const [first, second] = openEmergencies.length > 0 ? openEmergencies : emergencies;
  return first && !second ? { screen: 'Emergency', params: { emergencyId: first.id } } : undefined;
}

/** A closed emergency in the cache may be an earlier one of the same timer or request. */
function findOpenEmergencyRoute(refId: string, session: Session): Route | undefined {
  const isSynced = session.view
    .list('emergency')
    .some((emergency) => emergency.refId === refId && emergency.state !== 'closed');
  return isSynced ? findEmergencyRoute(refId, session) : undefined;
}

export const emergenciesFeature: PhoneFeature = {
  screens: {
    Emergency: { title: messages.emergency, component: EmergencyScreen },
    Pins: { title: pinMessages.pins, component: PinsScreen },
  },
  notices: [EmergencyNotice],
  settingsSections: [PinsSection],
  alertRoutes: {
    sos: findEmergencyRoute,
    timer_missed: findOpenEmergencyRoute,
    escalation: findOpenEmergencyRoute,
    help: findOpenEmergencyRoute,
    duress: () => ({ tab: 'Alerts' }),
    emergency_reminder: findOpenEmergencyRoute,
    all_clear: findEmergencyRoute,
  },
  describeWrite: describeEmergencyWrite,
  getSignOutWarnings: ({ session, t }) =>
    listOpenEmergencies(session.view.list('emergency'))
      .filter(({ acknowledgement }) => acknowledgement?.userId === session.getUser().id)
      .map(({ subjectName }) => t(messages.signOutWarning, { name: subjectName })),
  startService: ({ session }) => ({ stop: startConfirmingArrivals(session) }),
};
