import { phoneCheckPushKinds } from './phone-checks/alert-kinds';
import { textAlertKinds } from './texts/alert-kinds';
import { caseAlertKinds } from './cases/alert-kinds';
import type { z } from 'zod';
import type { AlertKindDefinition, PushKindDefinition } from './alert-definition';
import { channelPushKinds } from './channels/alert-kinds';
import { emergencyAlertKinds } from './emergencies/alert-kinds';
import { hazardAlertKinds } from './hazards/alert-kinds';
import { incidentAlertKinds } from './incidents/alert-kinds';
import { journeyAlertKinds, journeyPushKinds } from './journeys/alert-kinds';
import { musterAlertKinds } from './musters/alert-kinds';
import { nearbyAlertKinds } from './nearby/alert-kinds';
import { placeAlertKinds } from './places/alert-kinds';
import { dutyAlertKinds } from './rotas/alert-kinds';
import { timerAlertKinds, timerPushKinds } from './timers/alert-kinds';

/** Every kind of alert, by the name that an Alert record carries. */
const ALERT_DEFINITIONS = {
  ...emergencyAlertKinds,
  ...hazardAlertKinds,
  ...incidentAlertKinds,
  ...journeyAlertKinds,
  ...musterAlertKinds,
  ...nearbyAlertKinds,
  ...placeAlertKinds,
  ...timerAlertKinds,
  ...textAlertKinds,
  ...caseAlertKinds,
  ...dutyAlertKinds,
};

const PUSH_DEFINITIONS = {
  ...ALERT_DEFINITIONS,
  ...channelPushKinds,
  ...journeyPushKinds,
  ...phoneCheckPushKinds,
  ...timerPushKinds,
};

export type AlertKind = keyof typeof ALERT_DEFINITIONS;
export const ALERT_KINDS = Object.keys(ALERT_DEFINITIONS) as AlertKind[];
export type AlertDetails<Kind extends AlertKind> = z.output<(typeof ALERT_DEFINITIONS)[Kind]['details']>;

export type PushKind = keyof typeof PUSH_DEFINITIONS;
export type AlertTarget = (typeof PUSH_DEFINITIONS)[PushKind]['target'];

export interface PushPayload {
  /** A `PushKind`, unless it comes from a newer server. */
  kind: string;
  refId: string;
}

/** Undefined for a kind that a newer server has added. */
export function findAlertDefinition(kind: string): AlertKindDefinition<unknown, AlertTarget> | undefined {
  const definitions: Partial<Record<string, AlertKindDefinition<unknown, AlertTarget>>> = ALERT_DEFINITIONS;
  return definitions[kind];
}

export function findAlertTarget(kind: string): AlertTarget | undefined {
  const definitions: Partial<Record<string, PushKindDefinition<AlertTarget>>> = PUSH_DEFINITIONS;
  return definitions[kind]?.target;
}

export function getPushDefinition(kind: PushKind): PushKindDefinition<AlertTarget> {
  return PUSH_DEFINITIONS[kind];
}
