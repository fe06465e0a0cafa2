import type { FeatureFactory } from '../engine/feature';
import { loadGeography } from '../geography/geography';

export const createMapsFeature: FeatureFactory = () => {
  loadGeography();
  return {};
};
