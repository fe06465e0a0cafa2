import type { ConsoleFeature } from '../shell/console-feature';

export const casesFeature: ConsoleFeature = {};
