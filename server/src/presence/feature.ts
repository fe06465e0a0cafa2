import type { FeatureFactory } from '../engine/feature';

export const createPresenceFeature: FeatureFactory = () => ({});
