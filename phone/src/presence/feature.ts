import type { PhoneFeature } from '../app/feature';

export const presenceFeature: PhoneFeature = {};
