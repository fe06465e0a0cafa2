import { KeyRound } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const ssoFeature: ConsoleFeature = {
  routes: [
    {
      path: '/identity-provider',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Identity provider', icon: KeyRound },
      loadPage: async () => (await import('./identity-provider-page')).IdentityProviderPage,
    },
  ],
};
