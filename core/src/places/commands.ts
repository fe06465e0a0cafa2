export const placeCommands = {};
