export const ADMINISTRATION_SCHEMA = '';
