import { ACKNOWLEDGEMENT_REMINDER_MS } from './ladder';
import type { Emergency } from './records';

export type Acknowledgement = NonNullable<Emergency['acknowledgement']>;

/** The first acknowledgement holds until its reminder; after that, anyone's acknowledgement renews it. */
export function needsAcknowledgement({
  state,
  acknowledgement,
}: Pick<Emergency, 'state' | 'acknowledgement'>): boolean {
  return state !== 'closed' && acknowledgement?.remindedAt !== null;
}

export function isHolder({ state, acknowledgement }: Emergency, userId: string): boolean {
  return state !== 'closed' && acknowledgement?.userId === userId;
}

export function isOfferedTo({ state, acknowledgement }: Emergency, userId: string): boolean {
  return state !== 'closed' && acknowledgement?.handover?.userId === userId;
}

/** Whether an acknowledgement by `userId` would take the emergency. */
export function awaitsAnswerFrom(emergency: Emergency, userId: string): boolean {
  return needsAcknowledgement(emergency) || isOfferedTo(emergency, userId);
}

/** When the holder is reminded. */
export function getReviewTime({ at, reviewAt }: Acknowledgement): number {
  return reviewAt ? Date.parse(reviewAt) : Date.parse(at) + ACKNOWLEDGEMENT_REMINDER_MS;
}
