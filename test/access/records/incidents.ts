import { MANAGERS, MEMBERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['category', 'category', MEMBERS],
  ['incident', 'verifiedIncident', MEMBERS],
  ['incident', 'submittedReport', ['worker', ...MANAGERS]],
  ['incident', 'rejectedReport', ['worker', ...MANAGERS]],
];

export const FIELD_AUDIENCES = [
  ['incident', 'verifiedIncident', 'reporterName', MEMBERS],
  ['incident', 'anonymousIncident', 'reporterName', ['otherWorker']],
  ['incident', 'anonymousIncident', 'reporterId', ['otherWorker']],
];
