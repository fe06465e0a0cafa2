import { caseEndpoints, type Candidate } from '@safety/core/cases/endpoints';
import type { ReportHandler } from '@safety/core/cases/records';
import type { CaseDetails, CaseSummary, OwnAction, OwnReport, PersonView } from '@safety/core/cases/views';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { compareNames } from '@safety/core/names';
import { Problem } from '@safety/core/problem';
import { SECOND_MS } from '@safety/core/time';
import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { sortBy, unionBy } from 'es-toolkit';
import { use, useEffect, useRef, useState } from 'react';
import type { OutboxEntry } from '../outbox/outbox-entry';
import { IsVisibleContext } from '../react/contexts';
import { useRecord, useRecords, useUser } from '../react/record-hooks';
import { useOutboxEntries } from '../react/session-hooks';
import { useEndpoint } from '../react/use-endpoint';

const SAFE_STATUS_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Whether the user has ever been a member of a case or owned an action. Nobody else fetches either. */
export function useIsParticipant(): boolean {
  return useRecord('caseSignal', useUser().id)?.isParticipant === true;
}

/** Loads the endpoint at `path` again whenever `revision` changes. */
function useInvalidation({ path }: { path: string }, revision: string | undefined): void {
  const queryClient = useQueryClient();
  const handledRevision = useRef(revision);
  useEffect(() => {
    if (handledRevision.current === revision) return;
    handledRevision.current = revision;
    // Invalidating alone would reuse a first load that is still in flight, and may predate the change.
    const filters = { queryKey: [path] };
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient, path, revision]);
}

/** Cases are never synced, so a change to the user's signal is what makes `endpoint` load again. */
function useInvalidationOnSignal(endpoint: { path: string }): void {
  useInvalidation(endpoint, useRecord('caseSignal', useUser().id)?.revision);
}

/** Changes whenever something happens in a synced emergency of one of `people`. */
function useEmergencyRevision(people: PersonView[] = []): string {
  const personIds = new Set(people.map(({ id }) => id));
  return useRecords('emergency')
    .filter((emergency) => listSubjectUserIds(emergency).some((id) => personIds.has(id)))
    .map(({ id, revision }) => `${id}:${revision}`)
    .sort()
    .join();
}

const isMarkedSafe = ({ status }: PersonView): boolean => status === 'safe' || status === 'alarm_open';

export function useCases(): UseQueryResult<{ items: CaseSummary[] }> {
  useInvalidationOnSignal(caseEndpoints.listCases);
  return useEndpoint(caseEndpoints.listCases);
}

/**
 * Each load counts as reading the case, so a covered screen loads nothing. An emergency changes a status
 * without a signal: those whom it alerts load again at once, and polling serves the other members.
 */
export function useCase(id: string): UseQueryResult<CaseDetails> {
  useInvalidationOnSignal(caseEndpoints.getCase);
  const query = useEndpoint(
    caseEndpoints.getCase,
    { params: { id } },
    {
      enabled: use(IsVisibleContext),
      refetchInterval: ({ state }) =>
        state.data?.people.some(isMarkedSafe) ? SAFE_STATUS_POLL_INTERVAL_MS : false,
    },
  );
  useInvalidation(caseEndpoints.getCase, useEmergencyRevision(query.data?.people));
  return query;
}

/** The user is not, or no longer, a member. What was loaded earlier must then leave the screen. */
export function isAccessDenied({ error }: UseQueryResult): boolean {
  return error instanceof Problem && error.code === 'not_found';
}

export function useOwnActions(): UseQueryResult<{ items: OwnAction[] }> {
  useInvalidationOnSignal(caseEndpoints.listOwnActions);
  return useEndpoint(caseEndpoints.listOwnActions);
}

export function useOwnConfidentialReports(): UseQueryResult<{ items: OwnReport[] }> {
  useInvalidationOnSignal(caseEndpoints.listOwnReports);
  return useEndpoint(caseEndpoints.listOwnReports);
}

export function useCandidates(caseId: string, text: string): UseQueryResult<{ items: Candidate[] }> {
  return useEndpoint(
    caseEndpoints.listCandidates,
    { params: { id: caseId }, query: { text } },
    { placeholderData: keepPreviousData },
  );
}

/** The named handlers other than the user, by name. */
export function useOtherHandlers(): ReportHandler[] {
  const user = useUser();
  return useRecords('reportHandler')
    .filter(({ id }) => id !== user.id)
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The outbox's writes to cases. One that leaves the outbox stays here until `query` has loaded its effect. */
export function useUnconfirmedWrites({ isFetching }: UseQueryResult): OutboxEntry[] {
  const entries = useOutboxEntries();
  const [heldEntries, setHeldEntries] = useState(entries);
  if (!isFetching && heldEntries !== entries) setHeldEntries(entries);
  const allEntries = unionBy(entries, heldEntries, ({ idempotencyKey }) => idempotencyKey);
  return sortBy(allEntries, ['index']).filter(({ recordType }) => recordType === 'caseSignal');
}
