import { pinProofSchema } from '@safety/core/emergencies/pins/commands';
import { MAX_UNSENT_PINS, type UnsentPin } from '@safety/core/emergencies/pins/endpoints';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';

/** The sealed PINs in writes that the server has not answered. Any of them may be the duress PIN. */
export function listUnsentPins(entries: OutboxEntry[]): UnsentPin[] {
  const pins = entries.filter(isPending).flatMap(({ params: { id }, body, issuedAt: at }) => {
    const { sealedPin, position } = pinProofSchema.safeParse(body).data ?? {};
    return id && sealedPin ? [{ id, at, sealedPin, position }] : [];
  });
  return pins.slice(-MAX_UNSENT_PINS);
}
