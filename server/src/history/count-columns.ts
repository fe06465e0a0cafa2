import { INVOLVED_PARTIES } from '@safety/core/incidents/records';

/** Each count column of `incident_counts`, and what one row of `incidents` adds to it. */
const COUNT_COLUMNS = [
  { name: 'incident_count', increment: '1' },
  ...INVOLVED_PARTIES.map((party) => ({
    name: `${party}_count`,
    increment: `('${party}' = ANY(parties))::int`,
  })),
];

export function formatCountColumns(formatColumn: (column: (typeof COUNT_COLUMNS)[number]) => string): string {
  return COUNT_COLUMNS.map(formatColumn).join(', ');
}
