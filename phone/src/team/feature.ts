import type { PhoneFeature } from '../app/feature';

export const teamFeature: PhoneFeature = {};
