import type { Incident, IncidentStatus } from '@safety/core/incidents/records';
import { clampOccurredAt } from '@safety/core/incidents/reports';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import type { ImportPlan, RowOutcome } from '../../formats/import-plan';
import { getDefaultCategoryId } from '../../incidents/categories';
import { planIncident, type ImportedIncident } from '../../incidents/imported/plan-incident';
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
  tx: ReadTransaction,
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
function findSurvivor(
  incidentsById: Map<string, Incident>,
  chains: Chain[],
  isCancelled: boolean,
): Chain | undefined {
  const candidates = chains.filter(({ messages }) => isCancelled || !isChainCancelled(messages));
  return sortBy(candidates, [({ id }) => SURVIVAL_ORDER.indexOf(incidentsById.get(id)?.status)]).at(-1);
}

/** The duplicate's alerts move to the survivor, so nobody is told that a warning in force was withdrawn. */
async function moveAlerts(tx: Transaction, duplicateId: string, survivorId: string): Promise<void> {
  const alerts = await tx.find('alert', (query) =>
    query.where('refId', '=', duplicateId).where('kind', '=', 'nearby_incident'),
  );
  for (const alert of alerts) tx.update('alert', { ...alert, refId: survivorId });
}

/** Plans what messages do to their incidents. The result is the same in any order of arrival. */
export async function planHazards(tx: ReadTransaction, items: HazardItem[]): Promise<ImportPlan> {
  const allMessageIds = items.flatMap(({ message }) => listMessageIds(message));
  const store = await ChainStore.load(tx, allMessageIds);
  const chainIds = store.findChains(allMessageIds).map(({ id }) => id);
  const incidents = await tx.getMany('incident', [...chainIds, ...items.map(({ message }) => message.id)]);
  const incidentsById = new Map(incidents.map((incident) => [incident.id, incident]));
  const survivorIdsByDuplicateId = new Map<string, string>();

  function retractDuplicate(duplicateId: string, survivorId: string): void {
    const duplicate = incidentsById.get(duplicateId);
    if (duplicate?.status !== 'verified' && duplicate?.status !== 'submitted') return;
    incidentsById.set(duplicateId, { ...duplicate, ...MERGED });
    survivorIdsByDuplicateId.set(duplicateId, survivorId);
  }

  function planMessage({ message, initialStatus }: HazardItem): RowOutcome {
    const chains = store.findChains(listMessageIds(message));
    const messages = selectLatestMessages([...chains.flatMap((chain) => chain.messages), message]);
    const state = getChainState(messages);
    const survivor = findSurvivor(incidentsById, chains, state.isCancelled);
    const id = survivor?.id ?? message.id;
    const messageIds = uniq([...chains.flatMap((chain) => chain.messageIds), ...listMessageIds(message)]);
    store.putChain({ id, messageIds, messages });
    for (const chain of chains) if (chain.id !== id) retractDuplicate(chain.id, id);

    const hasIncident = incidentsById.has(id);
    // Comparing states, not incidents, keeps a manager's corrections until the source has news.
    const needsWrite = hasIncident
      ? !isEqual(state, getChainState(survivor?.messages ?? []))
      : initialStatus !== null;
    if (!state.hazard || !needsWrite) return 'unchanged';

    const decision = state.isCancelled ? CANCELLED : { status: initialStatus ?? 'submitted' };
    const { outcome, incident } = planIncident(tx, incidentsById.get(id), {
      ...toIncident(tx, id, state.hazard),
      ...decision,
    });
    if (incident) incidentsById.set(id, incident);
    return outcome;
  }

  return {
    outcomes: items.map(planMessage),
    async apply(writeTx) {
      for (const [duplicateId, survivorId] of survivorIdsByDuplicateId)
        await moveAlerts(writeTx, duplicateId, survivorId);
      for (const incident of incidentsById.values()) writeTx.upsert('incident', incident);
      await store.saveChanges(writeTx);
    },
  };
}
