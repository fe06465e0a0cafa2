import { uniqBy } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import type { EmergencyKind } from '../emergencies/causes';
import { BUILT_IN_STEPS } from '../emergencies/built-in-steps';
import type { ChecklistStep } from './endpoints';
import type { Procedure, ProcedureStep } from './records';

/** The steps of the teams that have their own, or else the organization's, or else the built-in ones. */
export function selectSteps(
  procedures: readonly Procedure[],
  kind: EmergencyKind,
  teamIds: string[],
): ProcedureStep[] {
  const findSteps = (teamId: string | null): ProcedureStep[] | undefined =>
    procedures.find((procedure) => procedure.kind === kind && procedure.teamId === teamId)?.steps;
  const teamSteps = teamIds.flatMap((teamId) => findSteps(teamId) ?? []);
  if (teamSteps.length > 0) return teamSteps;
  return findSteps(null) ?? BUILT_IN_STEPS[kind].map(({ en }) => ({ text: en, phone: null }));
}

/**
 * A step's id follows from its content, so a tick survives the editing of other steps, and a step
 * that two teams share is listed once. It includes `kind`, so a graver alarm starts unticked.
 */
export function buildChecklist(
  procedures: readonly Procedure[],
  kind: EmergencyKind,
  teamIds: string[],
): ChecklistStep[] {
  const steps = selectSteps(procedures, kind, teamIds).map(({ text, phone }) => ({
    id: createUuidV5(JSON.stringify([kind, text, phone]), createUuidV5.URL),
    text,
    phone,
  }));
  return uniqBy(steps, ({ id }) => id);
}
