import type { PhoneFeature } from '../app/feature';
import { ExpiredSessionNotice, SignInAgainScreen } from './expired-session';
import { messages } from './messages';
import { startRegistration } from './registration';

declare module '../app/routes' {
  interface ScreenParams {
    SignInAgain: undefined;
  }
}

export const accountsFeature: PhoneFeature = {
  screens: { SignInAgain: { title: messages.signInAgain, component: SignInAgainScreen } },
  notices: [ExpiredSessionNotice],
  startService: startRegistration,
};
