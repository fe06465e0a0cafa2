import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import Users from 'lucide-react-native/icons/users';
import type { PhoneFeature } from '../shell/feature';
import { TeamHeaderActions } from './header-actions';
import { messages } from './messages';
import { TeamScreen } from './team-screen';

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
};
