import { isCurrent } from '@safety/core/incidents/alerting';
import type { Incident, IncidentStatus } from '@safety/core/incidents/records';
import { clampOccurredAt } from '@safety/core/incidents/reports';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { compact, difference, isEqual, sortBy, uniq } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import type { ImportPlan, RowOutcome } from '../../formats/import-plan';
import { findAlerts } from '../../incidents/alerts';
import { getDefaultCategoryId } from '../../incidents/categories';
import { describeIncident } from '../../incidents/imported/describe-incident';
import {
  getImportedIncidentId,
  planIncident,
  type ImportedIncident,
} from '../../incidents/imported/plan-incident';
import type { Hazard, HazardMessage } from '../hazard';
import { getChainState, isChainCancelled, isChainCleared, mergeMessages, type Chain } from './chain';
import { ChainStore } from './chain-store';
import { dropOutdatedSeverityCorrection, isEscalation } from './escalation';
import { areReissues } from './reissues';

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

interface MessagePlan {
  outcome: RowOutcome;
  stored?: Incident;
  incident?: Incident;
}

function isLive(incident: Incident | undefined): incident is Incident & { status: 'verified' | 'submitted' } {
  return incident?.status === 'verified' || incident?.status === 'submitted';
}

const listMessageIds = ({ id, referencedIds }: HazardMessage): string[] => [id, ...referencedIds];

function toIncident(
  tx: ReadTransaction,
  id: string,
  { category, occurredAt, inForceUntil, ...hazard }: Hazard,
  isCleared: boolean,
): Omit<ImportedIncident, 'status'> {
  return {
    ...hazard,
    id,
    categoryId: getDefaultCategoryId(tx.orgId, category),
    occurredAt: clampOccurredAt(occurredAt, tx.timestamp),
    // An all-clear takes effect on arrival, even if its sender's clock is ahead.
    inForceUntil: isCleared && inForceUntil && inForceUntil > tx.timestamp ? tx.timestamp : inForceUntil,
    parties: [],
  };
}

/** A retraction or rejection is final, so a warning that resumes or escalates after it needs a new incident. */
function needsNewIncident(chain: Chain, incident: Incident | undefined, messages: HazardMessage[]): boolean {
  if (isChainCancelled(messages)) return false;
  const isDismissed = incident?.status === 'retracted' || incident?.status === 'rejected';
  return isChainCancelled(chain.messages) || (isDismissed && isEscalation(chain.messages, messages));
}

function findSurvivor(
  incidentsById: Map<string, Incident>,
  chains: Chain[],
  messages: HazardMessage[],
): Chain | undefined {
  const candidates = chains.filter(
    (chain) => !needsNewIncident(chain, incidentsById.get(chain.id), messages),
  );
  return sortBy(candidates, [({ id }) => SURVIVAL_ORDER.indexOf(incidentsById.get(id)?.status)]).at(-1);
}

/** The duplicate's alerts move to the survivor, so nobody is told that a warning in force was withdrawn. */
async function moveAlerts(tx: Transaction, duplicateId: string, survivorId: string): Promise<void> {
  const alerts = await findAlerts(tx, 'nearby_incident', [{ id: duplicateId }]);
  for (const alert of alerts) tx.update('alert', { ...alert, refId: survivorId });
}

function findChains(store: ChainStore, message: HazardMessage): Chain[] {
  const chains = store.findChains(listMessageIds(message));
  if (chains.length > 0 || message.referencedIds.length > 0 || !message.seriesId) return chains;
  return compact([
    store.listChains().find(({ messages }) => messages.some((other) => areReissues(other, message))),
  ]);
}

/** Plans what messages do to their incidents, one message after the other. */
class HazardPlanner {
  readonly survivorIdsByDuplicateId = new Map<string, string>();
  /** The chains whose warning is back in force as a new incident. */
  readonly resumedChains: Chain[] = [];

  constructor(
    private readonly tx: ReadTransaction,
    private readonly store: ChainStore,
    readonly incidentsById: Map<string, Incident>,
  ) {}

  planMessage({ message, initialStatus }: HazardItem): MessagePlan {
    const { store, incidentsById } = this;
    const chains = findChains(store, message);
    const messages = mergeMessages([...chains.flatMap((chain) => chain.messages), message]);
    const survivor = findSurvivor(incidentsById, chains, messages);
    const isIdRetracted = chains.length > 0 && incidentsById.has(message.id);
    const newId = isIdRetracted
      ? getImportedIncidentId({ name: message.id, externalId: message.sentAt })
      : message.id;
    const id = survivor?.id ?? newId;
    const messageIds = uniq([...chains.flatMap((chain) => chain.messageIds), ...listMessageIds(message)]);
    const mergedChain = { id, messageIds, messages };
    store.putChain(mergedChain);
    for (const chain of chains) if (chain.id !== id) this.#retractDuplicate(chain.id, id);

    const stored = incidentsById.get(id);
    const plan = this.#planChain(mergedChain, survivor?.messages ?? [], initialStatus);
    if (plan.incident) incidentsById.set(id, plan.incident);
    if (!survivor && plan.incident?.status === 'verified' && isCurrent(plan.incident, this.tx.now))
      this.resumedChains.push(...chains);
    return { stored, ...plan };
  }

  #planChain(
    { id, messages }: Chain,
    previousMessages: HazardMessage[],
    initialStatus: HazardItem['initialStatus'],
  ): MessagePlan {
    const stored = this.incidentsById.get(id);
    const state = getChainState(messages);
    const { hazard, isCancelled } = state;
    if (isCancelled && isLive(stored)) return { outcome: 'updated', incident: { ...stored, ...CANCELLED } };
    if (!hazard) return { outcome: 'unchanged' };

    const isCleared = isChainCleared(messages);
    // Comparing states, not incidents, keeps a manager's corrections until the source has news.
    const needsWrite = stored
      ? !isEqual(state, getChainState(previousMessages))
      : initialStatus !== null && !(isCleared && isUnplaced(hazard));
    if (!needsWrite) return { outcome: 'unchanged' };
    const status = isUnplaced(hazard) ? 'submitted' : (initialStatus ?? 'submitted');
    const existing = stored && dropOutdatedSeverityCorrection(stored, previousMessages, messages);
    return planIncident(this.tx, existing, {
      ...toIncident(this.tx, id, hazard, isCleared),
      ...(isCancelled ? CANCELLED : { status }),
    });
  }

  #retractDuplicate(duplicateId: string, survivorId: string): void {
    const duplicate = this.incidentsById.get(duplicateId);
    if (!isLive(duplicate)) return;
    this.incidentsById.set(duplicateId, { ...duplicate, ...MERGED });
    this.survivorIdsByDuplicateId.set(duplicateId, survivorId);
  }
}

/** The result is the same in any order of arrival. */
export async function planHazards(tx: ReadTransaction, items: HazardItem[]): Promise<ImportPlan> {
  const messages = items.map(({ message }) => message);
  const seriesIds = compact(messages.map(({ seriesId }) => seriesId));
  const store = await ChainStore.load(tx, messages.flatMap(listMessageIds), seriesIds);
  const incidents = await tx.getMany(
    'incident',
    [...store.listChains(), ...messages].map(({ id }) => id),
  );
  const planner = new HazardPlanner(tx, store, new Map(incidents.map((incident) => [incident.id, incident])));
  const plans = items.map((item) => planner.planMessage(item));
  const createdIds = difference(
    [...planner.incidentsById.keys()],
    incidents.map(({ id }) => id),
  );

  return {
    outcomes: plans.map(({ outcome }) => outcome),
    createdIds,
    describeUpdate(index) {
      const { stored, incident } = plans[index] ?? {};
      return stored && incident && { before: describeIncident(stored), after: describeIncident(incident) };
    },
    async apply(writeTx) {
      await writeTx.getMany('incident', createdIds);
      for (const [duplicateId, survivorId] of planner.survivorIdsByDuplicateId)
        await moveAlerts(writeTx, duplicateId, survivorId);
      for (const alert of await findAlerts(writeTx, 'incident_retracted', planner.resumedChains))
        writeTx.remove('alert', alert);
      for (const incident of planner.incidentsById.values()) writeTx.upsert('incident', incident);
      await store.saveChanges(writeTx);
    },
  };
}
