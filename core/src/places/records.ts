export const placeRecords = {};
