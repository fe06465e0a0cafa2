export const phoneCheckRecords = {};
