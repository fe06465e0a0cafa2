import { compact } from 'es-toolkit';
import type { StaffPhone } from './endpoints';
import type { PhoneProblem } from './problems';

/** Null for a problem that does not keep an emergency from being heard. */
const FAULT_DESCRIPTIONS: Record<PhoneProblem, string | null> = {
  notifications: 'notifications are off',
  sound: 'the emergency sound is muted',
  doNotDisturb: 'Do Not Disturb can silence it',
  battery: 'battery optimization is on',
  fullScreen: null,
  exactAlarms: null,
};

/** Why a phone could miss an emergency. The wording is English, like the console. */
export function listRingingFaults({ problems, hasFailedTest }: StaffPhone): string[] {
  return compact([
    hasFailedTest && 'its last test failed',
    ...problems.map((problem) => FAULT_DESCRIPTIONS[problem]),
  ]);
}
