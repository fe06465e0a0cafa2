import type { ConsoleFeature } from '../app/console-feature';

export const incidentsFeature: ConsoleFeature = {};
