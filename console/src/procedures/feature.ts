import { ListChecks } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const proceduresFeature: ConsoleFeature = {
  routes: [
    {
      path: '/procedures',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Procedures', icon: ListChecks },
      loadPage: async () => (await import('./procedures-page')).ProceduresPage,
    },
  ],
};
