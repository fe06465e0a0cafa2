import type { FeatureFactory } from '../engine/feature';

export const createMapsFeature: FeatureFactory = () => ({});
