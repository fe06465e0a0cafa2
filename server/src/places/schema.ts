export const PLACES_SCHEMA = '';
