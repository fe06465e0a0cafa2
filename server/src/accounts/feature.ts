import { DAY_MS } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { createAuthEndpoints } from './auth-endpoints';
import { accountDataRules } from './data-rules';
import { updateOrgCommand } from './organizations';
import { oversightObservers } from './oversight';
import { listUnreadableNumberGaps, normalizeStoredNumbers, observePhoneCountries } from './phone-numbers';
import { getSignInThrottle } from './sign-in-throttle';
import { dropDutiesOnDemotion, saveTeamCommand } from './teams';
import { createUserCommands } from './user-commands';

export function createAccountsFeature(engine: Engine): Feature {
  return {
    ...accountDataRules,
    commands: [...createUserCommands(engine), saveTeamCommand, updateOrgCommand],
    endpoints: createAuthEndpoints(engine),
    observers: [dropDutiesOnDemotion, ...oversightObservers, ...observePhoneCountries(engine)],
    loops: [
      getSignInThrottle(engine).purgeLoop,
      {
        name: 'phone number normalization',
        intervalMs: DAY_MS,
        runPass: () => normalizeStoredNumbers(engine),
      },
    ],
    listReadinessGaps: ({ orgId }) => listUnreadableNumberGaps(engine, orgId),
  };
}
