import { v4 as createUuid } from 'uuid';
import { pointSchema, type Point } from '../geography/position';
import { defineMessages, type Translate } from '../i18n';

const RANDOM_PREFIX_LENGTH = 8;
const USER_SUFFIX_LENGTH = 6;
const CODE_PATTERN = /#([0-9a-f]{8})-([0-9a-f]{6})\b/i;
const POSITION_PATTERN = /(~?)(-?\d{1,2}\.\d{3,}), ?(-?\d{1,3}\.\d{3,})/;

const messages = defineMessages({
  callForHelp: {
    en: 'SOS from {name}. I need help.',
    fr: 'SOS de {name}. Besoin de secours.',
    es: 'SOS de {name}. Necesito ayuda.',
    ar: 'استغاثة SOS من {name}. أحتاج إلى مساعدة.',
  },
  position: { en: 'Position:', fr: 'Position :', es: 'Lugar:', ar: 'الموقع:' },
  stalePosition: {
    en: 'Last known position:',
    fr: 'Dernière position connue :',
    es: 'Lugar anterior:',
    ar: 'آخر موقع معروف:',
  },
  noPosition: {
    en: 'No position.',
    fr: 'Position inconnue.',
    es: 'Lugar desconocido.',
    ar: 'الموقع غير معروف.',
  },
});

/** The SOS id that `randomPrefix` stands for when `userId` sends it. */
export function deriveSosId(randomPrefix: string, userId: string): string {
  return randomPrefix + userId.slice(RANDOM_PREFIX_LENGTH);
}

/** An id that the server can rebuild from the short code in a text, so the text and the queued write are one SOS. */
export function createSosId(userId: string): string {
  return deriveSosId(createUuid().slice(0, RANDOM_PREFIX_LENGTH), userId);
}

export interface SosTextFields {
  /** From `createSosId`. */
  id: string;
  userName: string;
  lat: number | null;
  lng: number | null;
  stale: boolean;
}

/** The prefilled SMS: readable by a person, with a code for the server at the end. */
export function formatSosText({ id, userName, lat, lng, stale }: SosTextFields, t: Translate): string {
  const label = stale ? `${t(messages.stalePosition)} ~` : `${t(messages.position)} `;
  const position =
    lat === null || lng === null ? t(messages.noPosition) : `${label}${lat.toFixed(5)},${lng.toFixed(5)}`;
  const code = `#${id.slice(0, RANDOM_PREFIX_LENGTH)}-${id.slice(-USER_SUFFIX_LENGTH)}`.toUpperCase();
  return `${t(messages.callForHelp, { name: userName })} ${position} ${code}`;
}

export interface ParsedSosText {
  code: { randomPrefix: string; userIdSuffix: string } | null;
  position: (Point & { stale: boolean }) | null;
}

export function parseSosText(text: string): ParsedSosText {
  const [, randomPrefix, userIdSuffix] = CODE_PATTERN.exec(text.toLowerCase()) ?? [];
  const [, staleMark, lat, lng] = POSITION_PATTERN.exec(text) ?? [];
  const point = pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) });
  return {
    code: randomPrefix && userIdSuffix ? { randomPrefix, userIdSuffix } : null,
    position: point.success ? { ...point.data, stale: staleMark === '~' } : null,
  };
}
