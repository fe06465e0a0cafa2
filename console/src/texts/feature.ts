import { useHasTexts } from '@safety/client/texts/hooks';
import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import { MessageSquareText } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';
import { POCKET_CARD_PATH, TEXTS_PATH } from '../shell/paths';
import { TextsPanel } from './texts-panel';
import { UnreadTextsBar } from './unread-bar';

export const textsFeature: ConsoleFeature = {
  routes: [
    {
      path: TEXTS_PATH,
      roles: TEAM_RESPONDER_ROLES,
      railEntry: { group: 'Live', label: 'Texts', icon: MessageSquareText, useIsShown: useHasTexts },
      loadPage: async () => (await import('./inbox-page')).InboxPage,
    },
    {
      path: POCKET_CARD_PATH,
      roles: TEAM_RESPONDER_ROLES,
      loadPage: async () => (await import('./pocket-card-page')).PocketCardPage,
    },
  ],
  widgets: [{ roles: TEAM_RESPONDER_ROLES, Component: UnreadTextsBar }],
  leadingEmergencyPanels: [TextsPanel],
};
