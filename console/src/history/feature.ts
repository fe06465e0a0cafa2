import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import { HISTORY_ROLES } from '@safety/core/history/endpoints';
import { ChartColumn, ScrollText } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const historyFeature: ConsoleFeature = {
  routes: [
    {
      path: '/reports',
      roles: HISTORY_ROLES,
      railEntry: { group: 'Record', label: 'Reports', icon: ChartColumn },
      loadPage: async () => (await import('./figures/figures-page')).FiguresPage,
    },
    {
      path: '/reports/board',
      roles: TEAM_MANAGER_ROLES,
      loadPage: async () => (await import('./board/board-summary-page')).BoardSummaryPage,
    },
    {
      path: '/reports/emergencies',
      roles: HISTORY_ROLES,
      loadPage: async () => (await import('./reports/emergencies-page')).EmergenciesPage,
    },
    {
      path: '/reports/emergencies/:id',
      roles: HISTORY_ROLES,
      loadPage: async () => (await import('./reports/emergency-report-page')).EmergencyReportPage,
    },
    {
      path: '/reports/musters',
      roles: TEAM_MANAGER_ROLES,
      loadPage: async () => (await import('./reports/musters-page')).MustersPage,
    },
    {
      path: '/reports/musters/:id',
      roles: TEAM_MANAGER_ROLES,
      loadPage: async () => (await import('./reports/muster-report-page')).MusterReportPage,
    },
    {
      path: '/audit',
      roles: ['admin'],
      railEntry: { group: 'Record', label: 'Audit log', icon: ScrollText },
      loadPage: async () => (await import('./audit-page')).AuditPage,
    },
  ],
};
