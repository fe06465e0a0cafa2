import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import type { ConsoleFeature } from '../shell/console-feature';
import { EmergencyJourneys } from './emergency-panel';
import { getJourneyPath } from '../shell/paths';

export const journeysFeature: ConsoleFeature = {
  routes: [
    {
      path: getJourneyPath(':journeyId'),
      roles: TEAM_RESPONDER_ROLES,
      loadPage: async () => (await import('./journey-page')).JourneyPage,
    },
  ],
  emergencyPanels: [EmergencyJourneys],
};
