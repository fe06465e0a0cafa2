import { isSafeOutcome } from '../emergencies/causes';
import type { Emergency } from '../emergencies/records';
import type { Translate } from '../i18n';
import type { Incident } from '../incidents/records';
import type { Role } from '../viewer';
import type { CaseInput } from './commands';
import type { CaseLink } from './events';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { MAX_TITLE_LENGTH } from './limits';
import { caseMessages } from './messages';

/** A case that is opened from one record. */
export interface LinkedCaseInput {
  link: CaseLink;
  body: CaseInput;
}

export function listInputLinks({ incidentId, emergencyIds = [] }: CaseInput): CaseLink[] {
  const emergencyLinks = emergencyIds.map((id): CaseLink => ({ type: 'emergency', id }));
  return incidentId ? [{ type: 'incident', id: incidentId }, ...emergencyLinks] : emergencyLinks;
}

export function canOpenCase(role: Role): boolean {
  return TEAM_RESPONDER_ROLES.includes(role);
}

/** True after an outcome of injured, died or handed over. */
export function needsFollowUp({ outcome }: Pick<Emergency, 'outcome'>): boolean {
  return outcome !== null && !isSafeOutcome(outcome);
}

export function buildIncidentCase({ id, title }: Incident): LinkedCaseInput {
  return {
    link: { type: 'incident', id },
    body: { title: title.slice(0, MAX_TITLE_LENGTH), incidentId: id },
  };
}

/** The title leaves out the kind of alarm, which a later member may have no right to know. */
export function buildEmergencyCase({ id, subjectName }: Emergency, t: Translate): LinkedCaseInput {
  return {
    body: { title: t(caseMessages.emergencyTitle, { name: subjectName }), emergencyIds: [id] },
    link: { type: 'emergency', id },
  };
}
