import type { FeatureFactory } from '../engine/feature';

export const createPlacesFeature: FeatureFactory = () => ({});
