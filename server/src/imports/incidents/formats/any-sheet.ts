import { httpUrlSchema } from '@safety/core/fields';
import type { Category, Severity } from '@safety/core/incidents/records';
import { MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from '@safety/core/incidents/reports';
import { compact, uniq } from 'es-toolkit';
import { quoteValue } from '../../../formats/row-error';
import { createField } from '../../../formats/sheets/columns';
import type { RowValues } from '../../../formats/sheets/field-mapping';
import { truncateText } from '../../../formats/truncate-text';
import { parseCount, parseDecimal } from '../../../formats/values/numbers';
import { cleanName, isWords, normalizeName, omitPlaceholder } from '../../../formats/values/text';
import { isYes } from '../../../formats/values/yes-no';
import { classifyCategory, classifyParty, getSeverityForDeaths, parseSeverity } from '../classification';
import { appendPlace, composeNotes, defineIncidentFormat, type RowContext } from '../incident-format';

const DEFAULT_SEVERITY: Severity = 3;
const MAX_CLASSIFIED_PARTIES = 20;

/** Every member reads a verified incident, so "Victim name" and "Medical notes" must not match. */
const QUALIFIERS = '(?:(?:the|of|event|incident|accident|case|report|short|brief|full|final|main) ?)*';
const createHeaderPattern = (noun: string): RegExp => new RegExp(`^${QUALIFIERS}(?:${noun}) ?${QUALIFIERS}$`);

const STATUS_FIELDS = ['status', 'approved', 'verified'] as const;
const VERIFIED_STATUS =
  /^(?:(?:verifi|approv|confirm|publish|validat)ed|(?:verifie|approuve|confirme|publie|valide)e?|(?:verific|aprob|confirm|public|valid)ad[ao]|موكد|معتمد|موثق|تمالتحقق)$/;

const FIELDS = {
  title: {
    ...createField(
      'Title',
      'incident title',
      'headline',
      'subject',
      'summary',
      'incident',
      'event',
      'name',
      'titre',
      'título',
      'العنوان',
      createHeaderPattern('title|headline'),
      /^(?:event|incident) name$/,
    ),
    acceptsValue: isWords,
    tags: ['#event+name', '#event+title', '#description+title'],
  },
  category: {
    ...createField(
      'Category',
      'incident category',
      'incident type',
      'type of incident',
      'event type',
      'type',
      'catégorie',
      'type d’incident',
      'categoría',
      'tipo',
      'النوع',
    ),
    tags: ['#event+type', '#cause+type'],
  },
  severity: {
    ...createField(
      'Severity',
      'severity level',
      'risk level',
      'gravité',
      'sévérité',
      'gravedad',
      'severidad',
      'الخطورة',
    ),
    tags: ['#severity'],
  },
  notes: {
    ...createField(
      'Description',
      'event description',
      'incident description',
      'details',
      'narrative',
      'what happened',
      'notes',
      'note',
      'comments',
      'remarks',
      'descripción',
      'notas',
      'الوصف',
      createHeaderPattern('narrative'),
      createHeaderPattern('description|details|summary'),
    ),
    acceptsValue: isWords,
    tags: ['#description-title'],
  },
  parties: {
    ...createField(
      'Parties',
      'involved parties',
      'parties involved',
      'actor type',
      'actor',
      'actors',
      'actor1',
      'perpetrator',
      'reported perpetrator',
      'acteurs',
      'actores',
    ),
    tags: ['#group+type', '#group+name', '#actor'],
  },
  deaths: {
    ...createField(
      'Deaths',
      'fatalities',
      'killed',
      'total killed',
      'morts',
      'muertos',
      /^(?:(?:number|num|no|total|of) )*(?:dead|deaths|killed|fatalities)$/,
    ),
    acceptsValue: (text: string) => parseDecimal(text) !== null,
    tags: ['#affected+killed+total', '#affected+killed'],
  },
  place: {
    ...createField('Place', 'location', 'town', 'city', 'village', 'admin 1', 'lieu', 'lugar'),
    tags: ['#loc+name', '#loc-type'],
  },
  origin: { ...createField('Source', 'fuente'), tags: ['#meta+source'] },
  url: { ...createField('Link', 'url', 'source url', 'source link'), tags: ['#meta+url'] },
  status: {
    ...createField('Status', 'incident status', 'report status', 'review status', 'statut', 'الحالة'),
    tags: ['#status'],
  },
  approved: createField('Approved', 'is approved', 'approval', 'approval status', 'approuvé', 'aprobado'),
  verified: createField(
    'Verified',
    'is verified',
    'verification',
    'verification status',
    'confirmed',
    'vérifié',
    'verificado',
    /^validation status$/,
  ),
};
type Values = RowValues<keyof typeof FIELDS>;

function inferCategory(text: string, { categories, notes }: RowContext): Category {
  const category = categories.getDefault(classifyCategory(text) ?? 'other');
  const subject = text ? `The category ${quoteValue(text)}` : 'A missing category';
  notes.push(`${subject} becomes ${quoteValue(category.name)}.`);
  return category;
}

function readSeverity({ severity, deaths }: Values, notes: string[]): Severity {
  if (omitPlaceholder(severity)) return parseSeverity(severity);
  if (omitPlaceholder(deaths)) {
    notes.push(
      'A missing severity follows from the deaths: 2 for none, 3 for up to 4, 4 for up to 24, and 5 for more.',
    );
    return getSeverityForDeaths(parseCount(deaths, 'deaths'));
  }
  notes.push(`A missing severity becomes ${DEFAULT_SEVERITY}.`);
  return DEFAULT_SEVERITY;
}

function readStatus(values: Values, { mapping, notes }: RowContext): 'verified' | 'submitted' {
  const isAffirmed = (text: string): boolean => isYes(text) || VERIFIED_STATUS.test(normalizeName(text));
  const name = STATUS_FIELDS.find((field) => mapping.hasField(field) && !isAffirmed(values[field]));
  if (!name) return 'verified';
  notes.push(`A new incident goes to review, because "${FIELDS[name].label}" says neither yes nor verified.`);
  return 'submitted';
}

function readTitle(values: Values, notes: string[]): string {
  const title = cleanName(omitPlaceholder(values.title));
  if (title) return title;
  notes.push(
    'A missing title is made from the start of the description, or else from the category and the place.',
  );
  const [firstLine = ''] = omitPlaceholder(values.notes).split('\n');
  return cleanName(
    truncateText(firstLine, MAX_TITLE_LENGTH) ||
      appendPlace(omitPlaceholder(values.category) || 'Incident', values.place),
  );
}

export const anySheetFormat = defineIncidentFormat({
  name: 'Incident sheet',
  sourceName: null,
  signature: [],
  fields: FIELDS,
  identifyingFields: ['title', 'category', 'notes'],
  readDetails(values, context) {
    const title = readTitle(values, context.notes);
    const namedCategory = context.categories.findByName(values.category);
    const partyNames = compact(
      values.parties.split(/[,;|]| and /, MAX_CLASSIFIED_PARTIES).map((name) => name.trim()),
    );
    const url = values.url ? httpUrlSchema.safeParse(values.url).data : undefined;
    return {
      title: title.length < MIN_TITLE_LENGTH ? `Incident ${title}` : title,
      category: namedCategory ?? inferCategory(values.category, context),
      severity: readSeverity(values, context.notes),
      parties: uniq(
        partyNames.map((name) => classifyParty(name) ?? (omitPlaceholder(name) ? 'other' : 'unknown')),
      ),
      url,
      status: readStatus(values, context),
      notes: composeNotes(values.notes, {
        Category: namedCategory ? '' : values.category,
        Parties: values.parties,
        Deaths: values.deaths,
        Place: values.place,
        Source: values.origin,
        Link: url ? '' : values.url,
      }).normalize(),
    };
  },
});
