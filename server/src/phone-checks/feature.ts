import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';

export const createPhoneChecksFeature: FeatureFactory = () => NO_DATA_RULES;
