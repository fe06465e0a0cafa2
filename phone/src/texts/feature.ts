import type { PhoneFeature } from '../shell/feature';

export const textsFeature: PhoneFeature = {};
