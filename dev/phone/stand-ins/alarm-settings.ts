import type { AlarmSettings } from '@safety/phone/device/device';
import { pick } from 'es-toolkit';
import type { Handset } from '../handset';
import { openApp } from './external-apps';

export function createAlarmSettings(handset: Handset): AlarmSettings {
  return {
    getStatuses() {
      const { platform, alarmSettings } = handset.state;
      return Promise.resolve(platform === 'android' ? alarmSettings : pick(alarmSettings, ['doNotDisturb']));
    },
    async openSetting(setting) {
      await openApp(handset, { app: 'settings', setting });
    },
  };
}
