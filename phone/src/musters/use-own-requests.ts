import {
  selectOpenRequests,
  selectOwnNotices,
  type OwnRequest,
  type RequestRecords,
} from '@safety/client/musters/selectors';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { getResponseId, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { compact } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** Looked up by id, so that a flood of other people's answers causes no render. */
function useOwnResponses(requests: readonly TeamRequest[]): TeamResponse[] {
  const { view } = useSession();
  const userId = useUser().id;
  const responseIds = useMemo(() => requests.map(({ id }) => getResponseId(id, userId)), [requests, userId]);
  const selectResponses = useShallow((ids: string[]) => compact(ids.map((id) => view.get('response', id))));
  return useSyncExternalStore(view.subscribe, () => selectResponses(responseIds));
}

function useRequestRecords(): RequestRecords {
  const requests = useRecords('request');
  const responses = useOwnResponses(requests);
  const alerts = useRecords('alert');
  return useMemo(() => ({ requests, responses, alerts }), [requests, responses, alerts]);
}

export function useOpenRequests(): OwnRequest[] {
  const user = useUser();
  const records = useRequestRecords();
  return useMemo(() => selectOpenRequests(user, records), [user, records]);
}

export function useOwnNotices(): OwnRequest[] {
  const user = useUser();
  const records = useRequestRecords();
  const now = useServerTime();
  return useMemo(() => selectOwnNotices(user, records, now), [user, records, now]);
}
