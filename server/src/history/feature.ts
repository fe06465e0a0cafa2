import type { FeatureFactory } from '../engine/feature';

export const createHistoryFeature: FeatureFactory = () => ({});
