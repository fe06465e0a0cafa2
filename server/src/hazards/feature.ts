import type { FeatureFactory } from '../engine/feature';

export const createHazardsFeature: FeatureFactory = () => ({});
