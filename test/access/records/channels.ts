export const RECORD_AUDIENCES = [['channelSettings', 'org', []]];
