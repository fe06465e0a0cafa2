import type { PhoneFeature } from '../app/feature';

export const privacyFeature: PhoneFeature = {};
