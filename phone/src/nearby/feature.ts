import { selectManagedTeams } from '@safety/client/people/selectors';
import Radar from 'lucide-react-native/icons/radar';
import type { PhoneFeature } from '../shell/feature';
import { messages } from './messages';
import { NearbyPeopleButton } from './nearby-people-button';
import { NearbyPeopleScreen } from './nearby-people-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    NearbyPeople: { incidentId: string };
  }
}

export const nearbyFeature: PhoneFeature = {
  screens: { NearbyPeople: { title: messages.title, component: NearbyPeopleScreen } },
  incidentActions: [NearbyPeopleButton],
  alertIcons: { nearby_incident: Radar },
  alertRoutes: {
    nearbyIncident({ refId: incidentId }, session) {
      const isManager = selectManagedTeams(session.view.list('team'), session.getUser().id).length > 0;
      return { screen: isManager ? 'NearbyPeople' : 'IncidentDetail', params: { incidentId } };
    },
  },
};
