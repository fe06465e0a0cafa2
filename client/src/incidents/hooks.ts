import { hasManagerRights } from '@safety/core/viewer';
import { useUser } from '../react/record-hooks';
import { useManagedTeams } from '../team/hooks';

export function useCanReview(): boolean {
  const { role } = useUser();
  return hasManagerRights({ role, managedTeamIds: useManagedTeams().map(({ id }) => id) });
}
