import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { HOUR_MS } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import { NO_DATA_RULES, type Feature } from '../engine/feature';
import { defineGapKind, describeUnreadableSecret } from '../engine/readiness-gaps';
import { createAdminEndpoints } from './admin-endpoints';
import { purgeAttempts } from './attempts';
import { registerCallbackRoute } from './callback-route';
import { unlinkIdentity } from './identities';
import { ProviderClient } from './provider';
import { readSettings } from './settings';
import { createSignInEndpoints } from './sign-in';

const createUnreadableSecretGaps = defineGapKind('unreadable_sso_secret', () =>
  describeUnreadableSecret('The client secret of company sign-in', '/identity-provider'),
);

async function listGaps(engine: Engine, orgId: string): Promise<ReadinessGap[]> {
  const settings = await readSettings(engine, orgId);
  return settings && !engine.secrets.hasKeyFor(settings.sealedClientSecret)
    ? createUnreadableSecretGaps([{ id: orgId, name: 'Company sign-in' }])
    : [];
}

export function createSsoFeature(engine: Engine): Feature {
  const provider = new ProviderClient(engine);
  return {
    ...NO_DATA_RULES,
    personalData: {
      // Erasure starts with removal, which deletes the link.
      erasureSteps: [],
      downloads: {
        companyAccounts: ({ db }, { orgId, userId }) =>
          db
            .selectFrom('ssoIdentities')
            .select(['subject', 'linkedAt'])
            .where('orgId', '=', orgId)
            .where('userId', '=', userId)
            .execute(),
      },
    },
    userRemoval: { apply: (tx, { id }) => unlinkIdentity(tx, id) },
    endpoints: [...createSignInEndpoints(engine, provider), ...createAdminEndpoints(engine, provider)],
    loops: [
      { name: 'company sign-in attempt purge', intervalMs: HOUR_MS, runPass: () => purgeAttempts(engine) },
    ],
    listReadinessGaps: ({ orgId }) => listGaps(engine, orgId),
    registerRoutes: (app) => registerCallbackRoute(app, engine),
    close: () => provider.close(),
  };
}
