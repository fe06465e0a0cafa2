export const OPERATIONS_PATH = '/operations';
export const MUSTERS_PATH = '/musters';
export const TEXTS_PATH = '/texts';
export const POCKET_CARD_PATH = '/texts/card';

export const getEmergencyPath = (emergencyId: string): string =>
  `${OPERATIONS_PATH}/emergencies/${emergencyId}`;
export const getBoardPath = (requestId: string): string => `${MUSTERS_PATH}/${requestId}`;
export const getIncidentPath = (incidentId: string): string => `/incidents/${incidentId}`;
export const getJourneyPath = (journeyId: string): string => `${OPERATIONS_PATH}/journeys/${journeyId}`;
