import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import Users from 'lucide-react-native/icons/users';
import type { PhoneFeature } from '../shell/feature';
import { TeamHeaderActions } from './header-actions';
import { MemberScreen } from './member-screen';
import { messages } from './messages';
import { TeamScreen } from './team-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    Member: { userId: string };
  }
}

export const teamFeature: PhoneFeature = {
  tabs: [
    {
      name: 'Team',
      title: messages.team,
      icon: Users,
      component: TeamScreen,
      roles: TEAM_MANAGER_ROLES,
      HeaderActions: TeamHeaderActions,
    },
  ],
  screens: { Member: { title: messages.member, component: MemberScreen } },
  alertRoutes: {
    geofenceEvent({ refId }, { view }) {
      const event = view.get('geofenceEvent', refId);
      return event && { screen: 'Member', params: { userId: event.userId } };
    },
  },
};
