import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import { Radar } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';
import { getEmergencyPath, OPERATIONS_PATH } from '../shell/paths';
import { Alarm } from '../emergencies/alarm/alarm';
import { OpenCountBadge } from '../emergencies/emergency-labels';

export const operationsFeature: ConsoleFeature = {
  routes: [
    {
      path: OPERATIONS_PATH,
      roles: TEAM_RESPONDER_ROLES,
      homeRoles: ['responder', 'manager'],
      railEntry: { group: 'Live', label: 'Operations', icon: Radar, Badge: OpenCountBadge },
      loadPage: async () => (await import('./operations-page')).OperationsPage,
    },
    {
      path: getEmergencyPath(':emergencyId'),
      roles: TEAM_RESPONDER_ROLES,
      loadPage: async () => (await import('../emergencies/emergency-page')).EmergencyPage,
    },
  ],
  widgets: [{ roles: TEAM_RESPONDER_ROLES, Component: Alarm }],
};
