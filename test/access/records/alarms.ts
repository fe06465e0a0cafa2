import { RESPONDERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['pinSet', 'pinSet', ['otherWorker']],
  ['safetyTimer', 'runningTimer', ['worker', 'manager']],
  ['safetyTimer', 'missedTimer', ['teammate', 'manager', 'responder']],
  ['sos', 'openSos', ['worker', 'manager', ...RESPONDERS]],
  ['sos', 'resolvedSos', ['worker', 'manager', ...RESPONDERS]],
  ['emergency', 'openEmergency', RESPONDERS],
  ['emergency', 'closedEmergency', RESPONDERS],
  ['duressWarning', 'duressSubject', ['otherManager', 'admin', ...RESPONDERS]],
  ['frozenView', 'duressSubject', []],
  ['timelineEntry', 'timelineEntry', []],
  ['trailPoint', 'trailPoint', []],
  ['alert', 'missedTimerAlert', ['manager']],
];

export const FIELD_AUDIENCES = [
  ['pinSet', 'pinSet', 'secret', []],
  ['sos', 'openSos', 'lat', ['worker', 'manager', ...RESPONDERS]],
  ['sos', 'resolvedSos', 'lat', ['worker', 'manager']],
  ['emergency', 'openEmergency', 'position', RESPONDERS],
  ['emergency', 'openEmergency', 'subjectPhone', RESPONDERS],
  ['emergency', 'closedEmergency', 'position', []],
  ['emergency', 'closedEmergency', 'locality', []],
];
