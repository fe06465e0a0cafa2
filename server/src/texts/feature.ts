import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';

export const createTextsFeature: FeatureFactory = () => NO_DATA_RULES;
