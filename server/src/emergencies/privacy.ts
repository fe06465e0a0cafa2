import { isHiddenKind, type Cause } from '@safety/core/emergencies/causes';
import { MAX_DISCLOSURE_COUNT, type PositionDisclosure } from '@safety/core/emergencies/endpoints';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Viewer } from '@safety/core/viewer';
import { compact, groupBy, orderBy } from 'es-toolkit';
import type { Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import type { Download } from '../engine/personal-data';
import { readReaders } from '../privacy/read-readers';
import { getHeadline } from './describe-emergency';
import { readTrail } from './read-details';

/** An emergency as its subject may know it: without duress, and without wrong PINs until those are dealt with. */
interface Episode extends Pick<Emergency, 'id' | 'kind' | 'refId' | 'drill' | 'openedAt' | 'closedAt'> {
  emergency: Emergency;
  causes: Cause[];
}

function listEpisodes(emergency: Emergency): Episode[] {
  const knownCauses = emergency.causes.filter(
    ({ kind, endedAt }) => kind !== 'duress' && (!isHiddenKind(kind) || endedAt),
  );
  return Object.entries(groupBy(knownCauses, ({ episodeId }) => episodeId)).map(([id, causes]) => {
    const { kind, refId } = getHeadline(causes);
    const endTimes = causes.map(({ endedAt }) => endedAt);
    return {
      id,
      kind,
      refId,
      drill: emergency.drill,
      openedAt: causes[0]?.openedAt ?? emergency.openedAt,
      closedAt: endTimes.includes(null) ? null : (endTimes.sort().at(-1) ?? null),
      emergency,
      causes,
    };
  });
}

/** Newest first. */
async function readOwnEpisodes({ db }: Connection, { orgId, userId }: Viewer): Promise<Episode[]> {
  const emergencies = await db
    .selectFrom('emergencies')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('subjectId', '=', userId)
    .execute();
  return orderBy(emergencies.flatMap(listEpisodes), ['openedAt'], ['desc']);
}

export async function listPositionDisclosures(
  engine: Engine,
  viewer: Viewer,
): Promise<{ items: PositionDisclosure[] }> {
  const [episodes, readers] = await Promise.all([
    engine.database.runInOrgScope(viewer.orgId, (connection) => readOwnEpisodes(connection, viewer)),
    readReaders(engine, viewer),
  ]);
  const items = episodes
    .filter(({ emergency }) => emergency.wasPositionShared)
    .map(({ emergency, causes, refId, ...episode }) => {
      const recipients = emergency.recipients.filter(({ userId }) =>
        causes.some(({ alertedUserIds }) => alertedUserIds.includes(userId)),
      );
      // Managers read an SOS's coordinates until they are erased, alerted or not, and even off duty.
      const hasSosPosition = emergency.position !== null && causes.some(({ kind }) => kind === 'sos');
      return {
        ...episode,
        recipientNames: recipients.map(({ name }) => name),
        readerNames: readers
          .filter(({ type }) => hasSosPosition && type === 'person')
          .map(({ name }) => name),
      };
    })
    .filter(({ recipientNames, readerNames }) => recipientNames.length + readerNames.length > 0);
  return { items: items.slice(0, MAX_DISCLOSURE_COUNT) };
}

/** Only the positions from the time of each episode: a later one would show that the emergency went on. */
export const downloadOwnEmergencies: Download = async (connection, viewer) => {
  const rows: unknown[] = [];
  for (const { emergency, causes, ...episode } of await readOwnEpisodes(connection, viewer)) {
    const since = causes[0] === emergency.causes[0] ? '' : episode.openedAt;
    const trail = compact([...(await readTrail(connection, emergency)), emergency.position]).filter(
      ({ at }) => at >= since && (!episode.closedAt || at <= episode.closedAt),
    );
    rows.push({ ...episode, position: trail.pop() ?? null, trail });
  }
  return rows;
};
