import { EVERYONE_TOPIC, getViewerTopics } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { difference, intersection, without } from 'es-toolkit';
import { prepareStatement, type Connection } from '../../database/connection';
import { hashTopics, MAX_ADDED_TOPICS, type Cursor } from './cursor';

const READ_CHANGED_TEAMS = prepareStatement<{ id: string }>(`
  SELECT record_id AS id FROM changes
  WHERE org_id = $1 AND topic = '${EVERYONE_TOPIC}' AND seq > $2 AND record_type = 'team'`);

/** What the viewer may have been before joining a team, or being given some of `changedTeamIds` to manage. */
function listEarlierViewers(viewer: Viewer, changedTeamIds: string[]): Viewer[] {
  const { teamIds, managedTeamIds, role } = viewer;
  const gainedIds = intersection(managedTeamIds, changedTeamIds);
  const managedIdLists = [
    difference(managedTeamIds, gainedIds),
    ...gainedIds.map((id) => without(managedTeamIds, id)),
  ]
    // Managing any team at all changes how an admin sees the records that they already hold.
    .filter((ids) => role === 'manager' || ids.length > 0);
  return [
    ...[[], ...teamIds.map((id) => without(teamIds, id))].map((ids) => ({ ...viewer, teamIds: ids })),
    ...managedIdLists.map((ids) => ({ ...viewer, managedTeamIds: ids })),
  ];
}

/**
 * If the viewer has only gained teams since `cursor`, returns the indexes of their new topics. A cursor
 * holds just a hash of its topics, so this tests the likely earlier sets. Null calls for a reset.
 */
export async function findAddedTopicIndexes(
  connection: Connection,
  viewer: Viewer,
  cursor: Cursor,
): Promise<number[] | null> {
  const changedTeams = await connection.execute(READ_CHANGED_TEAMS, [viewer.orgId, cursor.seq]);
  const earlierViewer = listEarlierViewers(
    viewer,
    changedTeams.map(({ id }) => id),
  ).find((candidate) => hashTopics(candidate) === cursor.topicsHash);
  if (!earlierViewer) return null;
  const earlierTopics = new Set(getViewerTopics(earlierViewer));
  const indexes = getViewerTopics(viewer).flatMap((topic, index) => (earlierTopics.has(topic) ? [] : index));
  return indexes.length <= MAX_ADDED_TOPICS ? indexes : null;
}
