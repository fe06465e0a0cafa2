export const caseTaskLabels = {};
