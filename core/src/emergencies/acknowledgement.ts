import type { Emergency } from './records';

/** The first acknowledgement holds until its reminder; after that, anyone's acknowledgement renews it. */
export function needsAcknowledgement({
  state,
  acknowledgement,
}: Pick<Emergency, 'state' | 'acknowledgement'>): boolean {
  return state !== 'closed' && acknowledgement?.remindedAt !== null;
}
