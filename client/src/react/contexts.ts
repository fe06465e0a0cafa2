import { createContext } from 'react';
import type { Session } from '../session';

export const SessionContext = createContext<Session | null>(null);

/** False inside a screen that stays mounted while nobody can see it. */
export const IsVisibleContext = createContext(true);
