import type { FeatureFactory } from '../engine/feature';

export const createNearbyFeature: FeatureFactory = () => ({});
