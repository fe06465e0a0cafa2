import { listReadersEndpoint } from '@safety/core/privacy/endpoints';
import type { Reader } from '@safety/core/privacy/records';
import { without } from 'es-toolkit';
import { sql } from 'kysely';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { defineErasureStep, ERASED_NAME } from '../engine/personal-data';
import { accessObservers } from './access-notices';
import { readReaders } from './read-readers';

const eraseFromNotices = defineErasureStep({
  type: 'accessNotice',
  buildCondition: (id) =>
    sql`${id} = ANY(subject_ids) OR readers @> ${JSON.stringify([{ id }])}::jsonb OR changed_by ->> 'id' = ${id}`,
  erase(tx, notices, userId) {
    const eraseName = (reader: Reader): Reader =>
      reader.id === userId ? { ...reader, name: ERASED_NAME } : reader;
    for (const notice of notices)
      tx.update('accessNotice', {
        ...notice,
        readers: notice.readers.map(eraseName),
        changedBy: notice.changedBy && eraseName(notice.changedBy),
        subjectIds: without(notice.subjectIds, userId),
      });
  },
});

export const createPrivacyFeature: FeatureFactory = (engine) => ({
  visibility: {
    accessNotice: ({ userId, frozenView }) =>
      sql`(${userId} = ANY(subject_ids) AND at < ${frozenView?.frozenAt ?? 'infinity'})`,
  },
  personalData: {
    erasureSteps: [eraseFromNotices],
    downloads: {
      accessNotices: (connection, viewer) =>
        connection
          .selectVisible(viewer, 'accessNotice')
          .select(['at', 'readers', 'accountChange', 'changedBy'])
          .orderBy('at')
          .execute(),
    },
  },
  userRemoval: null,
  teamDeletion: null,
  endpoints: [
    handleEndpoint(listReadersEndpoint, async ({ viewer }) => ({ items: await readReaders(engine, viewer) })),
  ],
  observers: accessObservers,
});
