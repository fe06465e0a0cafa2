import type { User } from '@safety/core/accounts/records';
import { isIncludedByArea, listAudienceTeamIds } from '@safety/core/musters/audience';
import { getAudience, type RequestDraft } from '@safety/core/musters/draft';
import { musterEndpoints, type Reach } from '@safety/core/musters/endpoints';
import type { RequestTemplate } from '@safety/core/musters/records';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { selectAudienceMembers } from '../musters/selectors';
import { usePresence } from '../presence/hooks';
import { useRecords } from '../react/record-hooks';
import { useIsOffline, useSession } from '../react/session-hooks';
import { useEndpoint } from '../react/use-endpoint';
import { useManagerScope } from '../team/hooks';

/** The draft's people as this device knows them. Null until it has an audience, and while positions are loading. */
export function useDraftRecipients(draft: RequestDraft): User[] | null {
  const session = useSession();
  const users = useRecords('user');
  const { managedTeamIds } = useManagerScope();
  const { byUserId, lastFetchTime, hasFetchFailed } = usePresence();
  const isLoadingPositions = !useIsOffline() && lastFetchTime === null && !hasFetchFailed;
  const audience = getAudience(draft);
  if (!audience) return null;

  const { area, includeUnknown } = audience;
  const members = selectAudienceMembers(users, listAudienceTeamIds(audience, managedTeamIds));
  if (!area) return members;
  if (isLoadingPositions) return null;
  const now = session.getServerTime();
  return members.filter(({ id, offDuty }) =>
    isIncludedByArea({ area, includeUnknown }, { offDuty, lastLocation: byUserId[id]?.lastLocation }, now),
  );
}

/** Only the server knows who can be reached. Until it has answered, this is a count of `recipients`. */
export function useReach(draft: RequestDraft, recipients: User[] | null): Partial<Reach> {
  const audience = getAudience(draft);
  const { data } = useEndpoint(
    musterEndpoints.previewRequest,
    { body: { ...audience, kind: draft.kind, urgent: draft.urgent } },
    { enabled: audience !== null },
  );
  return data ?? { recipientCount: recipients?.length };
}

export function useTemplates(): RequestTemplate[] {
  const templates = useRecords('requestTemplate');
  return useMemo(() => sortBy(templates, ['message']), [templates]);
}
