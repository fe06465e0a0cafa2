export const ROTAS_PATH = '/rotas';
export const POLICIES_PATH = `${ROTAS_PATH}/policies`;

export const getRotaPath = (scheduleId: string): string => `${ROTAS_PATH}/${scheduleId}`;
