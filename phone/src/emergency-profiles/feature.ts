import type { PhoneFeature } from '../shell/feature';
import { messages } from './messages';
import { ProfileScreen } from './profile-screen';
import { ProfileReadsSection } from './reads-section';
import { ProfileSettingsSection } from './settings-section';
import { SubjectProfileSection } from './subject-profile-section';

declare module '../shell/routes' {
  interface ScreenParams {
    EmergencyProfile: undefined;
  }
}

export const emergencyProfilesFeature: PhoneFeature = {
  screens: { EmergencyProfile: { title: messages.profile, component: ProfileScreen } },
  settingsSections: [ProfileSettingsSection],
  privacySections: [ProfileReadsSection],
  emergencySections: [SubjectProfileSection],
};
