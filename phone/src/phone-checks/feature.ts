import type { PhoneFeature } from '../shell/feature';

export const phoneChecksFeature: PhoneFeature = {};
