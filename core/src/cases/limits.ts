export const MAX_TITLE_LENGTH = 200;
export const MAX_ENTRY_LENGTH = 10_000;
export const MAX_ACTION_LENGTH = 500;

export const MAX_CANDIDATE_COUNT = 20;

/** How many of each a case can hold. */
export const CASE_LIMITS = { members: 50, links: 50, people: 200, actions: 200, entries: 5000 };
