/** The system's settings, besides permissions, that can delay or silence an alarm. */
export const ALARM_SETTINGS = ['doNotDisturb', 'fullScreen', 'exactAlarms', 'battery'] as const;
export type AlarmSetting = (typeof ALARM_SETTINGS)[number];

/** What a phone reports as wrong with it. */
export const PHONE_PROBLEMS = ['notifications', 'sound', ...ALARM_SETTINGS] as const;
export type PhoneProblem = (typeof PHONE_PROBLEMS)[number];
