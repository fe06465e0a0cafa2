import { pinProofSchema } from '@safety/core/emergencies/pins/commands';
import { MAX_UNSENT_PINS, type UnsentPin } from '@safety/core/emergencies/pins/endpoints';
import { compact } from 'es-toolkit';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';

/** Undefined unless the write carries a sealed PIN. */
export function findQueuedPin({ params: { id }, body, issuedAt: at }: OutboxEntry): UnsentPin | undefined {
  const { sealedPin, position } = pinProofSchema.safeParse(body).data ?? {};
  return id && sealedPin ? { id, at, sealedPin, position } : undefined;
}

/** The sealed PINs in writes that the server has not answered. Any of them may be the duress PIN. */
export function listUnsentPins(entries: OutboxEntry[]): UnsentPin[] {
  return compact(entries.filter(isPending).map(findQueuedPin)).slice(-MAX_UNSENT_PINS);
}
