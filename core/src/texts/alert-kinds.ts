export const textAlertKinds = {};
