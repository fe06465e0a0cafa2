import type { IncidentStatus } from '@safety/core/incidents/records';
import { clampOccurredAt } from '@safety/core/incidents/reports';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { Transaction } from '../../engine/writes/transaction';
import type { WriteOutcome } from '../../imports/importer';
import { upsertIncidents, type ImportedIncident } from '../../imports/incidents/upsert-incidents';
import { getDefaultCategoryId } from '../../incidents/categories';
import type { Hazard, HazardMessage } from '../hazard';
import { getChainState, isChainCancelled, selectLatestMessages, type Chain } from './chain';
import { ChainStore } from './chain-store';

const CANCELLED = { status: 'retracted', reason: 'Cancelled by its source.' } as const;
const MERGED = { status: 'retracted', reason: 'Merged into another incident for the same warning.' } as const;
/** When chains merge, the incident with the last of these statuses survives. */
const SURVIVAL_ORDER: (IncidentStatus | undefined)[] = [
  undefined,
  'retracted',
  'rejected',
  'submitted',
  'verified',
];

export interface HazardItem {
  message: HazardMessage;
  /** The status of a new incident. If null, the message can only change an existing one. */
  initialStatus: 'verified' | 'submitted' | null;
}

const listMessageIds = ({ id, referencedIds }: HazardMessage): string[] => [id, ...referencedIds];

function toIncident(
  tx: Transaction,
  id: string,
  { category, occurredAt, ...hazard }: Hazard,
): Omit<ImportedIncident, 'status'> {
  return {
    ...hazard,
    id,
    categoryId: getDefaultCategoryId(tx.orgId, category),
    occurredAt: clampOccurredAt(occurredAt, tx.timestamp),
    parties: [],
  };
}

/** A retraction is final, so a warning that resumes after its cancellation needs a new incident. */
function findSurvivor(tx: Transaction, chains: Chain[], isCancelled: boolean): Chain | undefined {
  const candidates = chains.filter(({ messages }) => isCancelled || !isChainCancelled(messages));
  return sortBy(candidates, [({ id }) => SURVIVAL_ORDER.indexOf(tx.records.get('incident', id)?.status)]).at(
    -1,
  );
}

/** The duplicate's alerts move to the survivor, so nobody is told that a warning in force was withdrawn. */
async function retractDuplicate(tx: Transaction, duplicateId: string, survivorId: string): Promise<void> {
  const duplicate = await tx.get('incident', duplicateId);
  if (duplicate?.status !== 'verified' && duplicate?.status !== 'submitted') return;
  const alerts = await tx.find('alert', (query) =>
    query.where('refId', '=', duplicateId).where('kind', '=', 'nearby_incident'),
  );
  for (const alert of alerts) tx.save('alert', { ...alert, refId: survivorId });
  tx.save('incident', { ...duplicate, ...MERGED });
}

/** Applies messages to their incidents. The result is the same in any order of arrival. */
export async function writeHazards(
  tx: Transaction,
  items: HazardItem[],
  { dryRun }: { dryRun: boolean },
): Promise<WriteOutcome[]> {
  const allMessageIds = items.flatMap(({ message }) => listMessageIds(message));
  const store = await ChainStore.load(tx, allMessageIds);
  const chainIds = store.findChains(allMessageIds).map(({ id }) => id);
  const incidents = await tx.getMany('incident', [...chainIds, ...items.map(({ message }) => message.id)]);
  // Tracked apart from `tx`, which does not see what a dry run creates.
  const incidentIds = new Set(incidents.map(({ id }) => id));

  async function applyMessage({ message, initialStatus }: HazardItem): Promise<WriteOutcome> {
    const chains = store.findChains(listMessageIds(message));
    const messages = selectLatestMessages([...chains.flatMap((chain) => chain.messages), message]);
    const state = getChainState(messages);
    const survivor = findSurvivor(tx, chains, state.isCancelled);
    const id = survivor?.id ?? message.id;
    const messageIds = uniq([...chains.flatMap((chain) => chain.messageIds), ...listMessageIds(message)]);
    store.putChain({ id, messageIds, messages });
    for (const chain of chains) if (chain.id !== id && !dryRun) await retractDuplicate(tx, chain.id, id);

    const hasIncident = incidentIds.has(id);
    // Comparing states, not incidents, keeps a manager's corrections until the source has news.
    const needsWrite = hasIncident
      ? !isEqual(state, getChainState(survivor?.messages ?? []))
      : initialStatus !== null;
    if (!state.hazard || !needsWrite) return 'unchanged';

    const decision = state.isCancelled ? CANCELLED : { status: initialStatus ?? 'submitted' };
    const [outcome = 'unchanged'] = await upsertIncidents(
      tx,
      [{ ...toIncident(tx, id, state.hazard), ...decision }],
      { dryRun },
    );
    incidentIds.add(id);
    return hasIncident && outcome === 'created' ? 'updated' : outcome;
  }

  const outcomes: WriteOutcome[] = [];
  for (const item of items) outcomes.push(await applyMessage(item));
  if (!dryRun) await store.saveChanges(tx);
  return outcomes;
}
