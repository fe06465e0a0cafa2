import { profileEndpoints } from '@safety/core/emergency-profiles/endpoints';
import type { SubjectProfile } from '@safety/core/emergency-profiles/profile';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../react/session-hooks';

/** A mutation, because each read is recorded: a query would read again unasked. Nothing outlives the component. */
export function useSubjectProfileRead(emergencyId: string): UseMutationResult<SubjectProfile, Error, void> {
  const { api } = useSession();
  return useMutation({
    mutationFn: () => api.callEndpoint(profileEndpoints.getSubjectProfile, { params: { id: emergencyId } }),
    gcTime: 0,
  });
}
