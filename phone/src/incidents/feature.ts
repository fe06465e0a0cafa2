import type { PhoneFeature } from '../app/feature';

export const incidentsFeature: PhoneFeature = {};
