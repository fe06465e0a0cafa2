import type { PhoneFeature } from '../app/feature';

export const alertsFeature: PhoneFeature = {};
