import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { ImportOptions, ImportReport } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { union } from 'es-toolkit';
import type { ImportEntry } from '../formats/import-entry';
import type { ImportPlan, RecordDescription } from '../formats/import-plan';
import { truncateText } from '../formats/truncate-text';

const MAX_SAMPLES = 10;
const MAX_CHANGED_ROWS = 100;
const MAX_CHANGE_LENGTH = 500;
const MAX_NOTES = 200;
const MAX_ROWS_PER_NOTE = 10;

/** Descriptions round a position and only summarize an outline. */
const SLIGHT_CHANGE = { label: 'Position or outline', before: '', after: 'Moved slightly' };

export type ItemEntry = Extract<ImportEntry<unknown>, { item: unknown }>;

/** Collects what happens to a file's rows, in a report whose size is bounded. */
export class ReportBuilder {
  readonly report: ImportReport;

  constructor(options: ImportOptions) {
    this.report = {
      importId: null,
      format: null,
      sourceName: null,
      options,
      offers: [],
      mapping: null,
      created: 0,
      updated: 0,
      unchanged: 0,
      rejected: [],
      notes: [],
      samples: [],
      changes: [],
    };
  }

  countAcceptedRows(): number {
    return this.report.created + this.report.updated + this.report.unchanged;
  }

  addEntry(entry: Exclude<ImportEntry<unknown>, ItemEntry>): void {
    if ('note' in entry) this.#addNote(entry.row, entry.note);
    else if ('reason' in entry) this.report.rejected.push(entry);
    else Object.assign(this.report, entry);
    if (this.report.rejected.length > IMPORT_LIMITS.rejectedRows) {
      throw new Problem(
        'invalid',
        `More than ${IMPORT_LIMITS.rejectedRows.toLocaleString('en')} rows were rejected. The first: ${this.report.rejected[0]?.reason ?? ''}`,
      );
    }
  }

  addPlan(entries: ItemEntry[], plan: ImportPlan, describeItem: (item: unknown) => RecordDescription): void {
    const { report } = this;
    for (const [index, outcome] of plan.outcomes.entries()) {
      const { row, item, notes = [] } = entries[index] as ItemEntry;
      if (typeof outcome === 'object') {
        this.addEntry({ row, ...outcome });
        continue;
      }
      report[outcome] += 1;
      for (const note of notes) this.#addNote(row, note);
      if (report.samples.length < MAX_SAMPLES)
        report.samples.push({ row, outcome, values: describeItem(item) });
      if (outcome === 'updated' && report.changes.length < MAX_CHANGED_ROWS)
        this.#addChange(row, plan.describeUpdate(index));
    }
    for (const { index, note, offer } of plan.notes ?? []) {
      this.#addNote((entries[index] as ItemEntry).row, note);
      if (offer) report.offers = union(report.offers, [offer]);
    }
  }

  #addChange(row: number, update: ReturnType<ImportPlan['describeUpdate']>): void {
    if (!update) return;
    const { before, after } = update;
    const fields = Object.keys(after)
      .filter((label) => before[label] !== after[label])
      .map((label) => ({
        label,
        before: truncateText(before[label] ?? '', MAX_CHANGE_LENGTH),
        after: truncateText(after[label] ?? '', MAX_CHANGE_LENGTH),
      }));
    this.report.changes.push({
      row,
      name: before.Title ?? before.Name ?? '',
      fields: fields.length > 0 ? fields : [SLIGHT_CHANGE],
    });
  }

  #addNote(row: number | null, noteText: string): void {
    const { notes } = this.report;
    const isListed = notes.length < MAX_NOTES || notes.some(({ text }) => text === noteText);
    const text = isListed ? noteText : 'Further notes like those above are not listed.';
    const note = notes.find((candidate) => candidate.text === text) ?? {
      text,
      rowCount: 0,
      rows: [] as number[],
    };
    if (!notes.includes(note)) notes.push(note);
    if (row === null || note.rows.at(-1) === row) return;
    note.rowCount += 1;
    if (note.rows.length < MAX_ROWS_PER_NOTE) note.rows.push(row);
  }
}
