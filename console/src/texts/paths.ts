export const TEXTS_PATH = '/texts';
export const POCKET_CARD_PATH = '/texts/card';
