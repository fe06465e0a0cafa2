import { HISTORY_ROLES } from '@safety/core/history/endpoints';
import { ListFilter } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const incidentsFeature: ConsoleFeature = {
  routes: [
    {
      path: '/incidents',
      roles: HISTORY_ROLES,
      railEntry: { group: 'Record', label: 'Incidents', icon: ListFilter },
      loadPage: async () => (await import('./incidents-page')).IncidentsPage,
    },
    {
      path: '/incidents/:id',
      roles: HISTORY_ROLES,
      loadPage: async () => (await import('./incident-page')).IncidentPage,
    },
  ],
};
