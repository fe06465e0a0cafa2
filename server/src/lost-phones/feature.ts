import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { partition } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { defineGapKind } from '../engine/readiness-gaps';
import { observeRecords } from '../engine/writes/handlers';
import { clearMark, markLost } from './commands';
import { followLostNumbers } from './lost-numbers';

const createLostPhoneGaps = defineGapKind('lost_phone', ({ id, name }) => ({
  description: `${name}’s phone is marked as lost or seized, so they get no texts, calls or emails`,
  remedy: { label: 'Review the mark', path: `/people/${id}` },
}));

const createLostNumberGaps = defineGapKind('lost_number', ({ id, name }) => ({
  description: `${name} has the number of a phone that was marked as lost or seized, so they get no texts or calls`,
  remedy: { label: 'Change the number', path: `/people/${id}` },
}));

async function listLostPhoneGaps({ database }: Engine, viewer: Viewer): Promise<ReadinessGap[]> {
  const users = await database.runInOrgScope(viewer.orgId, (connection) =>
    connection
      .selectVisible(viewer, 'user')
      .select(['id', 'displayName as name', 'phoneLostAt'])
      .where('active', '=', true)
      .where((where) => where('phoneLostAt', 'is not', null).or('isNumberLost', '=', true))
      .orderBy('displayName')
      .execute(),
  );
  const [owners, colleagues] = partition(
    users.filter(({ id }) => !viewer.frozenView || id !== viewer.userId),
    ({ phoneLostAt }) => phoneLostAt !== null,
  );
  return [...createLostPhoneGaps(owners), ...createLostNumberGaps(colleagues)];
}

// IS NOT DISTINCT FROM cannot use an index, which keeps the look-up on sessions_by_user.
const LIST_LOST_SESSIONS = prepareStatement<{ userId: string }>(`
  SELECT user_id AS "userId" FROM sessions WHERE user_id = ANY($2) AND org_id IS NOT DISTINCT FROM $1 AND is_lost`);

/** A lost phone's open socket must learn that it is no longer tracked, even if the mark has been cleared. */
const endTracking = observeRecords('emergency', async (tx, changes) => {
  const subjectIds = changes.flatMap(({ previous, current }) =>
    current?.closedAt && !previous?.closedAt ? [current.subjectId, ...current.travellerIds] : [],
  );
  if (subjectIds.length === 0) return;
  const sessions = await tx.readSql((connection) =>
    connection.execute(LIST_LOST_SESSIONS, [tx.orgId, subjectIds]),
  );
  if (sessions.length > 0) tx.markAccessChanged(sessions.map(({ userId }) => userId));
});

export const createLostPhonesFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  commands: [markLost, clearMark],
  observers: [followLostNumbers, endTracking],
  listReadinessGaps: (viewer) => listLostPhoneGaps(engine, viewer),
});
