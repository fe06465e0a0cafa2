import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { createAuthEndpoints } from './auth-endpoints';
import { updateOrgCommand } from './organizations';
import { dropDutiesOnDemotion, saveTeamCommand } from './teams';
import { createUserCommands } from './user-commands';

export function createAccountsFeature(engine: Engine): Feature {
  return {
    commands: [...createUserCommands(engine), saveTeamCommand, updateOrgCommand],
    endpoints: createAuthEndpoints(engine),
    observers: [dropDutiesOnDemotion],
  };
}
