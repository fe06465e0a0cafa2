import { IMPORT_ROLES } from '@safety/core/imports/report';
import { Upload } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const importsFeature: ConsoleFeature = {
  routes: [
    {
      path: '/import',
      roles: IMPORT_ROLES,
      railEntry: { group: 'Administration', label: 'Import', icon: Upload },
      loadPage: async () => (await import('./import-page')).ImportPage,
    },
  ],
};
