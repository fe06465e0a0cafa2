import type { FeatureFactory } from '../engine/feature';

export const createMustersFeature: FeatureFactory = () => ({});
