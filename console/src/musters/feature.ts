import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import { Megaphone } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';
import { getBoardPath, MUSTERS_PATH } from '../shell/paths';

export const mustersFeature: ConsoleFeature = {
  routes: [
    {
      path: MUSTERS_PATH,
      roles: TEAM_MANAGER_ROLES,
      railEntry: { group: 'Live', label: 'Musters', icon: Megaphone },
      loadPage: async () => (await import('./musters-page')).MustersPage,
    },
    {
      path: getBoardPath(':requestId'),
      roles: TEAM_MANAGER_ROLES,
      loadPage: async () => (await import('./board/board-page')).BoardPage,
    },
  ],
};
