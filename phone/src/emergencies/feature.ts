import type { PhoneFeature } from '../app/feature';

export const emergenciesFeature: PhoneFeature = {};
