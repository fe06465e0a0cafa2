import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { HOUR_MS } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { handleEndpoint } from '../http/endpoints';
import { registerConsoleRoutes } from './console-routes';
import { deleteTeam } from './delete-team';
import { createListDevicesEndpoint, purgeExpiredSessions, revokeDevice } from './devices';
import { createEraseUserEndpoint } from './erasure/erase-user';
import { createInvitationsEndpoint } from './invitations';
import { createOwnDataEndpoint } from './own-data';
import { createChangePasswordEndpoint } from './own-password';
import { createPasswordLinkEndpoints, purgeExpiredLinks } from './password-links';
import { removeUserCommand } from './remove-user';
import { createSetupProgressEndpoint } from './setup-progress';

export function createAdministrationFeature(engine: Engine): Feature {
  return {
    commands: [removeUserCommand, revokeDevice, deleteTeam],
    endpoints: [
      handleEndpoint(administrationEndpoints.getUser, ({ viewer, params }) =>
        engine.readRecord(viewer, 'user', params.id),
      ),
      createChangePasswordEndpoint(engine),
      createEraseUserEndpoint(engine),
      createInvitationsEndpoint(engine),
      createListDevicesEndpoint(engine),
      createOwnDataEndpoint(engine),
      createSetupProgressEndpoint(engine),
      ...createPasswordLinkEndpoints(engine),
    ],
    loops: [
      { name: 'session purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredSessions(engine) },
      { name: 'password link purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredLinks(engine) },
    ],
    registerRoutes: registerConsoleRoutes,
  };
}
