import type { PhoneFeature } from '../shell/feature';
import { LockOffNotice } from './lock-off-notice';
import { startAppLock } from './lock-state';

export const appLockFeature: PhoneFeature = { notices: [LockOffNotice], startService: startAppLock };
