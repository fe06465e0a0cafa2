import { accountCommands } from '@safety/core/accounts/commands';
import Settings from 'lucide-react-native/icons/settings';
import type { PhoneFeature } from '../shell/feature';
import { messages } from './messages';
import { getEmergencyNumberCheck } from './readiness/checks';
import { useReadinessProblemCount } from './readiness/hooks';
import { NotificationsNotice } from './readiness/notifications-notice';
import { SettingsScreen } from './settings-screen';

export const settingsFeature: PhoneFeature = {
  tabs: [
    {
      name: 'Settings',
      title: messages.settings,
      icon: Settings,
      component: SettingsScreen,
      useBadgeCount: useReadinessProblemCount,
      badgeTone: 'caution',
    },
  ],
  notices: [NotificationsNotice],
  getReadinessChecks: (context) => [getEmergencyNumberCheck(context)],
  describeWrite: ({ command }, { t }) =>
    command === accountCommands.updateMe.name ? t(messages.settingsChange) : undefined,
};
