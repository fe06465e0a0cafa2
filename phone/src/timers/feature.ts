import { findLatestTimer, listUnconfirmedTimers } from '@safety/client/timers/timer-status';
import type { PhoneFeature } from '../shell/feature';
import { startAnnouncingAnswers } from './announce-answers';
import { messages } from './messages';
import { startTimerPrompts } from './prompts';
import { STATUS_TITLES } from './status-messages';
import { TimerCard } from './timer-card';
import { TimerNotices } from './timer-notices';
import { TimerScreen } from './timer-screen';
import { describeTimerWrite } from './wording';

declare module '../shell/routes' {
  interface ScreenParams {
    SafetyTimer: undefined;
  }
}

export const timersFeature: PhoneFeature = {
  screens: { SafetyTimer: { title: messages.safetyTimer, component: TimerScreen } },
  notices: [TimerNotices],
  safetySections: [TimerCard],
  alertRoutes: { timer: () => ({ screen: 'SafetyTimer' }) },
  describeWrite: describeTimerWrite,
  getSignOutWarnings({ session, t }) {
    const timers = session.view.list('safetyTimer');
    if (listUnconfirmedTimers(timers, session.outbox.state.getState().entries).length > 0)
      return [t(messages.signOutWarning)];
    const timer = findLatestTimer(timers, session.getUser().id);
    if (timer?.endedAt !== null) return [];
    return [t(timer.alertAt ? messages.signOutWarning : STATUS_TITLES.startUnsent)];
  },
  startService: [startTimerPrompts, startAnnouncingAnswers],
};
