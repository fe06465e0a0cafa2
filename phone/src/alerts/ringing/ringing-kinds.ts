import { ALERT_KINDS, getPushDefinition } from '@safety/core/alert-kinds';

/** The alerts that ask someone to take an emergency. Each kind is also the id of its notification. */
export const RINGING_KINDS: string[] = ALERT_KINDS.filter((kind) => {
  const { urgency, target } = getPushDefinition(kind);
  return urgency === 'emergency' && target === 'emergency';
});
