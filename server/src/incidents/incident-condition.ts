import type { IncidentQuery } from '@safety/core/incidents/endpoints';
import { AT_SEA } from '@safety/core/incidents/filters';
import type { SearchTerm } from '@safety/core/incidents/search-terms';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** An `IncidentQuery` whose `text` has been resolved by `buildSearchTerms`. */
export type ResolvedQuery = Omit<IncidentQuery, 'text'> & { terms?: SearchTerm[] };

const SEARCHED_TEXT = sql`concat_ws(' ', incidents.title, incidents.notes, incidents.locality ->> 'town')`;

/** A single value uses `=`, because an index yields sorted rows after an equality but not after `= ANY`. */
function matchAny(column: string, values: unknown[] = []): RawBuilder<unknown> | null {
  if (values.length === 0) return null;
  const reference = sql.ref(`incidents.${column}`);
  return values.length === 1 ? sql`${reference} = ${values[0]}` : sql`${reference} = ANY(${values})`;
}

function matchCountries(countries: string[] = []): RawBuilder<unknown> | null {
  const matchesCode = matchAny('countryCode', countries);
  return countries.includes(AT_SEA) ? sql`(${matchesCode} OR incidents.country_code IS NULL)` : matchesCode;
}

function matchTerm({ pattern, countryCodes, categoryIds, parties }: SearchTerm): RawBuilder<unknown> {
  const alternatives = compact([
    matchCountries(countryCodes.map((code) => code ?? AT_SEA)),
    matchAny('categoryId', categoryIds),
    parties.length > 0 && sql`incidents.parties && ${parties}`,
    sql`${SEARCHED_TEXT} ~* ${pattern}`,
  ]);
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** The WHERE condition for the rows of `incidents` that match `query`. */
export function buildIncidentCondition(query: ResolvedQuery): RawBuilder<SqlBool> {
  const conditions = compact([
    sql`true`,
    matchCountries(query.country),
    query.since && sql`incidents.occurred_at >= ${query.since}`,
    query.until && sql`incidents.occurred_at < ${query.until}`,
    matchAny('status', query.status),
    matchAny('severity', query.severity),
    matchAny('categoryId', query.category),
    query.party && query.party.length > 0 && sql`incidents.parties && ${query.party}`,
    ...(query.terms ?? []).map(matchTerm),
  ]);
  return sql<SqlBool>`(${sql.join(conditions, sql` AND `)})`;
}
