import { stringify } from 'csv-stringify/sync';
import { escape, mapValues } from 'es-toolkit';
import { zipSync } from 'fflate';
import { startScenario } from '../support/scenario';

/** An organization with only its admin. */
export async function startImportScenario() {
  const scenario = await startScenario();
  const org = await scenario.createOrg();
  return { scenario, org, admin: org.admin };
}

export function formatImportPath(kind, { fileName = 'log.csv', dryRun = false, ...options } = {}) {
  return `/imports/${kind}?${new URLSearchParams({ fileName, dryRun, options: JSON.stringify(options) })}`;
}

/** Returns the report, or rejects with the refusal. */
export function importFile(actor, kind, content, options = undefined) {
  return actor.post(formatImportPath(kind, options), Buffer.from(content));
}

/** Oldest first. */
export async function listIncidents(actor) {
  return (await actor.get('/incidents?limit=200')).items.toReversed();
}

export const listNoteTexts = ({ notes }) => notes.map(({ text }) => text);

export const createCsv = (records) => stringify(records, { header: true });

export const createZip = (files) =>
  Buffer.from(
    zipSync(
      mapValues(files, (content) => Buffer.from(content)),
      { mtime: '2030-01-01' },
    ),
  );

/** A cell is a string, a number, null, or `{serial}` for a number formatted as a date. */
export function createWorkbookParts(rowsByWorksheet, { date1904 = false } = {}) {
  const strings = [];
  function formatCell(cell, reference) {
    if (cell === null) return '';
    if (typeof cell === 'string') return `<c r="${reference}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    return `<c r="${reference}" s="${typeof cell === 'number' ? 0 : 1}"><v>${cell.serial ?? cell}</v></c>`;
  }
  const formatRow = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, column) => formatCell(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;
  const names = Object.keys(rowsByWorksheet);
  const worksheets = names.map((name, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${rowsByWorksheet[name].map(formatRow).join('')}</sheetData></worksheet>`,
  ]);
  return {
    ...Object.fromEntries(worksheets),
    'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/><sheets>${names.map((name, index) => `<sheet name="${name}" r:id="r${index}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_name, index) => `<Relationship Id="r${index}" Target="worksheets/sheet${index}.xml"/>`).join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${escape(text)}</t></si>`).join('')}</sst>`,
    'xl/styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>',
  };
}

export const createWorkbook = (rowsByWorksheet, options = undefined) =>
  createZip(createWorkbookParts(rowsByWorksheet, options));

export const createFeature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const createGeoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

export const createKml = (...placemarks) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.map((content) => `<Placemark>${content}</Placemark>`).join('')}</Document></kml>`;
