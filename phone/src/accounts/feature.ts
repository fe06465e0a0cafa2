import type { PhoneFeature } from '../shell/feature';
import { ExpiredSessionNotice, SignInAgainScreen } from './expired-session';
import { messages } from './messages';
import { startRegistration } from './registration';

declare module '../shell/routes' {
  interface ScreenParams {
    SignInAgain: undefined;
  }
}

export const accountsFeature: PhoneFeature = {
  screens: { SignInAgain: { title: messages.signInAgain, component: SignInAgainScreen } },
  notices: [ExpiredSessionNotice],
  startService: startRegistration,
};
