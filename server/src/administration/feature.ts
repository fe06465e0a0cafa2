import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { HOUR_MS } from '@safety/core/time';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { NO_DATA_RULES, type Feature } from '../engine/feature';
import { partNameDataRules, saveWebhookNames } from './audit-part-names';
import { registerConsoleRoutes } from './console-routes';
import { createDeleteTeamHandler } from './delete-team';
import { createListDevicesEndpoint, purgeExpiredSessions, revokeDevice } from './devices';
import { createEraseUserEndpoint } from './erase-user';
import { createForgotPasswordEndpoint } from './forgot-password';
import { createInvitationsEndpoint } from './invitations';
import { createOwnDataEndpoint } from './own-data';
import { createChangePasswordEndpoint } from './own-password';
import { createPasswordLinkEndpoints } from './password-link-endpoints';
import { deleteDeactivatedUsersLinks, purgeExpiredLinks } from './password-links';
import { createRemoveUserHandler } from './remove-user';
import { createSetupProgressEndpoint } from './setup-progress';
import { updateTeam } from './update-team';

export function createAdministrationFeature(engine: Engine): Feature {
  return {
    ...NO_DATA_RULES,
    personalData: partNameDataRules,
    commands: [createRemoveUserHandler(engine), revokeDevice, updateTeam, createDeleteTeamHandler(engine)],
    observers: [saveWebhookNames, deleteDeactivatedUsersLinks],
    endpoints: [
      handleEndpoint(administrationEndpoints.getUser, ({ viewer, params }) =>
        engine.readRecord(viewer, 'user', params.id),
      ),
      createChangePasswordEndpoint(engine),
      createEraseUserEndpoint(engine),
      createForgotPasswordEndpoint(engine),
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
