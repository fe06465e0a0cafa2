import { BUILT_IN_CATEGORIES } from '@safety/core/incidents/built-in-categories';
import { incidentCommands } from '@safety/core/incidents/commands';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { Problem } from '@safety/core/problem';
import { mapValues } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

export const DEFAULT_CATEGORIES = mapValues(BUILT_IN_CATEGORIES, ({ name, definition }) => ({
  name: name.en,
  definition: definition.en,
}));
export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORIES;

/** Derived from the organization's id, so importers still find a default category after an admin renames it. */
export function getDefaultCategoryId(orgId: string, key: DefaultCategoryKey): string {
  return createUuidV5(`category:${key}`, orgId);
}

export const createDefaultCategories = observeRecords('org', (tx, changes) => {
  if (changes.some(({ previous }) => previous)) return;
  for (const [key, category] of Object.entries(DEFAULT_CATEGORIES)) {
    const id = getDefaultCategoryId(tx.orgId, key as DefaultCategoryKey);
    tx.insert('category', { id, orgId: tx.orgId, ...category, active: true });
  }
});

export const saveCategory = handleCommand(incidentCommands.saveCategory, {
  async run(tx, { params, body }) {
    const current = await tx.get('category', params.id);
    const translations = body.translations ?? current?.translations ?? null;
    tx.upsert('category', { id: params.id, orgId: tx.orgId, ...body, translations });
  },
});

/** An inactive category passes: it may have been retired while a report was queued. */
export async function assertCategoryExists(tx: Transaction, categoryId: string): Promise<void> {
  if (!(await tx.get('category', categoryId))) throw new Problem('invalid', incidentRefusals.unknownCategory);
}
