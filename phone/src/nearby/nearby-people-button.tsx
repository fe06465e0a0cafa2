import { useManagedTeams } from '@safety/client/team/hooks';
import type { Incident } from '@safety/core/incidents/records';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** Renders nothing unless the incident is verified and the user manages a team. */
export function NearbyPeopleButton({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const teams = useManagedTeams();
  if (incident.status !== 'verified' || teams.length === 0) return null;
  return (
    <Button
      label={t(messages.openPeople)}
      icon={Users}
      variant="outline"
      onPress={() => openRoute({ screen: 'NearbyPeople', params: { incidentId: incident.id } })}
    />
  );
}
