import { listOpenCauses, sortBySeriousness, type Cause } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { invariant } from 'es-toolkit';
import type { Routing } from './routing';

/** The fields that follow the most serious of `causes`. */
export function getHeadline(causes: Cause[]): Pick<Emergency, 'kind' | 'refId' | 'task'> {
  const sorted = sortBySeriousness(causes);
  const [main] = sorted;
  invariant(main, 'getHeadline requires a cause');
  return { kind: main.kind, refId: main.refId, task: sorted.find(({ task }) => task)?.task ?? null };
}

/** Brings what an open emergency says about its causes and its subject up to date. */
export function describeEmergency(emergency: Emergency, routing: Routing): Emergency {
  const headline = getHeadline(listOpenCauses(emergency));
  if (emergency.subjectType !== 'user') return { ...emergency, ...headline };
  const subject = routing.getUser(emergency.subjectId);
  return {
    ...emergency,
    ...headline,
    subjectName: subject.displayName,
    subjectPhone: headline.kind === 'duress' || subject.isNumberLost ? null : subject.phone,
    isSubjectPhoneLost: subject.phoneLostAt !== null,
  };
}
