import type { Category, Incident } from '@safety/core/incidents/records';
import { differenceBy, uniq, uniqBy } from 'es-toolkit';
import type { ReadTransaction } from '../../engine/writes/transaction';
import type { ImportPlan, RecordDescription } from '../../formats/import-plan';
import { readTableEntries } from '../../formats/sheets/find-table';
import { describeIncident, summarizeIncident } from '../../incidents/imported/describe-incident';
import { planIncident } from '../../incidents/imported/plan-incident';
import type { Importer } from '../importer';
import { anySheetFormat } from './formats/any-sheet';
import { getFields } from './incident-format';
import type { IncidentItem } from './read-incident';
import { readIncidentSheet } from './read-sheet';

/** A stored incident takes its row's present identity. That alone does not count as an update. */
function getStoredIncident(tx: ReadTransaction, { incident }: IncidentItem): Incident | undefined {
  const stored = tx.getLoaded('incident', incident.id);
  const { externalId } = incident.source;
  if (!stored?.source || stored.source.externalId === externalId) return stored;
  return { ...stored, source: { ...stored.source, externalId } };
}

async function planIncidents(tx: ReadTransaction, items: IncidentItem[]): Promise<ImportPlan> {
  const ids = items.map(({ incident }) => incident.id);
  const [storedCategories] = await Promise.all([tx.find('category'), tx.getMany('incident', ids)]);
  const usedCategories = uniqBy(uniq(items.map(({ category }) => category)), ({ id }) => id);
  const newCategories = differenceBy(usedCategories, storedCategories, ({ id }: Category) => id);
  const plans = items.map((item) => {
    const stored = getStoredIncident(tx, item);
    const { outcome, incident } = planIncident(tx, stored, item.incident, item.location);
    return { stored, outcome, incident };
  });

  function describeRecord(incident: Incident): RecordDescription {
    const category = [...storedCategories, ...newCategories].find(({ id }) => id === incident.categoryId);
    return describeIncident(incident, category?.name ?? '');
  }

  return {
    outcomes: plans.map(({ outcome }) => outcome),
    createdIds: ids.filter((_id, index) => plans[index]?.outcome === 'created'),
    describeUpdate(index) {
      const { stored, incident } = plans[index] ?? {};
      return stored && incident && { before: describeRecord(stored), after: describeRecord(incident) };
    },
    apply(writeTx) {
      for (const category of newCategories) writeTx.insert('category', category);
      for (const { incident } of plans) if (incident) writeTx.upsert('incident', incident);
    },
  };
}

export const incidentImporter: Importer<IncidentItem> = {
  optionNames: ['columns', 'worksheet', 'dateOrder', 'timeZone', 'sourceName', 'overwrite'],
  readEntries: (file, context) =>
    readTableEntries(file, Object.values(getFields(anySheetFormat)), context.options, (table) =>
      readIncidentSheet(table, file.name, context),
    ),
  planItems: planIncidents,
  describeItem: ({ incident, category }) => summarizeIncident(incident, category.name),
};
