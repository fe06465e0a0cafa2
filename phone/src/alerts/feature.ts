import { useOtherAlerts } from '@safety/client/alerts/hooks';
import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { alertCommands } from '@safety/core/alerts/commands';
import Bell from 'lucide-react-native/icons/bell';
import { OpenEmergencyAction } from '../emergencies/opening/open-emergency-action';
import type { PhoneFeature } from '../shell/feature';
import { AlertsScreen } from './alerts-screen';
import { messages } from './messages';
import { startAlertNotifier } from './notifier';
import { RingCanceller } from './ringing/ring-canceller';
import { startRingingMode } from './ringing/ringing-mode';
import { startRingingMonitor } from './ringing/ringing-monitor';
import { announceForcedSignOut, startExpiryNotifier } from './sign-out-notification';

function useBadgeCount(): number {
  return useOpenEmergencies().length + useOtherAlerts().filter(isUnreadAlert).length;
}

export const alertsFeature: PhoneFeature = {
  tabs: [
    {
      name: 'Alerts',
      title: messages.alerts,
      icon: Bell,
      component: AlertsScreen,
      HeaderActions: OpenEmergencyAction,
      useBadgeCount,
    },
  ],
  describeWrite: ({ command }, { t }) =>
    command === alertCommands.acknowledgeAlert.name ? t(messages.acknowledgementWrite) : undefined,
  emergencySections: [RingCanceller],
  startService: [startRingingMode, startAlertNotifier, startRingingMonitor, startExpiryNotifier],
  handleSignOut: announceForcedSignOut,
};
