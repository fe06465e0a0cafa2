import type { PhoneFeature } from '../app/feature';

export const safetyFeature: PhoneFeature = {};
