import { hasUnsentReport } from '@safety/client/journeys/journey-status';
import { findCurrentJourney, selectOwnJourneys } from '@safety/core/journeys/progress';
import Route from 'lucide-react-native/icons/route';
import type { PhoneFeature } from '../shell/feature';
import { startAnnouncingRefusals } from '../timers/announce-answers';
import { startArrivalPrompt } from './arrival-prompt';
import { EmergencyJourneys } from './emergency-section';
import { JourneyNotices } from './journey-notices';
import { JourneyScreen } from './journey-screen';
import { JourneysScreen } from './journeys-screen';
import { messages } from './messages';
import { PlanScreen } from './planning/plan-screen';
import type { PlanSource } from './planning/use-plan-form';
import { startJourneyPrompts } from './prompts';
import { SafetyRow } from './safety-row';
import { STATUS_TITLES } from './status-messages';
import { TrailsSection } from './trails-section';
import { describeJourneyWrite } from './wording';

declare module '../shell/routes' {
  interface ScreenParams {
    Journeys: undefined;
    Journey: { id: string };
    PlanJourney: { source?: PlanSource };
  }
}

export const journeysFeature: PhoneFeature = {
  screens: {
    Journeys: { title: messages.journeys, component: JourneysScreen },
    Journey: { title: messages.journey, component: JourneyScreen },
    PlanJourney: { title: messages.plan, component: PlanScreen },
  },
  notices: [JourneyNotices],
  safetySections: [SafetyRow],
  privacySections: [TrailsSection],
  emergencySections: [EmergencyJourneys],
  alertRoutes: { journey: ({ refId }) => ({ screen: 'Journey', params: { id: refId } }) },
  alertIcons: {
    journey_approval: Route,
    journey_unapproved: Route,
    journey_approved: Route,
    journey_started: Route,
    journey_ended: Route,
  },
  describeWrite: describeJourneyWrite,

  getSignOutWarnings({ session, t }) {
    const userId = session.getUser().id;
    const journeys = selectOwnJourneys(session.view.list('journey'), userId);
    const { entries } = session.outbox.state.getState();
    const journey =
      journeys.find((own) => hasUnsentReport(own, entries)) ?? findCurrentJourney(journeys, userId);
    return journey ? [t(journey.alertAt ? messages.signOutWarning : STATUS_TITLES.departureUnsent)] : [];
  },

  startService: [
    startJourneyPrompts,
    startArrivalPrompt,
    (context) => ({ stop: startAnnouncingRefusals(context, 'journey', messages) }),
  ],
};
