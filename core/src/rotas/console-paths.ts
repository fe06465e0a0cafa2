export const ROTAS_PATH = '/rotas';
export const POLICIES_PATH = '/escalation-policies';

export const getRotaPath = (scheduleId: string): string => `${ROTAS_PATH}/${scheduleId}`;
