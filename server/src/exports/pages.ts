import type { PageRequest, ResultPage } from '@safety/core/history/endpoints';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';

export const EXPORT_PAGE_SIZE = 500;

/** Runs one read for the viewer. No connection is held between reads, so a slow download blocks nobody. */
export type RunRead = <Result>(
  read: (connection: Connection, viewer: Viewer) => Promise<Result>,
) => Promise<Result>;

type ListPage<Query, Item> = (
  connection: Connection,
  viewer: Viewer,
  query: Query,
  page: PageRequest,
) => Promise<ResultPage<Item>>;

export async function* readPages<Query, Item>(
  runRead: RunRead,
  listPage: ListPage<Query, Item>,
  query: Query,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const request = { limit: EXPORT_PAGE_SIZE, cursor };
    const page: ResultPage<Item> = await runRead((connection, viewer) =>
      listPage(connection, viewer, query, request),
    );
    yield page.items;
    cursor = page.cursor ?? undefined;
  } while (cursor);
}
