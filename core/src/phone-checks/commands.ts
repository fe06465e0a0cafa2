export const phoneCheckCommands = {};
