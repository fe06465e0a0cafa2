import { getOffDutyChange } from '@safety/client/presence/off-duty';
import type { PhoneFeature } from '../shell/feature';
import { AccessChangeNotice } from './access-changes';
import { GeofenceOffNotice } from './geofence-off-notice';
import { messages } from './messages';
import { OffDutyNotice } from './off-duty-notice';
import { PrivacyScreen } from './privacy-screen';
import { PrivacySettingsSection } from './privacy-settings-section';

declare module '../shell/routes' {
  interface ScreenParams {
    Privacy: undefined;
  }
}

export const privacyFeature: PhoneFeature = {
  screens: { Privacy: { title: messages.privacy, component: PrivacyScreen } },
  notices: [OffDutyNotice, GeofenceOffNotice, AccessChangeNotice],
  settingsSections: [PrivacySettingsSection],
  describeWrite(entry, { t }) {
    const offDuty = getOffDutyChange(entry);
    if (offDuty === undefined) return undefined;
    return t(offDuty ? messages.offDuty : messages.backOnDuty);
  },
};
