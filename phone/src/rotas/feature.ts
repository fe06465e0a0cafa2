import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { hideWhileLocked } from '../app-lock/while-unlocked';
import type { PhoneFeature } from '../shell/feature';
import { DutyScreen } from './duty-screen';
import { DutySection } from './duty-section';
import { messages } from './messages';

declare module '../shell/routes' {
  interface ScreenParams {
    Duty: undefined;
  }
}

export const rotasFeature: PhoneFeature = {
  screens: { Duty: { title: messages.duty, component: DutyScreen } },
  safetySections: [hideWhileLocked(DutySection)],
  alertRoutes: { duty: () => ({ screen: 'Duty' }) },
  alertIcons: { duty_started: CalendarClock, duty_ended: CalendarClock },
};
