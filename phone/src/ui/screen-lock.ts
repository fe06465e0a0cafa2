import { createContext } from 'react';

/** True inside a screen that the app lock hides. A modal is a window of its own, so it must hide itself. */
export const IsScreenLockedContext = createContext(false);
