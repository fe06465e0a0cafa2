import Constants from 'expo-constants';
import { getNotificationChannelAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlarmSettings, NotificationChannel } from './device';
import { systemServices } from './system-services';

const EMERGENCY_CHANNEL: NotificationChannel = 'emergency';

const INTENT_ACTIONS = {
  battery: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  fullScreen: 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT',
};

/** With policy access the app sets `bypassDnd` itself, unless the user has edited the channel. */
async function openDoNotDisturbSetting(): Promise<void> {
  const { notificationPolicy } = await systemServices.getSpecialAccess();
  if (!notificationPolicy) return Linking.sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS');
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig?.android?.package ?? '' },
    { key: 'android.provider.extra.CHANNEL_ID', value: EMERGENCY_CHANNEL },
  ]);
}

const androidAlarmSettings: AlarmSettings = {
  async getStatuses() {
    const [{ battery, exactAlarms, fullScreen }, channel] = await Promise.all([
      systemServices.getSpecialAccess(),
      getNotificationChannelAsync(EMERGENCY_CHANNEL),
    ]);
    return { battery, exactAlarms, fullScreen, doNotDisturb: channel?.bypassDnd === true };
  },
  openSetting: (name) =>
    name === 'doNotDisturb' ? openDoNotDisturbSetting() : systemServices.openAppSetting(INTENT_ACTIONS[name]),
};

const iosAlarmSettings: AlarmSettings = {
  getStatuses: async () => ({ doNotDisturb: await systemServices.allowsTimeSensitiveNotifications() }),
  openSetting: () => Linking.openSettings(),
};

export const alarmSettings = Platform.OS === 'ios' ? iosAlarmSettings : androidAlarmSettings;
