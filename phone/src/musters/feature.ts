import type { PhoneFeature } from '../app/feature';

export const mustersFeature: PhoneFeature = {};
