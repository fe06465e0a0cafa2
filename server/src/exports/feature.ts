import type { FeatureFactory } from '../engine/feature';

export const createExportsFeature: FeatureFactory = () => ({});
