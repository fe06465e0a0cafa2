import type { Store, StoreOperation } from '../ports';

interface StoredDraft {
  values: object;
  refusal: string | null;
}

/** Store version 4: a draft has an impact and typed coordinates, and its refusal can be translated. */
export async function migrateReportDrafts(store: Store): Promise<StoreOperation[]> {
  const [collection, key] = ['local', 'incidents.drafts'];
  const localValues = (await store.readCollection(collection)) as { key: string; value: unknown }[];
  const stored = localValues.find((localValue) => localValue.key === key);
  if (!stored) return [];
  const drafts = (stored.value as StoredDraft[]).map(({ values, refusal, ...draft }) => ({
    ...draft,
    values: { impact: null, injuredCount: 0, coordinatesText: null, ...values },
    refusal: refusal && { code: 'invalid', detail: refusal },
  }));
  return [{ collection, key, value: { ...stored, value: drafts } }];
}
