import type { Position } from '../geography/position';
import type { Translate } from '../i18n';
import type { Tone } from '../palette';
import { MINUTE_MS } from '../time';
import { needsAcknowledgement } from './acknowledgement';
import { isSafeOutcome } from './causes';
import { handlingMessages } from './handling-messages';
import type { Emergency, ReachedRecipient } from './records';
import { formatEmergencyKind } from './wording';

const MAX_LIVE_POSITION_AGE_MS = 2 * MINUTE_MS;
const STATE_TONES = { open: 'danger', acknowledged: 'accent', closed: 'safe' } as const;

export function getStatusTone({ state, outcome }: Emergency): Tone {
  return state === 'closed' && !isSafeOutcome(outcome) ? 'danger' : STATE_TONES[state];
}

export function isPositionLive({ stale, at }: Position, now: number): boolean {
  return !stale && now - Date.parse(at) <= MAX_LIVE_POSITION_AGE_MS;
}

/** How both apps draw an emergency's kind. */
export function describeKind(
  emergency: Emergency,
  t: Translate,
): { label: string; tone: Tone; isSolid: boolean } {
  return {
    label: formatEmergencyKind(emergency, t),
    tone: emergency.state === 'closed' ? 'neutral' : 'danger',
    isSolid: needsAcknowledgement(emergency),
  };
}

/** How far the alarm has got with one recipient. */
export function describeRecipient(
  { acknowledgement }: Emergency,
  { userId, reachedAt }: ReachedRecipient,
  t: Translate,
): { label: string; tone: Tone } {
  if (acknowledgement?.userId === userId)
    return { tone: 'accent', label: t(handlingMessages.recipientHandling) };
  if (reachedAt) return { tone: 'safe', label: t(handlingMessages.recipientReached) };
  return { tone: 'caution', label: t(handlingMessages.recipientUnconfirmed) };
}
