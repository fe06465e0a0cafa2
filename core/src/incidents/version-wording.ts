import { formatCoordinates, joinParts } from '../formatting';
import { getCountryName } from '../geography/countries';
import type { Point } from '../geography/position';
import { getTranslator, type Language, type Message } from '../i18n';
import { translateCategory } from './categories';
import { fieldLabels, impactLabels, partyLabels, severityNames, versionMessages } from './messages';
import type { Category, IncidentVersion } from './records';

interface WordingContext {
  language: Language;
  categories: readonly Category[];
  formatDateTime: (timestamp: string) => string;
}

export interface VersionWording {
  title: string;
  facts: { label: string; value: string }[];
  /** Why there are no `facts`. */
  note?: string;
}

/** Isolated, so that it runs left to right in an Arabic layout too. */
const formatPosition = (point: Point): string => `\u2066${formatCoordinates(point)}\u2069`;

function listFacts(
  { author, fields }: IncidentVersion,
  { language, categories, formatDateTime }: WordingContext,
): VersionWording['facts'] {
  const t = getTranslator(language);
  const { title, notes, severity, parties, impact, injuredCount, occurredAt, lat, lng, countryCode } = fields;
  const category = categories.find(({ id }) => id === fields.categoryId);
  const values: [Message, string | undefined][] = [
    [fieldLabels.title, title],
    [fieldLabels.notes, notes],
    [fieldLabels.category, category && translateCategory(category, language).name],
    [fieldLabels.severity, severity && `${severity} ${t(severityNames[severity])}`],
    [fieldLabels.parties, parties?.map((party) => t(partyLabels[party])).join(', ')],
    [fieldLabels.impact, impact === null ? '' : impact && t(impactLabels[impact])],
    [fieldLabels.injuredCount, injuredCount === 0 ? '' : injuredCount?.toString()],
    [fieldLabels.occurredAt, occurredAt && formatDateTime(occurredAt)],
    [fieldLabels.location, lat === undefined || lng === undefined ? undefined : formatPosition({ lat, lng })],
    [fieldLabels.country, countryCode === undefined ? undefined : getCountryName(countryCode, language)],
  ];
  // An empty value is news only in a correction, which has cleared it.
  return values.flatMap(([label, value]) =>
    value === undefined || (value === '' && !author)
      ? []
      : [{ label: t(label), value: value || t(versionMessages.cleared) }],
  );
}

export function formatVersion(version: IncidentVersion, context: WordingContext): VersionWording {
  const { at, author, redaction } = version;
  const t = getTranslator(context.language);
  const formatSigned = (text: string, timestamp: string): string =>
    joinParts([text, context.formatDateTime(timestamp)]);
  const title = formatSigned(author ? t(versionMessages.corrected, author) : t(versionMessages.original), at);
  const facts = listFacts(version, context);
  if (facts.length > 0) return { title, facts };
  if (!redaction) return { title, facts, note: t(versionMessages.notKept) };
  const redactor = redaction.author
    ? t(versionMessages.redacted, redaction.author)
    : t(versionMessages.redactedByReporter);
  return { title, facts, note: formatSigned(redactor, redaction.at) };
}
