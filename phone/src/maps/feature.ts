import type { PhoneFeature } from '../app/feature';

export const mapsFeature: PhoneFeature = {};
