import type { PhoneFeature } from '../shell/feature';

export const casesFeature: PhoneFeature = {};
