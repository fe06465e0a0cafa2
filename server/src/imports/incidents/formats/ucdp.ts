import type { InvolvedParty } from '@safety/core/incidents/records';
import { compact, uniq } from 'es-toolkit';
import { createField } from '../../../formats/sheets/columns';
import { parseCount, parseDecimal } from '../../../formats/values/numbers';
import { classifyParty, getSeverityForDeaths } from '../classification';
import { appendPlace, composeNotes, defineIncidentFormat } from '../incident-format';

const ONE_SIDED_VIOLENCE = 3;
/** The candidate data set's placeholder for an actor that has not been identified yet. */
const UNIDENTIFIED_ACTOR = /^(?:XXX\d*)?$/;

const POSITION_PRECISIONS = new Map([
  ['2', 'within about 25 km'],
  ['3', 'the centre of the district'],
  ['4', 'the centre of the province'],
  ['5', 'a point in a wider area'],
  ['6', 'the centre of the country'],
  ['7', 'international waters or airspace'],
]);

function classifySide(side: string): InvolvedParty {
  if (UNIDENTIFIED_ACTOR.test(side)) return 'unknown';
  if (side === 'Civilians') return 'civilians';
  if (side.startsWith('Government of')) return 'security_forces';
  return classifyParty(side) === 'criminal_group' ? 'criminal_group' : 'armed_group';
}

const formatSide = (side: string): string => (UNIDENTIFIED_ACTOR.test(side) ? 'Unidentified group' : side);

export const ucdpFormat = defineIncidentFormat({
  name: 'UCDP events',
  sourceName: 'Uppsala Conflict Data Program (UCDP)',
  signature: ['type_of_violence', 'side_a', 'side_b', 'date_start'],
  fields: {
    violenceType: createField('Type of violence'),
    sideA: createField('Side A'),
    sideB: createField('Side B'),
    deaths: createField('Deaths', 'best', 'best_est'),
    civilianDeaths: createField('Civilian deaths', 'deaths_civilians'),
    place: createField('Place', 'where_coordinates'),
    province: createField('Province', 'adm_1'),
    precision: createField('Position precision', 'where_prec'),
    endDate: createField('End date', 'date_end'),
    headline: createField('Source headline'),
  },
  readDetails(values, { categories }) {
    const isOneSided = parseDecimal(values.violenceType) === ONE_SIDED_VIOLENCE;
    const deathCount = parseCount(values.deaths, 'deaths');
    const sides = [values.sideA, values.sideB];
    const title = appendPlace(
      isOneSided ? 'Attack on civilians' : 'Armed clash',
      values.place,
      values.province,
    );
    return {
      title: deathCount > 0 ? `${title}: ${deathCount} killed` : title,
      category: categories.getDefault(isOneSided ? 'attackOnCivilians' : 'armedClash'),
      severity: getSeverityForDeaths(deathCount),
      parties: uniq(sides.map(classifySide)),
      notes: composeNotes(values.headline, {
        Parties: sides.map(formatSide).join('; '),
        'Deaths (best estimate)': values.deaths,
        'Civilian deaths': values.civilianDeaths,
        Place: uniq(compact([values.place, values.province])).join(', '),
        'Position shown': POSITION_PRECISIONS.get(values.precision) ?? '',
        'Latest possible date':
          values.endDate === values.date ? '' : values.endDate.replace(/[ T]00:00.*/, ''),
      }),
    };
  },
});
