import { difference, intersection } from 'es-toolkit';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { announceReaders } from '../privacy/access-notices';
import { matchJourneysOf } from './find-journeys';

async function listEarlierReaderIds(
  tx: ReadTransaction,
  userId: string,
  journeyId: string,
): Promise<string[]> {
  const journeys = await tx.readSql(({ db }) =>
    db
      .selectFrom('journeys')
      .select('disclosedToIds')
      .distinct()
      .where('orgId', '=', tx.orgId)
      .where('id', '<>', journeyId)
      .where(matchJourneysOf([userId]))
      .execute(),
  );
  return journeys.flatMap(({ disclosedToIds }) => disclosedToIds);
}

/** Whoever is on duty can read a journey's trail. A traveller is told of each such person once, not at every hand-off. */
export const announceDutyReaders = observeRecords('journey', async (tx, changes) => {
  for (const { id, previous, current } of changes) {
    if (!current) continue;
    const gainedIds = difference(
      intersection(current.disclosedToIds, current.onDutyIds),
      previous?.disclosedToIds ?? [],
    );
    if (gainedIds.length === 0) continue;
    for (const userId of current.userIds)
      await announceReaders(tx, userId, difference(gainedIds, await listEarlierReaderIds(tx, userId, id)));
  }
});
