import type { AlertKind } from './records';

/** A timer's prompts to its own worker, and an admin's test, are pushes without an Alert record. */
export type PushKind = AlertKind | 'timer_reminder' | 'timer_due' | 'test';

export interface PushPayload {
  kind: PushKind;
  refId: string;
}

/** In order of delivery priority. */
export const URGENCIES = ['emergency', 'high', 'normal'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const URGENCY_BY_KIND: Record<PushKind, Urgency> = {
  sos: 'emergency',
  timer_missed: 'emergency',
  escalation: 'emergency',
  help: 'emergency',
  duress: 'emergency',
  emergency_reminder: 'emergency',
  timer_due: 'emergency',
  timer_reminder: 'high',
  all_clear: 'high',
  request: 'high',
  nearby_incident: 'high',
  geofence: 'normal',
  incident_retracted: 'normal',
  report_review: 'normal',
  test: 'high',
};
