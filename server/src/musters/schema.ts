export const MUSTERS_SCHEMA = '';
