import type { PhoneFeature } from '../app/feature';

export const placesFeature: PhoneFeature = {};
