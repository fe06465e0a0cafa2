export const caseRecords = {};
