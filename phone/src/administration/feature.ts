import type { PhoneFeature } from '../shell/feature';
import { ChangePasswordScreen } from './change-password-screen';
import { messages } from './messages';
import { PasswordSection } from './password-section';

declare module '../shell/routes' {
  interface ScreenParams {
    ChangePassword: undefined;
  }
}

export const administrationFeature: PhoneFeature = {
  screens: { ChangePassword: { title: messages.changePassword, component: ChangePasswordScreen } },
  settingsSections: [PasswordSection],
};
