import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';

export const createCasesFeature: FeatureFactory = () => NO_DATA_RULES;
