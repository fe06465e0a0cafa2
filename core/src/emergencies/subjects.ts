import { union } from 'es-toolkit';
import type { Emergency } from './records';

export type EmergencySubject = Pick<Emergency, 'subjectId' | 'subjectType' | 'travellerIds'>;

/** The users whom the emergency is about: one person, a journey's travellers, or nobody for a tracker. */
export function listSubjectUserIds({ subjectId, subjectType, travellerIds }: EmergencySubject): string[] {
  return subjectType === 'user' ? [subjectId] : travellerIds;
}

/** Those users and their fellow travellers. None of them is alerted, or can read the emergency. */
export function listInvolvedUserIds(subject: EmergencySubject): string[] {
  return union(listSubjectUserIds(subject), subject.travellerIds);
}

/** Two emergencies that share one of these are linked: neither is all clear while the other is open. */
export function listSubjectIds({ subjectId, travellerIds }: EmergencySubject): string[] {
  return [subjectId, ...travellerIds];
}
