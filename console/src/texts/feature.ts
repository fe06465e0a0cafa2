import type { ConsoleFeature } from '../shell/console-feature';

export const textsFeature: ConsoleFeature = {};
