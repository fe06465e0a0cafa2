export const CASES_PATH = '/cases';
export const HANDLERS_PATH = '/report-handlers';

export const getCasePath = (caseId: string): string => `${CASES_PATH}/${caseId}`;
