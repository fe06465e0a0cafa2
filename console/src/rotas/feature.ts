import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import { getRotaPath, POLICIES_PATH, ROTAS_PATH } from '@safety/core/rotas/console-paths';
import { CalendarClock } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

function useHasRotas(): boolean {
  const schedules = useRecords('schedule');
  return useUser().role === 'admin' || schedules.length > 0;
}

export const rotasFeature: ConsoleFeature = {
  routes: [
    {
      path: ROTAS_PATH,
      roles: TEAM_RESPONDER_ROLES,
      railEntry: { group: 'Live', label: 'Rotas', icon: CalendarClock, useIsShown: useHasRotas },
      loadPage: async () => (await import('./rotas-page')).RotasPage,
    },
    {
      path: POLICIES_PATH,
      roles: ['admin'],
      loadPage: async () => (await import('./policies-page')).PoliciesPage,
    },
    {
      path: getRotaPath(':scheduleId'),
      roles: TEAM_RESPONDER_ROLES,
      loadPage: async () => (await import('./rota-page')).RotaPage,
    },
  ],
};
