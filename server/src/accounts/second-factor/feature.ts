import { NO_DATA_RULES, type FeatureFactory } from '../../engine/feature';
import { createSecondFactorEndpoints } from './endpoints';
import { deleteFactor } from './factor-rows';
import { listSecondFactorGaps } from './readiness';

export const createSecondFactorFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  userRemoval: {
    async apply(tx, { id }) {
      await deleteFactor(tx, id);
    },
  },
  endpoints: createSecondFactorEndpoints(engine),
  listReadinessGaps: ({ orgId }) => listSecondFactorGaps(engine, orgId),
});
