/** React Native provides it, but its types leave it out. */
declare const performance: { now(): number };
