import type { User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import { hasManagerRights, type Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { defineGapKind } from '../engine/readiness-gaps';
import type { BatchCache } from '../engine/writes/transaction';

/** The rows of `users` who are alerted to a new report. Someone who only oversees can review it, unalerted. */
const IS_ACTIVE_REVIEWER = sql<boolean>`users.active AND ((users.role = 'manager' AND users.oversees = '[]')
  OR (users.role IN ('manager', 'admin') AND EXISTS (SELECT FROM teams WHERE teams.org_id = users.org_id AND users.id = ANY(teams.manager_ids))))`;

export const ACTIVE_REVIEWERS: BatchCache<User[]> = {
  dependsOn: ['user', 'team'],
  load: (tx) => tx.find('user', (query) => query.where(IS_ACTIVE_REVIEWER)),
};

export function assertCanReview(viewer: Viewer): void {
  if (!hasManagerRights(viewer))
    throw new Problem('forbidden', 'This needs a manager, or an admin who manages a team.');
}

const createNoReviewerGaps = defineGapKind('no_reviewer', ({ name }) => ({
  description: `${name} has no manager to review incident reports`,
  remedy: { label: 'Add a manager', path: '/people' },
}));

export function createReviewerGapLister(engine: Engine): Feature['listReadinessGaps'] {
  return async (viewer) => {
    const { orgId } = viewer;
    const reviewer = await engine.database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where(IS_ACTIVE_REVIEWER)
        .limit(1)
        .executeTakeFirst(),
    );
    return createNoReviewerGaps(reviewer ? [] : [await engine.readRecord(viewer, 'org', orgId)]);
  };
}
