export const caseAlertKinds = {};
