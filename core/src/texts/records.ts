export const textRecords = {};
