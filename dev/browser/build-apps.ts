import buildConsole from './build-console';
import exportPhoneApp from './phone-export';

// Vitest sets its projects up one after another. Building here, side by side, leaves them nothing to wait for.
await Promise.all([exportPhoneApp(), buildConsole(), import('../../server/build')]);
