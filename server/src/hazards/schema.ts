export const HAZARDS_SCHEMA = '';
