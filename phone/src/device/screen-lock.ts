import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ScreenLock } from './device';

export const screenLock: ScreenLock = {
  // `isEnrolledAsync` would be false for a phone that has only a passcode.
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async ({ title, cancelLabel }) =>
    (await authenticateAsync({ promptMessage: title, cancelLabel })).success,
};
