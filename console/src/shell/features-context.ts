import { createContext } from 'react';
import type { ConsoleFeature } from './console-feature';

/** Lets a page show what other features add to it, without importing them. */
export const FeaturesContext = createContext<readonly ConsoleFeature[]>([]);
