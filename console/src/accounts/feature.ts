import { ROLES } from '@safety/core/viewer';
import type { ConsoleFeature } from '../shell/console-feature';
import { IdleLimit } from './idle-limit/idle-limit';

export const ACCOUNT_PATH = '/account';

export const accountsFeature: ConsoleFeature = {
  routes: [
    { path: ACCOUNT_PATH, roles: ROLES, loadPage: async () => (await import('./account-page')).AccountPage },
  ],
  widgets: [{ roles: ROLES, Component: IdleLimit }],
};
