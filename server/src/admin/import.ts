import {
  DATE_ORDERS,
  formatNoteRows,
  IMPORT_KINDS,
  importOptionsSchema,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@safety/core/imports/report';
import { parseInput } from '@safety/core/problem';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { pick } from 'es-toolkit';
import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { ImportFile, runWithTemporaryFile } from '../formats/files/import-file';
import { ImportRun } from '../imports/import-run';
import { StartupError } from '../startup-error';
import { requireOrganization, runWithEngine } from './run-with-engine';

const STANDARD_INPUT_NAMES = ['-', '/dev/stdin'];

interface ImportFlags extends Omit<ImportOptions, 'columns'> {
  org: string;
  dryRun: boolean;
  json: boolean;
  column?: ImportOptions['columns'];
}

function collectColumn(argument: string, columns: ImportOptions['columns']): ImportOptions['columns'] {
  const [, field, header] = /^(\w+)=(.+)?$/s.exec(argument) ?? [];
  if (!field) throw new InvalidArgumentError('Write it as FIELD=HEADER, such as date="Day of event".');
  return { ...columns, [field]: header ?? null };
}

/** A pipe is copied to a temporary file first, because importers read their file more than once. */
async function runWithFile(
  argument: string,
  work: (file: ImportFile) => Promise<ImportReport>,
): Promise<ImportReport> {
  if (STANDARD_INPUT_NAMES.includes(argument))
    return runWithTemporaryFile({ blocks: process.stdin, name: 'Standard input' }, work);
  // npm runs scripts in the project's root, and passes the user's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  const stats = await access(path, constants.R_OK).then(
    () => stat(path),
    () => null,
  );
  if (!stats || stats.isDirectory())
    throw new StartupError(`${path} does not exist, or is not a readable file.`);
  const name = basename(path);
  return stats.isFile()
    ? work(new ImportFile(path, name, stats.size))
    : runWithTemporaryFile({ blocks: createReadStream(path), name }, work);
}

function listNoteLines({ notes }: ImportReport): string[] {
  return notes.map((note) => `Note: ${note.text} ${formatNoteRows(note)}`.trim());
}

function listChangeLines({ row, fields }: ImportReport['changes'][number]): string[] {
  return fields.map(({ label, before, after }) => `Row ${row} changes ${label}: "${before}" to "${after}"`);
}

function listReportLines(report: ImportReport, dryRun: boolean): string[] {
  const { format, mapping, samples, changes, created, updated, unchanged, rejected } = report;
  const columns =
    mapping?.fields.flatMap(({ name, header }) => (header ? [`${name}="${header}"`] : [])) ?? [];
  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged, ${rejected.length} rejected.`;
  return [
    ...(format ? [`Format: ${format}`] : []),
    ...(columns.length > 0 ? [`Columns: ${columns.join(', ')}`] : []),
    ...(dryRun ? samples.map(({ row, values }) => `Row ${row}: ${Object.values(values).join(' | ')}`) : []),
    ...(dryRun ? changes.flatMap(listChangeLines) : []),
    ...listNoteLines(report),
    ...rejected.map(({ row, reason }) => `Rejected row ${row}: ${reason}`),
    dryRun ? `Dry run, nothing was saved: ${counts}` : counts,
  ];
}

/** A file's text must not send control sequences to the terminal. */
const removeControlCharacters = (line: string): string => line.replace(/\p{Cc}+/gu, ' ');

export const importCommand = new Command('import')
  .description('Import a file. Importing it again changes nothing.')
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument('<file>', 'a path, or - for standard input')
  .requiredOption('--org <name>', "the organization's name or id")
  .option('--dry-run', 'preview the result without saving', false)
  .option('--json', 'print {created, updated, unchanged, rejected}; notes go to standard error', false)
  .option('--column <field=header>', 'read a field from this column, or from none; repeatable', collectColumn)
  .option('--worksheet <name>', 'the worksheet of an xlsx file')
  .addOption(new Option('--date-order <order>', 'how to read 03/04/2025').choices(DATE_ORDERS))
  .option('--time-zone <zone>', 'the zone of times without an offset, such as Africa/Nairobi (default: UTC)')
  .option('--source-name <name>', "the source shown on incidents (default: the file's name)")
  .option(
    '--overwrite',
    'replace incidents that the file does not resemble, or places that were changed here',
  )
  .option('--assign-managers', 'make each imported manager a manager of their teams')
  .action((kind: ImportKind, fileArgument: string, { org, dryRun, json, column, ...flags }: ImportFlags) =>
    runWithEngine(async (engine) => {
      const { orgId } = await requireOrganization(engine, org);
      const options = parseInput(importOptionsSchema, { ...flags, columns: column });
      const context = { engine, orgId, userId: null, isAdmin: true, options, dryRun };
      const report = await runWithFile(fileArgument, (file) => new ImportRun(kind, file, context).execute());
      if (json) {
        for (const line of listNoteLines(report)) console.error(removeControlCharacters(line));
        console.log(JSON.stringify(pick(report, ['created', 'updated', 'unchanged', 'rejected'])));
      } else {
        console.log(listReportLines(report, dryRun).map(removeControlCharacters).join('\n'));
      }
    }),
  );
