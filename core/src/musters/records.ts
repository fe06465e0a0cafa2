export const musterRecords = {};
