import type { FeatureFactory } from '../engine/feature';

export const createAdministrationFeature: FeatureFactory = () => ({});
