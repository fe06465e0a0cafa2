import type { Engine } from '../engine/engine';
import { NO_DATA_RULES, type Feature } from '../engine/feature';
import { registerScimRoutes } from './routes';
import { createTokenEndpoints } from './tokens';

/** A team's rows go with it, by foreign key. */
export function createScimFeature(engine: Engine): Feature {
  return {
    ...NO_DATA_RULES,
    personalData: {
      // Erasure starts with removal, which deletes the rows.
      erasureSteps: [],
      downloads: {
        directory: ({ db }, { orgId, userId }) =>
          db
            .selectFrom('scimUsers')
            .select(['attributes', 'createdAt', 'updatedAt'])
            .where('orgId', '=', orgId)
            .where('userId', '=', userId)
            .execute(),
      },
    },
    userRemoval: {
      apply: (tx, { orgId, id }) =>
        tx.writeSql(async ({ db }) => {
          for (const table of ['scimUsers', 'scimInactiveUsers', 'scimMembers'] as const)
            await db.deleteFrom(table).where('orgId', '=', orgId).where('userId', '=', id).execute();
        }),
    },
    endpoints: createTokenEndpoints(engine),
    registerRoutes: (app) => registerScimRoutes(app, engine),
  };
}
