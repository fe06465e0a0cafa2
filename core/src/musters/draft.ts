import { isEqual, mapValues, pickBy } from 'es-toolkit';
import type { Point } from '../geography/position';
import { getTranslator, LANGUAGES, type Language } from '../i18n';
import type { Audience } from './audience';
import { requestMessages } from './messages';
import type { RequestKind, RequestTemplate, Translations } from './records';
import type { RequestWords } from './words';

/** The fields of the Send form. It keeps those that the chosen kind or audience does not use. */
export interface RequestDraft extends RequestWords {
  audienceType: 'teams' | 'area';
  teamIds: string[];
  center: Point | null;
  radiusKm: number;
  includeUnknown: boolean;
  expiresAt: string | null;
  assemblyPointIds: string[];
  drill: boolean;
}

const DEFAULT_RADIUS_KM = 25;

function getDefaultMessage(kind: RequestKind, language: Language): string {
  return kind === 'notice' ? '' : getTranslator(language)(requestMessages.defaultMessage, { kind });
}

/** `language` is the sender's. */
export function createDraft(kind: RequestKind, teamIds: string[], language: Language): RequestDraft {
  return {
    kind,
    audienceType: 'teams',
    teamIds,
    center: null,
    radiusKm: DEFAULT_RADIUS_KM,
    includeUnknown: true,
    message: getDefaultMessage(kind, language),
    translations: {},
    urgent: false,
    expiresAt: null,
    assemblyPointIds: [],
    drill: false,
  };
}

function hasDefaultMessage({ kind, message }: RequestWords, language: Language): boolean {
  return message === getDefaultMessage(kind, language);
}

/** Without the translations that were left blank. */
export function getWords({ kind, message, translations, urgent }: RequestWords): RequestWords {
  return {
    kind,
    message: message.trim(),
    translations: pickBy(
      mapValues(translations, (text) => text?.trim()),
      Boolean,
    ),
    urgent: kind === 'notice' && urgent,
  };
}

export function hasTranslations(words: RequestWords): boolean {
  return Object.keys(getWords(words).translations).length > 0;
}

/** Whether the sender has written anything. */
export function hasOwnWords(words: RequestWords, language: Language): boolean {
  return (words.message !== '' && !hasDefaultMessage(words, language)) || hasTranslations(words);
}

/** A default message follows the kind. The sender's own words stay. */
export function changeKind(
  words: RequestWords,
  kind: RequestKind,
  language: Language,
): Partial<RequestWords> {
  return hasDefaultMessage(words, language) ? { kind, message: getDefaultMessage(kind, language) } : { kind };
}

export function findTemplate(
  words: RequestWords,
  templates: readonly RequestTemplate[],
): RequestTemplate | undefined {
  return templates.find((template) => isEqual(getWords(template), getWords(words)));
}

export function canSaveAsTemplate(
  words: RequestWords,
  templates: readonly RequestTemplate[],
  language: Language,
): boolean {
  return words.message.trim() !== '' && hasOwnWords(words, language) && !findTemplate(words, templates);
}

/** Null until a team or the center of an area has been chosen. */
export function getAudience(draft: RequestDraft): Audience | null {
  const { teamIds, center, radiusKm, includeUnknown } = draft;
  if (draft.audienceType === 'area')
    return center && { area: { lat: center.lat, lng: center.lng, radiusKm }, includeUnknown };
  return teamIds.length > 0 ? { teamIds, includeUnknown } : null;
}

function listDefaultTranslations(kind: RequestKind): Translations {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getDefaultMessage(kind, language)]));
}

type RequestBody = RequestWords & Partial<Audience & Pick<RequestDraft, 'assemblyPointIds' | 'drill'>>;

/** A default message goes to each person in their own language. */
export function toRequestBody(draft: RequestDraft, language: Language): RequestBody & { expiresAt?: string } {
  const { kind, expiresAt, assemblyPointIds, drill } = draft;
  const words = getWords(draft);
  if (kind === 'notice') return { ...getAudience(draft), ...words, ...(expiresAt && { expiresAt }) };
  const defaultTranslations = hasDefaultMessage(draft, language) ? listDefaultTranslations(kind) : {};
  return {
    ...getAudience(draft),
    ...words,
    translations: { ...defaultTranslations, ...words.translations },
    assemblyPointIds: kind === 'muster' ? assemblyPointIds : [],
    drill,
  };
}
