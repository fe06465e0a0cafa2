import type { ConsoleFeature } from '../app/console-feature';

export const placesFeature: ConsoleFeature = {};
