import type { FeatureFactory } from '../engine/feature';

export const createImportsFeature: FeatureFactory = () => ({});
