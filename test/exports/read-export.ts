import { parse } from 'csv-parse/sync';

export async function readCsvExport(actor, kind, query = '') {
  return parse(await actor.get(`/exports/${kind}.csv?${query}`), { bom: true, columns: true });
}
