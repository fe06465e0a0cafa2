import { pickEditedFields } from '@safety/core/edits';
import { profileEndpoints } from '@safety/core/emergency-profiles/endpoints';
import type { OwnProfile, ProfileContent, SubjectProfile } from '@safety/core/emergency-profiles/profile';
import { Problem } from '@safety/core/problem';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRecords } from '../react/record-hooks';
import { useSession } from '../react/session-hooks';

/** It leaves the cache with its screen. */
export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const { api } = useSession();
  const { getOwnProfile } = profileEndpoints;
  return useQuery({
    queryKey: [getOwnProfile.path],
    queryFn: ({ signal }) => api.callEndpoint(getOwnProfile, { signal }),
    gcTime: 0,
  });
}

/** Whether `useOwnProfile` failed because the server has lost the profile's key. */
export function isUnreadableProfile(error: unknown): boolean {
  return error instanceof Problem && error.code === 'conflict';
}

/** Sends only what differs from `initial`. Null stands for an unreadable profile, which is replaced whole. */
export function useSaveProfile(
  initial: ProfileContent | null,
): (edited: ProfileContent) => Promise<OwnProfile> {
  const { api } = useSession();
  return (edited) =>
    api.callEndpoint(profileEndpoints.saveOwnProfile, { body: pickEditedFields(initial ?? {}, edited) });
}

/** A mutation, because each read is recorded, and a query would read again unasked. */
export function useSubjectProfileRead(emergencyId: string): UseMutationResult<SubjectProfile, Error, void> {
  const { api } = useSession();
  return useMutation({
    mutationFn: () => api.callEndpoint(profileEndpoints.getSubjectProfile, { params: { id: emergencyId } }),
    gcTime: 0,
  });
}

/** The `key` of a component that shows a read profile, so that a duress warning clears its numbers from the screen. */
export function useProfileKey(): string {
  return useRecords('duressWarning')
    .map(({ id }) => id)
    .join();
}
