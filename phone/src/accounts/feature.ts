import type { PhoneFeature } from '../app/feature';
import { ExpiredSessionBanner, SignInAgainScreen } from './expired-session';
import { messages } from './messages';

declare module '../app/routes' {
  interface ScreenParams {
    SignInAgain: undefined;
  }
}

export const accountsFeature: PhoneFeature = {
  screens: { SignInAgain: { title: messages.signInAgain, component: SignInAgainScreen } },
  banners: [ExpiredSessionBanner],
};
