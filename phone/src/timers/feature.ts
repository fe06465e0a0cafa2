import type { PhoneFeature } from '../app/feature';

export const timersFeature: PhoneFeature = {};
