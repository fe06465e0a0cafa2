import { hasEnded } from '@safety/core/incidents/alerting';
import type { Transaction } from '../../engine/writes/transaction';
import { getChainState, isChainCleared } from '../chains/chain';
import { ChainStore } from '../chains/chain-store';
import { findListedChainIds } from './listed-chains';
import type { Listings } from '../tables';

/** Ends the warnings of `messageIds` that no feed lists any more, and restores those that are listed again. */
export async function applyListings(
  tx: Transaction,
  feedId: string,
  listings: Listings,
  messageIds: string[],
): Promise<void> {
  const chains = (await ChainStore.load(tx, messageIds)).findChains(messageIds);
  const chainIds = chains.map(({ id }) => id);
  const idsListedElsewhere = await findListedChainIds(tx, chainIds, feedId);
  await tx.getMany('incident', chainIds);
  for (const chain of chains) {
    const incident = tx.getLoaded('incident', chain.id);
    if (!incident) continue;
    const isListed = idsListedElsewhere.includes(chain.id) || chain.messageIds.some((id) => id in listings);
    const isEnded = hasEnded(incident, tx.timestamp);
    if (!isListed && !isEnded) tx.update('incident', { ...incident, inForceUntil: tx.timestamp });
    if (isListed && isEnded && !isChainCleared(chain.messages)) {
      const { inForceUntil } = getChainState(chain.messages).hazard ?? incident;
      tx.update('incident', { ...incident, inForceUntil });
    }
  }
}
