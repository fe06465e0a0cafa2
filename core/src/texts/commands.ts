export const inboxCommands = {};
