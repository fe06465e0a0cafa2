import { useIsParticipant } from '@safety/client/cases/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { CASES_PATH, getCasePath, HANDLERS_PATH } from '@safety/core/cases/console-paths';
import { canOpenCase } from '@safety/core/cases/opening';
import { ROLES } from '@safety/core/viewer';
import { FolderLock, Lock } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';
import { EmergencyCasePanel, IncidentCaseButtons } from './linked-cases';

function useHasCases(): boolean {
  const isParticipant = useIsParticipant();
  return canOpenCase(useUser().role) || isParticipant;
}

export const casesFeature: ConsoleFeature = {
  routes: [
    {
      path: CASES_PATH,
      roles: ROLES,
      railEntry: { group: 'Record', label: 'Cases', icon: FolderLock, useIsShown: useHasCases },
      loadPage: async () => (await import('./cases-page')).CasesPage,
    },
    {
      path: getCasePath(':id'),
      roles: ROLES,
      loadPage: async () => (await import('./detail/case-page')).CasePage,
    },
    {
      path: HANDLERS_PATH,
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Confidential reports', icon: Lock },
      loadPage: async () => (await import('./handlers-page')).HandlersPage,
    },
  ],
  emergencyPanels: [EmergencyCasePanel],
  incidentActions: [IncidentCaseButtons],
};
