import type { PhoneFeature } from '../shell/feature';
import { ExpiredSessionNotice, SignInAgainScreen } from './expired-session';
import { messages } from './messages';
import { startRegistration } from './registration';
import { messages as secondFactorMessages } from './second-factor/messages';
import { SecondFactorScreen } from './second-factor/second-factor-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    SignInAgain: undefined;
    SecondFactor: undefined;
  }
}

export const accountsFeature: PhoneFeature = {
  screens: {
    SignInAgain: { title: messages.signInAgain, component: SignInAgainScreen },
    SecondFactor: { title: secondFactorMessages.title, component: SecondFactorScreen },
  },
  notices: [ExpiredSessionNotice],
  startService: startRegistration,
};
