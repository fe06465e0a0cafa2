import type { PhoneFeature } from '../app/feature';

export const nearbyFeature: PhoneFeature = {};
