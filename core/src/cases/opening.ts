import { isSafeOutcome } from '../emergencies/causes';
import type { Emergency } from '../emergencies/records';
import type { Translate } from '../i18n';
import type { Incident } from '../incidents/records';
import type { Role } from '../viewer';
import { caseCommands, type CaseInput } from './commands';
import { MAX_TITLE_LENGTH } from './limits';
import { caseMessages } from './messages';

export type LinkedCaseInput = Required<CaseInput>;

export function canOpenCase(role: Role): boolean {
  return caseCommands.openCase.roles.includes(role);
}

/** True after an outcome of injured, died or handed over. */
export function needsFollowUp({ outcome }: Pick<Emergency, 'outcome'>): boolean {
  return outcome !== null && !isSafeOutcome(outcome);
}

export function buildIncidentCase({ id, title }: Incident): LinkedCaseInput {
  return { kind: 'investigation', title: title.slice(0, MAX_TITLE_LENGTH), link: { type: 'incident', id } };
}

/** The title leaves out the kind of alarm, which a later member may have no right to know. */
export function buildEmergencyCase({ id, subjectName }: Emergency, t: Translate): LinkedCaseInput {
  return {
    kind: 'crisis',
    title: t(caseMessages.emergencyTitle, { name: subjectName }),
    link: { type: 'emergency', id },
  };
}
