export const musterCommands = {};
