import type { PhoneFeature } from '../app/feature';

export const sosFeature: PhoneFeature = {};
