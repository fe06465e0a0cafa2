export const RECORD_AUDIENCES = [
  ['request', 'muster', ['worker', 'teammate', 'manager']],
  ['roster', 'roster', ['manager']],
  ['response', 'okAnswer', ['worker', 'manager']],
  ['response', 'helpAnswer', ['teammate', 'manager', 'responder']],
  ['visitor', 'visitor', ['manager']],
];
